import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { PromotionRecord } from "../types/promotion";
import { TOP_GRADE, type Track } from "../types/scale";
import { shift } from "../utils/days";
import { forGrade } from "./position";

/** A backdated promotion starts at step 1 plus the increments received since. */
const stepAfterPromotion = (
  { profile, rules }: Career,
  date: Day,
  grade: number,
) => {
  const last = profile.lastIncrementDate;
  const maxStep = forGrade(rules.maxStep, grade);
  let step = 1;
  while (
    last &&
    step < maxStep &&
    shift(last, (1 - step) * rules.incrementMonths) > date
  )
    step += 1;
  return step;
};

/** The record that granting a track on `date` would make. */
export const proposeGrant = (
  career: Career,
  kind: Track,
  date: Day,
  id: string,
): PromotionRecord => {
  const { currentGrade, currentStep } = career.profile;
  const toGrade =
    kind === "increment" ? currentGrade : Math.max(currentGrade - 1, TOP_GRADE);
  return {
    id,
    profileId: career.profile.id,
    date,
    kind,
    fromGrade: currentGrade,
    fromStep: currentStep,
    toGrade,
    toStep:
      kind === "increment"
        ? currentStep + 1
        : stepAfterPromotion(career, date, toGrade),
    orderRef: null,
    orderDate: null,
    note: null,
    undo: null,
  };
};

/** Ids for records that are only tried out and never stored. */
export const trialIds = () => {
  let count = 0;
  return () => `trial-${++count}`;
};
