import type { Career } from "../../types/career";
import { sameData } from "../../utils/collections";
import type { Progress } from "../../utils/pacing";
import type { Context } from "../context";
import { applyEdits, diffCareer } from "../database/edits";
import type { RosterPlan } from "./plan";
import type { PlannedRow } from "./planRow";

export type RowStatus = "new" | "changed" | "unchanged";

/** Which of the office's dates to keep, and how to label the periods that keep them. */
export interface OfficeDates {
  /** Keys of the disagreements where the app's date stands. */
  declined: ReadonlySet<string>;
  label: string;
}

const keptPeriods = (
  { disagreements }: PlannedRow,
  declined: ReadonlySet<string>,
) =>
  disagreements.flatMap(({ key, periods }) =>
    periods && !declined.has(key) ? periods : [],
  );

export const statusOfRow = (
  row: PlannedRow,
  declined: ReadonlySet<string>,
): RowStatus => {
  if (!row.change) return "unchanged";
  if (!row.change.before) return "new";
  return sameData(row.change.before, row.change.after) &&
    keptPeriods(row, declined).length === 0
    ? "unchanged"
    : "changed";
};

const withOfficeDates = (
  career: Career,
  row: PlannedRow,
  { declined, label }: OfficeDates,
): Career => {
  if (row.disagreements.length === 0) return career;
  const kept = keptPeriods(row, declined).map((period) => ({
    ...period,
    note: label,
  }));
  return { ...career, servicePeriods: [...career.servicePeriods, ...kept] };
};

/** Stores a plan's good rows in one transaction. */
export const importRoster = (
  { db, host }: Context,
  plan: RosterPlan,
  officeDates: OfficeDates,
  onProgress?: Progress,
) => {
  const now = host.now().toISOString();
  const edits = plan.rows.flatMap((row) =>
    row.change
      ? diffCareer(
          row.change.before,
          withOfficeDates(row.change.after, row, officeDates),
          now,
        )
      : [],
  );
  return db.write(
    edits.map(({ profileId }) => profileId),
    async (sql) => {
      await applyEdits(sql, edits, onProgress);
      return edits;
    },
  );
};
