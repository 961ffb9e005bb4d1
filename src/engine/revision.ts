import type { Career } from "../types/career";
import { LAST_DATE_FIELD, type Profile } from "../types/profile";
import type { RuleSet } from "../types/ruleSet";
import { TRACKS } from "../types/scale";
import { baselineOf } from "./baseline";
import { runCycle } from "./cycle";
import { applyStamps, stampsFor } from "./stamps";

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

  const movedOn = TRACKS.some(
    (track) =>
      (edited[LAST_DATE_FIELD[track]] ?? "") >
      (career.profile[LAST_DATE_FIELD[track]] ?? ""),
  );
  if (!movedOn) return revised;

  // A corrected appointment moves a baseline too, but closes no cycle.
  const before = {
    ...career,
    profile: { ...career.profile, appointmentDate: edited.appointmentDate },
  };
  const stamps = TRACKS.filter(
    (track) => baselineOf(revised, track) > baselineOf(before, track),
  ).flatMap((track) =>
    stampsFor(runCycle(before, track), baselineOf(revised, track)),
  );
  // Once the profile is past a recorded grant, deleting that record must not pull it back.
  const overtaken = career.promotions.some(({ kind, undo }) => {
    const field = LAST_DATE_FIELD[kind];
    return undo && (edited[field] ?? "") > (career.profile[field] ?? "");
  });
  return {
    ...applyStamps(revised, stamps),
    promotions: overtaken
      ? career.promotions.map((record) => ({ ...record, undo: null }))
      : career.promotions,
  };
};
