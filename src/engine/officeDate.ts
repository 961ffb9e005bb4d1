import type { Cycle, Span } from "../types/calculation";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import { periodSchema, type ServicePeriod } from "../types/period";
import type { Track } from "../types/scale";
import { daysBetween, earlier, later, spanBetween } from "../utils/days";
import { runCycle } from "./cycle";
import { carriedPeriod } from "./periods";

/** A typed 30 days would read as a month. */
const MAX_DAYS = 29;
/** A moved date can let a waiting letter count, which moves it again. */
const MAX_TRIES = 40;

/** Carried-over periods for a signed span: positive delays the date. */
const periodsFor = (
  career: Career,
  track: Track,
  { months, days }: Span,
  newId: () => string,
) => {
  const effect = months > 0 || days > 0 ? "subtract" : "add";
  const first = {
    months: Math.abs(months),
    days: Math.min(Math.abs(days), MAX_DAYS),
  };
  const spans =
    Math.abs(days) > MAX_DAYS
      ? [first, { months: 0, days: Math.abs(days) - MAX_DAYS }]
      : [first];
  return spans.map((span): ServicePeriod => ({
    ...carriedPeriod(newId(), career, track, span),
    effect,
  }));
};

const cycleWith = (career: Career, track: Track, span: Span) => {
  const servicePeriods = [
    ...career.servicePeriods,
    ...periodsFor(career, track, span, () => "trial"),
  ];
  return runCycle({ ...career, servicePeriods }, track);
};

/** The running date before the floor and the cap, which would hide how far a period has moved it. */
const unboundedDate = ({ steps, baseline }: Cycle) =>
  steps.findLast(({ kind }) => kind !== "floor" && kind !== "cap")?.date ??
  baseline;

/**
 * The carried-over period (two, for a gap of 30 odd days) that makes a track
 * fall due on the office's date. Null when none can: the track is blocked or
 * capped, or the date is before its floor.
 */
export const periodsToReach = (
  career: Career,
  track: Track,
  target: Day,
  newId: () => string,
) => {
  const start = unboundedDate(runCycle(career, track));
  const sign = target > start ? 1 : -1;
  const estimate = spanBetween(
    earlier(start, target),
    later(start, target),
  ).months;

  // The estimate first, then a month more, a month less, and so on outwards.
  for (let attempt = 0; attempt < MAX_TRIES; attempt++) {
    const count = estimate + (attempt % 2 ? (attempt + 1) / 2 : -attempt / 2);
    const months = sign * count;
    const near = cycleWith(career, track, { months, days: 0 });
    const days = daysBetween(unboundedDate(near), target);
    const fits =
      count >= 0 && days * sign >= 0 && Math.abs(days) <= MAX_DAYS + 1;
    if (
      !fits ||
      (days ? cycleWith(career, track, { months, days }) : near).dueDate !==
        target
    )
      continue;
    const periods = periodsFor(career, track, { months, days }, newId);
    return periods.every((period) => periodSchema.safeParse(period).success)
      ? periods
      : null;
  }
  return null;
};

/** The promotion date if the office's months of seniority stood in place of the app's. */
export const promotionDateWithSeniority = (
  career: Career,
  seniorityMonths: number,
) => {
  const carried = new Set(
    career.servicePeriods
      .filter(({ type }) => type === "carried_over")
      .map(({ id }) => id),
  );
  const counted = runCycle(career, "promotion")
    .steps.filter(
      ({ kind, item }) =>
        kind === "thanks" ||
        (kind === "period" && carried.has(item?.recordId ?? "")),
    )
    .reduce((sum, { deltaMonths }) => sum - deltaMonths, 0);
  return cycleWith(career, "promotion", {
    months: counted - seniorityMonths,
    days: 0,
  }).dueDate;
};
