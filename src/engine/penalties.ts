import type { Item } from "../types/calculation";
import type { Track } from "../types/scale";

/** A penalty applied in one cycle, and the months of it that remain. */
export interface AppliedPenalty {
  item: Item;
  remaining: number;
  cancelled: boolean;
}

const longestDelay = (applied: AppliedPenalty[]) => {
  let longest = 0;
  for (const { remaining } of applied)
    if (remaining > longest) longest = remaining;
  return longest;
};

/**
 * Takes a penalty, a cancellation or a relief into a cycle and returns the
 * months that it moves the date: only the longest remaining delay counts.
 * Null when the item has no bearing on this cycle.
 */
export const weighPenalty = (
  applied: AppliedPenalty[],
  item: Item,
  track: Track,
): number | null => {
  if (item.kind === "relief" && track !== "promotion") return null;
  const before = longestDelay(applied);
  if (item.kind === "penalty")
    applied.push({ item, remaining: item.months, cancelled: false });
  else {
    const penalty = applied.find(
      (entry) => entry.item.recordId === item.penaltyId,
    );
    if (!penalty) return null;
    penalty.remaining += item.months;
    penalty.cancelled = item.kind === "cancellation";
  }
  return longestDelay(applied) - before;
};
