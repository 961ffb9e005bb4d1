import type { Warning } from "../types/calculation";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { ServicePeriod } from "../types/period";
import { LAST_DATE_FIELD } from "../types/profile";
import { type Track, TRACKS } from "../types/scale";
import { compareText } from "../utils/collections";
import { hasCome, shift, yearOf } from "../utils/days";
import { baselineOf, capAfter, isBlocked, lastDateOf } from "./baseline";

/** The first period that starts before an earlier one has ended. */
const firstOverlap = (periods: ServicePeriod[]) => {
  const dated = periods
    .flatMap(({ id, startDate, endDate }) =>
      startDate && endDate ? { id, startDate, endDate } : [],
    )
    .sort(
      (a, b) =>
        compareText(a.startDate, b.startDate) || compareText(a.id, b.id),
    );
  return dated.find(
    (period, index) => period.startDate <= (dated[index - 1]?.endDate ?? ""),
  );
};

/** Finished years without a rating, from the increment baseline's year on. */
export const unratedYears = (career: Career, today: Day) => {
  const years: number[] = [];
  for (
    let year = yearOf(baselineOf(career, "increment"));
    year < yearOf(today);
    year++
  )
    if (!career.ratings.some((rating) => rating.year === year))
      years.push(year);
  return years;
};

/** Tracks whose grade or step has moved on while their last date is empty. */
export const tracksMissingLastDate = (career: Career) => {
  const { profile } = career;
  // At step 1 after a promotion that restarts the increment year, no increment is missing.
  const restarted =
    profile.currentStep === 1 && lastDateOf(career, "increment") !== null;
  const moved = {
    increment: profile.currentStep !== profile.startStep && !restarted,
    promotion: profile.currentGrade !== profile.startGrade,
  };
  return TRACKS.filter(
    (track) => moved[track] && !profile[LAST_DATE_FIELD[track]],
  );
};

const hasLapsedCap = (career: Career) =>
  career.rules.capMode !== "none" &&
  TRACKS.some(
    (track) =>
      !isBlocked(career, track) && !capAfter(career, baselineOf(career, track)),
  );

export const findWarnings = (career: Career, today: Day): Warning[] => {
  const warnings = tracksMissingLastDate(career).map((track): Warning => ({
    kind: "missingLastDate",
    track,
  }));
  for (const effect of ["add", "subtract"] as const) {
    const overlap = firstOverlap(
      career.servicePeriods.filter((period) => period.effect === effect),
    );
    if (overlap)
      warnings.push({ kind: "overlap", effect, periodId: overlap.id });
  }
  const years = unratedYears(career, today);
  if (years.length > 0) warnings.push({ kind: "missingRatings", years });
  if (hasLapsedCap(career)) warnings.push({ kind: "lapsedCap" });
  return warnings;
};

/**
 * The day from which a track's empty last date is more likely unknown than "never".
 * A roster gives no starting grade, so service that the step cannot account for is a sign too.
 */
export const doubtfulFrom = (career: Career, track: Track): Day | null => {
  const { appointmentDate, currentStep } = career.profile;
  if (tracksMissingLastDate(career).includes(track)) return appointmentDate;
  if (lastDateOf(career, track)) return null;
  const intervals = track === "increment" ? 2 : currentStep + 2;
  return shift(
    appointmentDate,
    intervals * Math.max(career.rules.incrementMonths, 12),
  );
};

export const doubtfulTracks = (career: Career, today: Day) =>
  TRACKS.filter(
    (track) =>
      !isBlocked(career, track) && hasCome(doubtfulFrom(career, track), today),
  );
