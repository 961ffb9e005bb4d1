import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { ServicePeriod } from "../types/period";
import { LAST_DATE_FIELD } from "../types/profile";
import type { RuleSet } from "../types/ruleSet";
import { GRADES, type Track } from "../types/scale";
import { earlier, later, shift, spanBetween } from "../utils/days";
import { lastDateOf } from "./baseline";
import { forGrade } from "./position";
import { proposeGrant } from "./proposal";
import { tracksMissingLastDate } from "./warnings";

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

/**
 * The stamp for a period that some earlier grant counted. It is the earliest day
 * that this can have been, so that correcting the last date does not undo it.
 */
export const countedEarlierOn = (
  { profile: { appointmentDate } }: Career,
  endDate: Day | null,
  lastDate: Day,
) =>
  earlier(
    shift(later(endDate ?? appointmentDate, appointmentDate), 0, 1),
    lastDate,
  );

/** A subtracted period that ended before a track's last date is taken to be counted in it. */
export const presumedUsedOn = (
  career: Career,
  { effect, endDate }: Pick<ServicePeriod, "effect" | "endDate">,
  track: Track,
) => {
  const lastDate = lastDateOf(career, track);
  return lastDate && effect === "subtract" && endDate && endDate < lastDate
    ? countedEarlierOn(career, endDate, lastDate)
    : null;
};

export const MOVE_FIELDS = [
  "fromGrade",
  "fromStep",
  "toGrade",
  "toStep",
] as const;

/** What is known of a typed record's grades and steps. Past history must not be offered as one more grant. */
export const presumedMove = (
  career: Career,
  kind: Track,
  date: Day,
): Partial<Record<(typeof MOVE_FIELDS)[number], number>> => {
  const { currentGrade, currentStep } = career.profile;
  const last = career.profile[LAST_DATE_FIELD[kind]];
  if (last ? date > last : !tracksMissingLastDate(career).includes(kind))
    return proposeGrant(career, kind, date, "");
  if (last && date < last) return {};
  if (kind === "promotion")
    return { fromGrade: currentGrade + 1, toGrade: currentGrade, toStep: 1 };
  return currentStep > 1
    ? {
        fromGrade: currentGrade,
        fromStep: currentStep - 1,
        toGrade: currentGrade,
        toStep: currentStep,
      }
    : {};
};

const yearsSince = (day: Day, today: Day) =>
  Math.floor(spanBetween(day, today).months / 12);

/** The step of someone promoted on time from `startGrade` to a higher `grade`. */
export const estimateStep = (
  rules: RuleSet,
  appointmentDate: Day,
  startGrade: number,
  grade: number,
  today: Day,
) => {
  const yearsBelow = GRADES.filter(
    (passed) => passed <= startGrade && passed > grade,
  ).reduce((sum, passed) => sum + forGrade(rules.gradeYears, passed), 0);
  return Math.min(
    Math.max(yearsSince(appointmentDate, today) - yearsBelow + 1, 1),
    forGrade(rules.maxStep, grade),
  );
};

interface Known {
  appointmentDate: Day;
  currentStep: number;
  lastIncrementDate: Day | null;
  inStartingGrade: boolean;
}

/** After two promotions' time, a starting grade equal to the current one only stands in for the real one. */
const YEARS_IN_STARTING_GRADE = 8;

/**
 * Guesses for someone who does not know their last dates: the appointment's
 * latest anniversary, and a year before that for each step past the first.
 * Null where there cannot have been such a grant yet.
 */
export const estimateLastDates = (
  known: Known,
  today: Day,
): Record<Track, Day | null> => {
  const { appointmentDate, currentStep, lastIncrementDate, inStartingGrade } =
    known;
  const years = yearsSince(appointmentDate, today);
  const increment = shift(appointmentDate, 12 * years);
  const promotion = shift(
    lastIncrementDate ?? increment,
    12 * (1 - currentStep),
  );
  const neverPromoted = inStartingGrade && years < YEARS_IN_STARTING_GRADE;
  return {
    increment: increment > appointmentDate ? increment : null,
    promotion: promotion > appointmentDate && !neverPromoted ? promotion : null,
  };
};
