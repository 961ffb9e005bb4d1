import type { Cycle, Item, Outcome } from "../types/calculation";
import type { Career } from "../types/career";
import type { PromotionRecord } from "../types/promotion";
import { groupBy } from "../utils/collections";
import { runCycles } from "./calculate";
import { runCycle } from "./cycle";
import { addGrant } from "./grant";
import { removeGrant } from "./grantUndo";
import { trialIds } from "./proposal";

/** What became of a record in a cycle. Null if it has no part in that track. */
export const outcomeIn = (
  cycle: Cycle,
  list: Item["list"],
  recordId: string,
): Outcome | null => {
  const isIt = ({ item }: { item: Item | null }) =>
    item?.list === list && item.recordId === recordId;
  const step = cycle.steps.find(isIt);
  return (
    cycle.skipped.find(isIt) ?? (step?.item ? { item: step.item, step } : null)
  );
};

/** What saving a record would use up, for the form to show beforehand. */
export const previewGrant = (
  career: Career,
  record: PromotionRecord,
  proposed: boolean,
) => {
  const before = removeGrant(career, record.id);
  const after = addGrant(before, record, { newId: trialIds(), proposed });
  const undo = after.promotions.at(-1)?.undo;
  if (!undo) return null;

  const unstamped = runCycles({ ...before, profile: after.profile });
  const used = [
    ...groupBy(undo.stamps, ({ recordId }) => recordId).values(),
  ].flatMap((stamps) =>
    stamps.slice(0, 1).map(({ list, recordId }) => ({
      list,
      recordId,
      // Unticking cannot keep an item that the new last date spends anyway.
      canKeep: stamps.some(
        ({ track }) =>
          outcomeIn(unstamped[track], list, recordId)?.reason !== "spent",
      ),
    })),
  );
  const lostLetters = runCycle(before, record.kind)
    .skipped.filter(
      ({ item, reason }) => reason === "waits" && item.list === "letters",
    )
    .map(({ item }) => item)
    .filter(({ date }) => date && date <= record.date);
  return { profile: after.profile, used, lostLetters };
};
