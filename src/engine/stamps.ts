import type { Cycle } from "../types/calculation";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import { USED_FIELD } from "../types/period";
import type { Stamp } from "../types/promotion";

/** A stamp for each period and rating that counted in a cycle, except items dated after `day`. */
export const stampsFor = ({ steps, track }: Cycle, day: Day): Stamp[] =>
  steps.flatMap(({ item }) =>
    item && item.list !== "letters" && (!item.date || item.date <= day)
      ? { list: item.list, recordId: item.recordId, track, usedOn: day }
      : [],
  );

/** The stamps as they stand, in the places that `stamps` would write to. */
export const currentStamps = (career: Career, stamps: Stamp[]): Stamp[] =>
  stamps.map((stamp) => {
    const record:
      | Partial<Record<(typeof USED_FIELD)[Stamp["track"]], Day | null>>
      | undefined = career[stamp.list].find(({ id }) => id === stamp.recordId);
    return { ...stamp, usedOn: record?.[USED_FIELD[stamp.track]] ?? null };
  });

/** Writes stamps in order, so the last one for a place wins. */
export const applyStamps = (career: Career, stamps: Stamp[]): Career =>
  stamps.reduce(
    (stamped, { list, recordId, track, usedOn }) => ({
      ...stamped,
      [list]: stamped[list].map((record) =>
        record.id === recordId
          ? { ...record, [USED_FIELD[track]]: usedOn }
          : record,
      ),
    }),
    career,
  );
