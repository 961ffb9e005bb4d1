import { reviseProfile, startCareer } from "../../engine/revision";
import { profileEntry } from "../../engine/entryRules";
import { isBehind, positionOf } from "../../engine/position";
import type { Career } from "../../types/career";
import type { Day } from "../../types/fields";
import type { Letter } from "../../types/letter";
import type { Host } from "../../types/platform";
import { LAST_DATE_FIELD, type Profile } from "../../types/profile";
import type { RosterField } from "../../types/roster";
import type { RuleSet } from "../../types/ruleSet";
import { TRACKS } from "../../types/scale";
import { dueDateOf, type Summary } from "../dueIndex";
import {
  type Disagreement,
  findDisagreements,
  NEXT_DATE_FIELD,
} from "./disagreements";
import { withNewLetters } from "./letterSheet";
import { changedFields, mergeRow, newProfile } from "./merge";
import type { RosterRow } from "./rows";

type RowFlag = "noLastDates" | "staleLastDates" | "futureLastDate" | "outdated";

export interface PlannedRow {
  row: number;
  profile: Profile;
  /** Null when the row is already stored as it is. */
  change: { before: Career | null; after: Career } | null;
  flags: RowFlag[];
  disagreements: Disagreement[];
}

/** The grade or step has moved while both last dates stand still, so the same grant would fall due again. */
const hasStaleDates = (profile: Profile, stored: Profile) =>
  isBehind(positionOf(stored), positionOf(profile)) &&
  TRACKS.every(
    (track) =>
      profile[LAST_DATE_FIELD[track]] === stored[LAST_DATE_FIELD[track]],
  );

const flagsOf = (profile: Profile, today: Day, stored = profile) => {
  const flags: RowFlag[] = hasStaleDates(profile, stored)
    ? ["staleLastDates"]
    : [];
  if (!profile.lastIncrementDate || !profile.lastPromotionDate)
    flags.push("noLastDates");
  if (
    TRACKS.some((track) => (profile[LAST_DATE_FIELD[track]] ?? today) > today)
  )
    flags.push("futureLastDate");
  return flags;
};

/** Settles a row that says nothing new from the index alone, so that its career need not be loaded. */
export const planIfUnchanged = (
  { row, values }: RosterRow,
  stored: Summary,
  today: Day,
): PlannedRow | null => {
  const { profile } = stored;
  const datesAgree = TRACKS.every((track) => {
    const officeDate = values[NEXT_DATE_FIELD[track]];
    return !officeDate || officeDate === dueDateOf(stored, track);
  });
  return datesAgree &&
    values.seniorityMonths === undefined &&
    changedFields(profile, values).length === 0
    ? {
        row,
        profile,
        change: null,
        flags: flagsOf(profile, today),
        disagreements: [],
      }
    : null;
};

interface Setting {
  host: Host;
  today: Day;
  ruleSets: RuleSet[];
  /** For new employees; stored ones keep their own. */
  rules: RuleSet;
  report(row: number, field: RosterField, fault: string): void;
}

/** Makes the function that checks one row with the profile form's rules and works out what it changes. */
export const rowPlanner = ({
  host,
  today,
  ruleSets,
  rules,
  report,
}: Setting) => {
  const now = host.now().toISOString();
  let current: Career | null = null;
  const schema = profileEntry(ruleSets, today, () => current);

  return (
    source: RosterRow,
    before: Career | null,
    letters: Letter[] | undefined,
  ): PlannedRow | null => {
    const { row, values } = source;
    const { profile, outdated } = before
      ? mergeRow(before, values)
      : {
          profile: newProfile(values, host.newId(), rules.id, now),
          outdated: false,
        };
    current = before;
    const { error } = schema.safeParse(profile);
    if (error) {
      // A starting grade that only stands in for a bad current one is not a second problem.
      for (const { path, message } of error.issues)
        if (path[0] !== "startGrade" || values.startGrade !== undefined)
          report(row, path[0] as RosterField, message);
      return null;
    }

    const revised = before
      ? reviseProfile(before, profile)
      : startCareer(profile, rules);
    const after = letters
      ? withNewLetters(revised, letters, host.newId)
      : revised;
    return {
      row,
      profile: after.profile,
      change: { before, after },
      flags: outdated ? ["outdated"] : flagsOf(profile, today, before?.profile),
      // An outdated row's next dates belong to a grant that has been recorded since.
      disagreements: outdated
        ? []
        : findDisagreements(before && revised, after, source, host.newId),
    };
  };
};
