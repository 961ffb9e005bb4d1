import type { Item, SkipReason, Span } from "../types/calculation";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import {
  type ServicePeriod,
  type TrackScope,
  USED_FIELD,
} from "../types/period";
import type { Track } from "../types/scale";
import { compareText } from "../utils/collections";
import {
  hasCome,
  later,
  negated,
  shift,
  spanBetween,
  spanFromDays,
  spanToDays,
  toDuration,
} from "../utils/days";

export const covers = (scope: TrackScope, track: Track) =>
  scope === "both" || scope === track;

/** A period with dates includes its end day; a typed one makes a month of each 30 days. */
export const lengthOf = ({
  startDate,
  endDate,
  years,
  months,
  days,
}: ServicePeriod): Span =>
  startDate && endDate
    ? spanBetween(startDate, shift(endDate, 0, 1))
    : spanFromDays(spanToDays({ months: years * 12 + months, days }));

const toItem = (
  career: Career,
  period: ServicePeriod,
  track: Track,
  baseline: Day,
): Item => {
  let { startDate, countsFrom: date } = period;
  let skip: SkipReason | null = null;
  if (period.effect === "none") skip = "noEffect";
  else if (hasCome(period[USED_FIELD[track]], baseline)) skip = "used";
  else if (
    career.rules.laterEventsWait &&
    period.effect === "subtract" &&
    startDate &&
    period.endDate
  ) {
    if (period.endDate < baseline) skip = "spent";
    else {
      startDate = later(startDate, baseline);
      // A leave that starts on the due day does not hold that day back.
      date = shift(startDate, 0, 1);
    }
  }
  const length = lengthOf({ ...period, startDate });
  const { months, days } = period.effect === "add" ? negated(length) : length;
  return {
    kind: "period",
    list: "servicePeriods",
    recordId: period.id,
    months,
    days,
    date,
    skip,
    penaltyId: null,
  };
};

const inReadingOrder = (a: ServicePeriod, b: ServicePeriod) =>
  compareText(a.effect, b.effect) ||
  compareText(a.startDate ?? "", b.startDate ?? "") ||
  compareText(a.id, b.id);

export const periodItems = (career: Career, track: Track, baseline: Day) =>
  career.servicePeriods
    .filter((period) => covers(period.appliesTo, track))
    .sort(inReadingOrder)
    .map((period) => toItem(career, period, track, baseline));

export const blankPeriod = (id: string, profileId: string): ServicePeriod => ({
  id,
  profileId,
  type: "added_prior_service",
  startDate: null,
  endDate: null,
  years: 0,
  months: 0,
  days: 0,
  appliesTo: "both",
  effect: "add",
  countsFrom: null,
  usedForIncrementOn: null,
  usedForPromotionOn: null,
  legalRef: null,
  note: null,
});

/** Seniority that moves one track's date without being service. */
export const carriedPeriod = (
  id: string,
  career: Career,
  track: Track,
  span: Span,
): ServicePeriod => ({
  ...blankPeriod(id, career.profile.id),
  ...toDuration(span),
  type: "carried_over",
  appliesTo: track,
});
