import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { ServicePeriod } from "../types/period";
import type { Track } from "../types/scale";
import { shift, spanBetween } from "../utils/days";
import { lastDateOf } from "./baseline";

/** The effect that choosing a type of period selects. */
export const USUAL_EFFECT: Partial<
  Record<ServicePeriod["type"], ServicePeriod["effect"]>
> = {
  added_prior_service: "add",
  military_service: "add",
  unpaid_leave: "subtract",
  study_leave: "none",
  maternity_leave: "none",
  secondment: "none",
};

/** A subtracted period that ended before a track's last date is taken to be counted in it. */
export const presumedUsedOn = (
  career: Career,
  { effect, endDate }: Pick<ServicePeriod, "effect" | "endDate">,
  track: Track,
) => {
  const lastDate = lastDateOf(career, track);
  return lastDate && effect === "subtract" && endDate && endDate < lastDate
    ? lastDate
    : null;
};

interface Known {
  appointmentDate: Day;
  currentStep: number;
  lastIncrementDate: Day | null;
  inStartingGrade: boolean;
}

const YEARS_TO_FIRST_PROMOTION = 4;

/**
 * Guesses for someone who does not know their last dates: the appointment's
 * latest anniversary, and a year before that for each step past the first.
 * Null where there cannot have been such a grant yet.
 */
export const estimateLastDates = (
  known: Known,
  today: Day,
): Record<Track, Day | null> => {
  const { appointmentDate, currentStep, lastIncrementDate } = known;
  const years = Math.floor(spanBetween(appointmentDate, today).months / 12);
  const increment = shift(appointmentDate, 12 * years);
  const promotion = shift(
    lastIncrementDate ?? increment,
    12 * (1 - currentStep),
  );
  return {
    increment: increment > appointmentDate ? increment : null,
    promotion:
      promotion > appointmentDate &&
      !(known.inStartingGrade && years < YEARS_TO_FIRST_PROMOTION)
        ? promotion
        : null,
  };
};
