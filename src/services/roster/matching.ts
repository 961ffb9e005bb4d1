import type { FaultCode } from "../../types/fields";
import type { Profile } from "../../types/profile";
import { foldName } from "../../utils/arabic";
import { groupBy } from "../../utils/collections";
import { numberKey } from "./cells";
import { changedFields } from "./merge";
import type { RosterRow } from "./rows";

/** The stored profile that a row updates, null for a new employee, or why that cannot be told. */
type Match = Profile | null | FaultCode;

const personKey = ({
  name,
  appointmentDate,
}: Pick<Profile, "name" | "appointmentDate">) =>
  `${appointmentDate} ${foldName(name)}`;

/** A match on one thing alone, with the rest at odds, may be another person, whom an update would overwrite. */
const doubtAbout = (
  profile: Profile,
  values: RosterRow["values"],
): FaultCode | null => {
  const changed = changedFields(profile, values);
  if (
    changed.includes("appointmentDate") &&
    foldName(profile.name) !== foldName(values.name)
  )
    return "otherPerson";
  const renumbered =
    profile.employeeNumber &&
    changed.includes("employeeNumber") &&
    numberKey(profile.employeeNumber) !== numberKey(values.employeeNumber);
  return renumbered &&
    changed.some((field) => field !== "employeeNumber" && field !== "name")
    ? "otherNumber"
    : null;
};

/** Pairs rows with stored profiles: by employee number, else by name and appointment date. */
export const matchRows = (rows: RosterRow[], stored: Profile[]): Match[] => {
  const byNumber = groupBy(stored, ({ employeeNumber }) =>
    numberKey(employeeNumber),
  );
  const claimed = new Set<Profile>();

  const claim = ({ values }: RosterRow, candidates: Profile[]): Match => {
    const free = candidates.filter((profile) => !claimed.has(profile));
    const namesakes =
      free.length > 1
        ? free.filter((profile) => personKey(profile) === personKey(values))
        : free;
    const [profile] =
      namesakes.length > 1
        ? namesakes.filter((twin) => changedFields(twin, values).length === 0)
        : namesakes;
    if (!profile) return free.length > 0 ? "ambiguousPerson" : null;
    const doubt = doubtAbout(profile, values);
    if (doubt) return doubt;
    claimed.add(profile);
    return profile;
  };

  // Numbers go first for the whole file, so that no namesake takes a numbered employee's place.
  const matches = rows.map((row) => {
    const { employeeNumber, name, appointmentDate } = row.values;
    if (!employeeNumber || stored.length === 0) return null;
    const near = byNumber.get(numberKey(employeeNumber)) ?? [];
    const exact = near.filter(
      (profile) => profile.employeeNumber?.length === employeeNumber.length,
    );
    const alike = (profile: Profile) =>
      profile.appointmentDate === appointmentDate ||
      foldName(profile.name) === foldName(name);
    return claim(row, exact.length > 0 ? exact : near.filter(alike));
  });

  const byPerson = groupBy(
    stored.filter((profile) => !claimed.has(profile)),
    personKey,
  );
  if (byPerson.size === 0 && rows.every(({ values }) => values.employeeNumber))
    return matches;

  const inFile = groupBy(rows, ({ values }) => personKey(values));
  return rows.map((row, index) => {
    const key = personKey(row.values);
    const match = matches[index] ?? claim(row, byPerson.get(key) ?? []);
    if (match || row.values.employeeNumber) return match;
    const repeated = inFile
      .get(key)
      ?.some((other) => other.row < row.row || other.values.employeeNumber);
    return repeated ? "repeatedPerson" : null;
  });
};
