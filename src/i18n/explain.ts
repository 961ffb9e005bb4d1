import type { Cycle, Item, Outcome, Step, Warning } from "../types/calculation";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { Track } from "../types/scale";
import { leftToRight } from "../utils/arabic";
import { daysBetween, spanBetween, toDuration } from "../utils/days";
import { describeItem, type Description } from "./describeRecords";
import type { Wording } from "./wording";

const spanOf = ({ deltaMonths, deltaDays }: Step) => ({
  months: deltaMonths,
  days: deltaDays,
});

const penaltyOf = (wording: Wording, career: Career, { penaltyId }: Item) =>
  describeItem(wording, career, { list: "letters", recordId: penaltyId ?? "" })
    .title;

/** True when a longer penalty absorbs some or all of what a letter would do. */
const isAbsorbed = ({ item, deltaMonths }: Step) =>
  item !== null && deltaMonths !== item.months;

const baselineField = ({ profile }: Career, { track, baseline }: Cycle) => {
  if (track === "increment" && profile.lastIncrementDate === baseline)
    return "lastIncrementDate";
  return profile.lastPromotionDate === baseline
    ? "lastPromotionDate"
    : "appointmentDate";
};

const describeRecordStep = (
  wording: Wording,
  career: Career,
  step: Step,
  item: Item,
): Description => {
  const { t, line } = wording;
  const { title, detail } = describeItem(wording, career, item);
  const note = isAbsorbed(step) && t("calculation.longestOnly");
  if (step.kind === "rating")
    return { title: t("calculation.ratingDelay"), detail: title };
  if (step.kind !== "cancellation" && step.kind !== "relief")
    return { title, detail: line(detail, note) };
  return {
    title: t(`calculation.${step.kind}`, {
      penalty: penaltyOf(wording, career, item),
    }),
    detail: line(title, detail, note),
  };
};

/** One step of a calculation, for the screen and the printed statement alike. */
export const describeStep = (
  wording: Wording,
  career: Career,
  cycle: Cycle,
  step: Step,
): Description & { change: string } => {
  const { t, duration, ruleSetName } = wording;
  const { profile, rules } = career;
  const change = wording.change(spanOf(step));
  const span = duration(spanOf(step));
  if (step.item)
    return { ...describeRecordStep(wording, career, step, step.item), change };
  switch (step.kind) {
    case "baseline":
      return {
        title: t("calculation.baseline"),
        detail: t(`columns.${baselineField(career, cycle)}`),
        change: "",
      };
    case "interval":
      return {
        title: t(`calculation.interval.${cycle.track}`, {
          grade: profile.currentGrade,
        }),
        detail:
          cycle.track === "promotion" && profile.gradeYearsOverride
            ? t("calculation.ownYears")
            : ruleSetName(rules),
        change: t("calculation.intervalChange", { span }),
      };
    case "floor":
      return {
        title: t(
          step.date === cycle.baseline
            ? "calculation.floorAtBaseline"
            : "calculation.floorAtCredit",
        ),
        detail: t("calculation.unusedCredit", { span }),
        change,
      };
    default:
      return {
        title: t("calculation.cap"),
        detail: ruleSetName(rules),
        change,
      };
  }
};

/** Of the penalties that stand in a cycle, the oldest of the longest. */
const longestPenalty = ({ steps, skipped }: Cycle) =>
  steps
    .flatMap(({ kind, item }) =>
      kind === "penalty" &&
      item &&
      !skipped.some((entry) => entry.item === item)
        ? item
        : [],
    )
    .sort((a, b) => b.months - a.months)[0];

/** What a record did, in a few words. */
export const describeOutcome = (
  wording: Wording,
  career: Career,
  cycle: Cycle,
  outcome: Outcome,
): string => {
  const { t } = wording;
  if (outcome.reason) return t(`skips.${outcome.reason}`);
  const { step, item } = outcome;
  if (step.kind === "cancellation")
    return t("calculation.cancelled", {
      penalty: penaltyOf(wording, career, item),
    });
  if (step.kind === "thanks")
    return t("calculation.earned", { span: wording.duration(spanOf(step)) });
  if (step.kind === "penalty")
    return longestPenalty(cycle) === item
      ? wording.change(item)
      : t("calculation.outweighed");
  return wording.change(spanOf(step));
};

/** Why a record would not move a date by its plain length, if it would not. */
export const describeSurprise = (
  wording: Wording,
  career: Career,
  cycle: Cycle,
  outcome: Outcome,
): string | null => {
  const { t } = wording;
  if (outcome.reason) return t(`skipReasons.${outcome.reason}`);
  const { step } = outcome;
  if (isAbsorbed(step)) return t("calculation.longestOnly");
  if (step.kind === "cancellation" || step.kind === "relief")
    return describeStep(wording, career, cycle, step).title;
  if (cycle.unusedCredit)
    return t("calculation.unusedCredit", {
      span: wording.duration(cycle.unusedCredit),
    });
  return cycle.capped ? t("preview.capped") : null;
};

export const describeBlock = (
  { t }: Wording,
  { profile, rules }: Career,
  track: Track,
): string =>
  t(`dashboard.blocked.${track}`, {
    grade: profile.currentGrade,
    step: rules.maxStep[profile.currentGrade],
  });

/** Days left, or how long a date is overdue: in days at first, then in months and years. */
export const describeCountdown = (
  { t, duration }: Wording,
  dueDate: Day,
  today: Day,
): string => {
  const days = daysBetween(today, dueDate);
  if (days === 0) return t("dashboard.today");
  if (days > 0) return t("dashboard.inDays", { span: duration({ days }) });
  return t("dashboard.overdue", {
    span: duration(
      days > -100 ? { days } : toDuration(spanBetween(dueDate, today)),
    ),
  });
};

const yearRuns = ({ rtl, list }: Wording, years: number[]) =>
  list(
    years
      .filter((year) => !years.includes(year - 1))
      .map((first) => {
        const last = years.find(
          (year) => year >= first && !years.includes(year + 1),
        );
        const run = last === first ? String(first) : `${first}–${last}`;
        return rtl ? leftToRight(run) : run;
      }),
  );

export const describeWarning = (wording: Wording, warning: Warning): string => {
  const { t } = wording;
  switch (warning.kind) {
    case "overlap":
      return t(`warnings.overlap.${warning.effect}`);
    case "missingRatings":
      return t("warnings.missingRatings", {
        years: yearRuns(wording, warning.years),
      });
    case "lapsedCap":
      return t("warnings.lapsedCap");
    case "missingLastDate":
      return t(`warnings.missingLastDate.${warning.track}`);
  }
};
