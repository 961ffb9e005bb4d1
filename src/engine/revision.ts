import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { Profile } from "../types/profile";
import type { Stamp } from "../types/promotion";
import type { RuleSet } from "../types/ruleSet";
import { type Track, TRACKS } from "../types/scale";
import { sameData } from "../utils/collections";
import { hasCome, shift, yearOf } from "../utils/days";
import { baselineOf } from "./baseline";
import { runCycle } from "./cycle";
import { isBehind, positionOf } from "./position";
import { applyStamps, currentStamps, stampsFor } from "./stamps";

/** A last date moved back by less than this, at the same grade and step, is still the same grant. */
const CORRECTION_MONTHS = 3;

export const startCareer = (profile: Profile, rules: RuleSet): Career => ({
  profile,
  rules,
  servicePeriods: [],
  ratings: [],
  promotions: [],
  letters: [],
});

export const underRules = (career: Career, rules: RuleSet): Career => ({
  ...career,
  rules,
  profile: { ...career.profile, ruleSetId: rules.id },
});

/** An office cannot have counted a leave or a year that had not begun. */
const beganAfter = (
  { servicePeriods, ratings }: Career,
  { list, recordId }: Stamp,
  day: Day,
) =>
  list === "ratings"
    ? ratings.some(({ id, year }) => id === recordId && year > yearOf(day))
    : servicePeriods.some(
        ({ id, startDate }) => id === recordId && startDate && startDate >= day,
      );

const stampsAfterMove = (
  before: Career,
  after: Career,
  track: Track,
): Stamp[] => {
  const from = baselineOf(before, track);
  const to = baselineOf(after, track);
  if (to > from)
    return stampsFor(runCycle(before, track), to).filter(
      (stamp) => !beganAfter(before, stamp, to),
    );

  const corrected =
    to < from &&
    to > shift(from, -CORRECTION_MONTHS) &&
    sameData(positionOf(before.profile), positionOf(after.profile));
  if (!corrected) return [];
  const used = runCycle(before, track).skipped.flatMap(
    ({ item: { list, recordId }, reason }) =>
      reason === "used" && list !== "letters"
        ? { list, recordId, track, usedOn: to }
        : [],
  );
  return currentStamps(before, used).flatMap((stamp) =>
    hasCome(stamp.usedOn, to) ? [] : { ...stamp, usedOn: to },
  );
};

/** Takes an edited profile into a career. A last date that moves forward stamps as a grant does. */
export const reviseProfile = (career: Career, edited: Profile): Career => {
  const { currentGrade, gradeYearsOverride } = career.profile;
  const staleOverride =
    edited.currentGrade !== currentGrade &&
    edited.gradeYearsOverride === gradeYearsOverride;
  const revised = {
    ...career,
    profile: staleOverride ? { ...edited, gradeYearsOverride: null } : edited,
  };

  // A corrected appointment moves a baseline too, but closes no cycle.
  const before = {
    ...career,
    profile: { ...career.profile, appointmentDate: edited.appointmentDate },
  };
  const stamps = TRACKS.flatMap((track) =>
    stampsAfterMove(before, revised, track),
  );
  // After a grant that has no record, deleting an older record must not pull the profile back.
  const overtaken =
    isBehind(positionOf(career.profile), positionOf(edited)) &&
    TRACKS.some(
      (track) => baselineOf(revised, track) > baselineOf(before, track),
    );
  return {
    ...applyStamps(revised, stamps),
    promotions: overtaken
      ? career.promotions.map((record) => ({ ...record, undo: null }))
      : career.promotions,
  };
};
