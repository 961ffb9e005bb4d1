import type { Duration } from "../types/calculation";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { ServicePeriod } from "../types/period";
import {
  spanBetween,
  spanFromDays,
  spanToDays,
  toDuration,
} from "../utils/days";
import { lengthOf } from "./periods";

const SIGN = { add: 1, subtract: -1, none: 0 };

const daysSince = (start: Day, today: Day) =>
  start < today ? spanToDays(spanBetween(start, today)) : 0;

const daysSoFar = (period: ServicePeriod, today: Day) =>
  period.startDate && period.endDate && period.endDate >= today
    ? daysSince(period.startDate, today)
    : spanToDays(lengthOf(period));

/** Service since the appointment, plus added and minus subtracted periods, in 30-day months. */
export const countedService = (
  { profile, servicePeriods }: Career,
  today: Day,
): Duration => {
  const days = servicePeriods
    .filter((period) => period.type !== "carried_over")
    .reduce(
      (sum, period) => sum + SIGN[period.effect] * daysSoFar(period, today),
      daysSince(profile.appointmentDate, today),
    );
  return toDuration(spanFromDays(Math.max(days, 0)));
};
