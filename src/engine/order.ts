import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { Order } from "../types/promotion";
import type { Track } from "../types/scale";
import { baselineOf } from "./baseline";
import { duesInOrder, type Grant, grantOn } from "./projection";
import { hasRetired, retirementDate } from "./retirement";
import { tracksMissingLastDate } from "./warnings";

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
  newId: () => string,
) => {
  const dues = duesInOrder(start).filter(({ kind }) => tracks.includes(kind));
  const lines = tracks
    .filter((track) => !dues.some(({ kind }) => kind === track))
    .map((kind): OrderLine => ({ kind, leftOut: "blocked" }));
  let career = start;

  const reasonToLeaveOut = (kind: Track, date: Day): LeftOutReason | null => {
    if (hasRetired(retirementDate(start), date)) return "retired";
    if (baselineOf(career, kind) !== baselineOf(start, kind)) return "replaced";
    if (date < baselineOf(start, kind)) return "beforeBaseline";
    return !effectiveDate && tracksMissingLastDate(start).includes(kind)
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
