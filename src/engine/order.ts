import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { Order } from "../types/promotion";
import type { Track } from "../types/scale";
import { hasCome } from "../utils/days";
import { baselineOf } from "./baseline";
import { duesInOrder, type Grant, grantOn } from "./projection";
import { retirementDate } from "./retirement";
import { doubtfulTracks } from "./warnings";

export interface OrderTerms extends Order {
  /** Null grants each on its own due date. */
  effectiveDate: Day | null;
}

export type LeftOutReason =
  "blocked" | "retired" | "replaced" | "beforeBaseline" | "missingLastDate";

export type OrderLine = { kind: Track } & (
  { grant: Grant; dueDate: Day } | { leftOut: LeftOutReason }
);

/** Grants one employee's chosen tracks under an order, and says why if one is left out. */
export const grantUnderOrder = (
  start: Career,
  tracks: readonly Track[],
  { effectiveDate, orderRef, orderDate }: OrderTerms,
  today: Day,
  newId: () => string,
) => {
  const dues = duesInOrder(start).filter(({ kind }) => tracks.includes(kind));
  const lines = tracks
    .filter((track) => !dues.some(({ kind }) => kind === track))
    .map((kind): OrderLine => ({ kind, leftOut: "blocked" }));
  let career = start;

  const reasonToLeaveOut = (kind: Track, date: Day): LeftOutReason | null => {
    if (hasCome(retirementDate(start), date)) return "retired";
    if (baselineOf(career, kind) !== baselineOf(start, kind)) return "replaced";
    if (date < baselineOf(start, kind)) return "beforeBaseline";
    return !effectiveDate && doubtfulTracks(start, today).includes(kind)
      ? "missingLastDate"
      : null;
  };

  for (const { kind, date: dueDate } of dues) {
    const date = effectiveDate ?? dueDate;
    const leftOut = reasonToLeaveOut(kind, date);
    if (leftOut) lines.push({ kind, leftOut });
    else {
      const granted = grantOn(career, { kind, date }, newId, {
        orderRef,
        orderDate,
      });
      career = granted.career;
      lines.push({ kind, grant: granted.grant, dueDate });
    }
  }
  return { career, lines };
};
