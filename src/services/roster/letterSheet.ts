import { letterEntry } from "../../engine/entryRules";
import type { Career } from "../../types/career";
import { type Day, fault } from "../../types/fields";
import { type Letter, USUAL_MONTHS } from "../../types/letter";
import type {
  LetterField,
  RosterProblem,
  SheetTable,
} from "../../types/roster";
import { foldName, foldText } from "../../utils/arabic";
import { groupBy } from "../../utils/collections";
import type { FileDateOrder } from "./cells";
import { numberKey } from "./matching";
import { holdsEntry, readValues, type RosterRow } from "./rows";
import { cellAt, problemAt, rowNumbers } from "./table";

const COLUMN_OF: Record<string, LetterField> = {
  date: "letterDate",
  months: "letterMonths",
  orderRef: "letterRef",
};

/** Reads the optional letters sheet into the letters of each roster row. They have no ids yet. */
export const readLetterSheet = (
  table: SheetTable<LetterField>,
  roster: RosterRow[],
  order: FileDateOrder,
  today: Day,
) => {
  const byNumber = groupBy(roster, ({ values }) =>
    numberKey(values.employeeNumber),
  );
  const byName = groupBy(roster, ({ values }) => foldName(values.name));
  const schema = letterEntry(null, today);
  const letters = new Map<RosterRow, Letter[]>();
  const problems: RosterProblem[] = [];

  for (const row of rowNumbers(table)) {
    if (
      !(cellAt(table, row, "letterDate") instanceof Date) &&
      !holdsEntry(table, row)
    )
      continue;
    const values = readValues(
      table,
      row,
      order,
      ["letterKind", "letterDate"],
      problems,
    );
    if (!values?.letterKind) continue;
    const {
      employeeNumber,
      name = "",
      letterKind: kind,
      letterDate: date,
      letterRef: orderRef,
    } = values;
    const months = values.letterMonths ?? USUAL_MONTHS[kind];
    const { data: letter, error } = schema.safeParse({
      id: "new",
      profileId: "new",
      date,
      kind,
      months,
      orderRef,
    });
    const [owner, rival] =
      (employeeNumber
        ? byNumber.get(numberKey(employeeNumber))
        : byName.get(foldName(name))) ?? [];
    const report = (field: LetterField, message: string) =>
      problems.push(problemAt(table, row, field, message));

    if (!owner || rival)
      report(
        employeeNumber ? "employeeNumber" : "name",
        fault(rival ? "ambiguousPerson" : "unknownPerson"),
      );
    else if (!letter)
      for (const { path, message } of error.issues)
        report(COLUMN_OF[String(path[0])] ?? "letterKind", message);
    else if (letter.date < owner.values.appointmentDate)
      report("letterDate", fault("beforeAppointment"));
    else letters.set(owner, [...(letters.get(owner) ?? []), letter]);
  }
  return {
    letters,
    problems: problems.map((problem) => ({ sheet: table.name, ...problem })),
  };
};

const isSameLetter = (a: Letter, b: Letter) =>
  a.date === b.date &&
  a.kind === b.kind &&
  (!a.orderRef || !b.orderRef || foldText(a.orderRef) === foldText(b.orderRef));

/** Adds the letters that a career does not have yet, so that a second import repeats none. */
export const withNewLetters = (
  career: Career,
  letters: Letter[],
  newId: () => string,
): Career => {
  const unpaired = [...career.letters];
  const added = letters.filter((letter) => {
    const twin = unpaired.findIndex((stored) => isSameLetter(stored, letter));
    if (twin >= 0) unpaired.splice(twin, 1);
    return twin < 0;
  });
  if (added.length === 0) return career;
  const profileId = career.profile.id;
  return {
    ...career,
    letters: [
      ...career.letters,
      ...added.map((letter) => ({ ...letter, id: newId(), profileId })),
    ],
  };
};
