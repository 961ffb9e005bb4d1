import type { Career } from "../../types/career";
import { sameData } from "../../utils/collections";
import type { Progress } from "../../utils/pacing";
import type { Context } from "../context";
import { applyEdits, diffCareer } from "../database/edits";
import { isKept, type Verdicts } from "./disagreements";
import type { RosterPlan } from "./plan";
import type { PlannedRow } from "./planRow";

export type RowStatus = "new" | "changed" | "unchanged";

/** Which of the office's dates to keep, and how to label the periods that keep them. */
export interface OfficeDates {
  verdicts: Verdicts;
  label: string;
}

const keptPeriods = ({ disagreements }: PlannedRow, verdicts: Verdicts) =>
  disagreements
    .filter((entry) => isKept(entry, verdicts))
    .flatMap(({ periods }) => periods ?? []);

export const statusOfRow = (row: PlannedRow, verdicts: Verdicts): RowStatus => {
  if (!row.change) return "unchanged";
  if (!row.change.before) return "new";
  return sameData(row.change.before, row.change.after) &&
    keptPeriods(row, verdicts).length === 0
    ? "unchanged"
    : "changed";
};

const withOfficeDates = (
  career: Career,
  row: PlannedRow,
  { verdicts, label }: OfficeDates,
): Career => {
  if (row.disagreements.length === 0) return career;
  const kept = keptPeriods(row, verdicts).map((period) => ({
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
