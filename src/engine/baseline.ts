import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import { TOP_GRADE, type Track } from "../types/scale";
import { later, shift } from "../utils/days";
import { forGrade } from "./position";

export const isBlocked = ({ profile, rules }: Career, track: Track) =>
  track === "increment"
    ? profile.currentStep >= forGrade(rules.maxStep, profile.currentGrade)
    : profile.currentGrade === TOP_GRADE;

export const lastDateOf = (
  { profile, rules }: Career,
  track: Track,
): Day | null => {
  const { lastIncrementDate, lastPromotionDate } = profile;
  if (track === "promotion") return lastPromotionDate;
  if (!rules.promotionRestartsIncrement || !lastPromotionDate)
    return lastIncrementDate;
  return later(lastIncrementDate ?? lastPromotionDate, lastPromotionDate);
};

export const baselineOf = (career: Career, track: Track) =>
  lastDateOf(career, track) ?? career.profile.appointmentDate;

export const intervalMonths = ({ profile, rules }: Career, track: Track) =>
  track === "increment"
    ? rules.incrementMonths
    : 12 *
      (profile.gradeYearsOverride ??
        forGrade(rules.gradeYears, profile.currentGrade));

/** The cap in force. One on or before the baseline has lapsed. */
export const capAfter = ({ rules }: Career, baseline: Day): Day | null => {
  if (rules.capMode === "none") return null;
  const cap =
    rules.capMode === "fixedDate"
      ? rules.capDate
      : shift(baseline, rules.capMonths ?? 0);
  return cap && cap > baseline ? cap : null;
};
