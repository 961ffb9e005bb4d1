import type { Item } from "../types/calculation";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { Rating } from "../types/rating";
import { dayFromParts, hasCome, yearOf } from "../utils/days";

const reasonToSkip = (rating: Rating, baseline: Day) => {
  if (hasCome(rating.usedForIncrementOn, baseline)) return "used";
  return rating.year < yearOf(baseline) ? "spent" : null;
};

/** The ratings that carry a delay. They bear on the increment only. */
export const ratingItems = ({ ratings, rules }: Career, baseline: Day) =>
  ratings
    .filter((rating) => rules.ratingDelayMonths[rating.value] > 0)
    .sort((a, b) => a.year - b.year)
    .map((rating): Item => ({
      kind: "rating",
      list: "ratings",
      recordId: rating.id,
      months: rules.ratingDelayMonths[rating.value],
      days: 0,
      date: rules.laterEventsWait ? dayFromParts(rating.year + 1, 1, 1) : null,
      skip: reasonToSkip(rating, baseline),
      penaltyId: null,
    }));
