import { runCycle } from "../../engine/cycle";
import {
  periodsToReach,
  promotionDateWithSeniority,
} from "../../engine/officeDate";
import type { Career } from "../../types/career";
import type { Day } from "../../types/fields";
import type { ServicePeriod } from "../../types/period";
import { type Track, TRACKS } from "../../types/scale";
import type { RosterRow } from "./rows";

export const NEXT_DATE_FIELD = {
  increment: "nextIncrementDate",
  promotion: "nextPromotionDate",
} as const;

/** A date on which the office's roster and the app differ. */
export interface Disagreement {
  /** The same in every plan of one file, for remembering the clerk's choice. */
  key: string;
  track: Track;
  officeDate: Day;
  appDate: Day | null;
  /** What keeps the office's date, or null when no period can. */
  periods: ServicePeriod[] | null;
}

export const findDisagreements = (
  career: Career,
  { row, values }: RosterRow,
  newId: () => string,
) => {
  const disagreements: Disagreement[] = [];
  for (const track of TRACKS) {
    const { seniorityMonths } = values;
    // Seniority builds up over a whole grade, so it says nothing about this year's increment.
    const bySeniority = track === "promotion" && seniorityMonths !== undefined;
    const officeDate =
      values[NEXT_DATE_FIELD[track]] ??
      (bySeniority && promotionDateWithSeniority(career, seniorityMonths));
    if (!officeDate) continue;
    const appDate = runCycle(career, track).dueDate;
    if (appDate === officeDate) continue;
    const periods = periodsToReach(career, track, officeDate, newId);
    disagreements.push({
      key: `${row} ${track}`,
      track,
      officeDate,
      appDate,
      periods,
    });
  }
  return disagreements;
};
