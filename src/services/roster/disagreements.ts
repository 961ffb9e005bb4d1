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
  /** False where the roster looks older than what the app knows. */
  advised: boolean;
}

/** Whether to keep the office's date, by a disagreement's key. Where the clerk has not said, the advice stands. */
export type Verdicts = Record<string, boolean>;

export const isKept = (
  { key, periods, advised }: Disagreement,
  verdicts: Verdicts,
) => periods !== null && (verdicts[key] ?? advised);

/** True when a letter, leave or rating entered in the app bears on the date. */
const hasOwnRecords = (career: Career, track: Track) =>
  runCycle(
    {
      ...career,
      servicePeriods: career.servicePeriods.filter(
        ({ type }) => type !== "carried_over",
      ),
    },
    track,
  ).steps.some(({ item }) => item);

export const findDisagreements = (
  stored: Career | null,
  career: Career,
  { row, values }: RosterRow,
  newId: () => string,
) => {
  const disagreements: Disagreement[] = [];
  for (const track of TRACKS) {
    const { seniorityMonths, [NEXT_DATE_FIELD[track]]: stated } = values;
    // Seniority builds up over a whole grade, so it says nothing about this year's increment.
    const officeDate =
      stated ??
      (track === "promotion" &&
        seniorityMonths !== undefined &&
        promotionDateWithSeniority(career, seniorityMonths));
    if (!officeDate) continue;
    const { dueDate: appDate, baseline } = runCycle(career, track);
    if (appDate === officeDate) continue;

    const addsSeniority = !stated && appDate !== null && officeDate < appDate;
    const advised =
      addsSeniority ||
      (officeDate > baseline && !(stored && hasOwnRecords(stored, track)));
    const periods = periodsToReach(career, track, officeDate, newId);
    disagreements.push({
      key: `${row} ${track}`,
      track,
      officeDate,
      appDate,
      periods,
      advised,
    });
  }
  return disagreements;
};
