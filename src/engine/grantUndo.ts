import type { Career } from "../types/career";
import type { GrantUndo, PromotionRecord } from "../types/promotion";
import { sameData, withoutRow, withRow } from "../utils/collections";
import { addGrant, type GrantOptions } from "./grant";
import { applyStamps } from "./stamps";

/** The records that changed the profile, in the order in which they were saved. */
const savedGrants = ({ promotions }: Career) =>
  promotions
    .flatMap((record) => (record.undo ? { record, undo: record.undo } : []))
    .sort((a, b) => a.undo.sequence - b.undo.sequence);

/** Older values win. */
const mergeUndo = (older: GrantUndo, newer: GrantUndo): GrantUndo => ({
  sequence: newer.sequence,
  profile: { ...newer.profile, ...older.profile },
  stamps: [...newer.stamps, ...older.stamps],
  carriedIds: [...older.carriedIds, ...newer.carriedIds],
});

/** The last-saved grant puts back what it replaced; an earlier one hands that to the next. */
export const removeGrant = (career: Career, id: string): Career => {
  const promotions = withoutRow(career.promotions, id);
  const undo = career.promotions.find((record) => record.id === id)?.undo;
  if (!undo) return { ...career, promotions };

  const next = savedGrants(career).find(
    (grant) => grant.undo.sequence > undo.sequence,
  );
  if (next) {
    const heir = { ...next.record, undo: mergeUndo(undo, next.undo) };
    return { ...career, promotions: withRow(promotions, heir) };
  }
  const restored = applyStamps(career, undo.stamps);
  return {
    ...restored,
    profile: { ...career.profile, ...undo.profile },
    servicePeriods: restored.servicePeriods.filter(
      (period) => !undo.carriedIds.includes(period.id),
    ),
    promotions,
  };
};

/** True for a grant that another has been saved after: editing it changes only the record. */
export const isEarlierGrant = (career: Career, id: string) =>
  savedGrants(career)
    .slice(0, -1)
    .some(({ record }) => record.id === id);

/** The periods and ratings that a stored grant did not use, so that an edit leaves them counting. */
export const idsKeptBy = (career: Career, id: string): Set<string> => {
  const stored = career.promotions.find((record) => record.id === id);
  if (!stored?.undo) return new Set();
  const used = new Set(stored.undo.stamps.map(({ recordId }) => recordId));
  const again = addGrant(removeGrant(career, id), stored, {
    newId: () => "",
    proposed: true,
  });
  const counted = again.promotions.at(-1)?.undo?.stamps ?? [];
  return new Set(
    counted
      .map(({ recordId }) => recordId)
      .filter((recordId) => !used.has(recordId)),
  );
};

const substanceOf = (record: PromotionRecord, keptIds: Iterable<string>) => [
  record.kind,
  record.date,
  record.toGrade,
  record.toStep,
  [...keptIds].sort(),
];

/** Saves a new or edited record. Editing the last-saved grant is a delete and a save. */
export const saveGrant = (
  career: Career,
  record: PromotionRecord,
  options: GrantOptions,
): Career => {
  const stored = career.promotions.find(({ id }) => id === record.id);
  if (!stored) return addGrant(career, record, options);

  const keptBefore = idsKeptBy(career, record.id);
  const keptIds = options.keptIds ?? keptBefore;
  const onlyWording = sameData(
    substanceOf(stored, keptBefore),
    substanceOf(record, keptIds),
  );
  if (onlyWording || isEarlierGrant(career, record.id))
    return {
      ...career,
      promotions: withRow(career.promotions, { ...record, undo: stored.undo }),
    };
  return addGrant(removeGrant(career, record.id), record, {
    ...options,
    keptIds,
  });
};
