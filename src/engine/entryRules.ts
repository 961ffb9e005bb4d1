// Rules for what is typed or imported. They depend on today or on other records,
// so a restore does not apply them: whatever was stored must come back.
import { z } from "zod";
import type { Career } from "../types/career";
import { choice, type Day, daySchema, flag, nameSchema } from "../types/fields";
import { letterSchema } from "../types/letter";
import { periodSchema, TRACK_SCOPES } from "../types/period";
import { profileSchema } from "../types/profile";
import { promotionSchema } from "../types/promotion";
import { ratingSchema } from "../types/rating";
import type { RuleSet } from "../types/ruleSet";
import { STEPS_IN_SCALE } from "../types/scale";
import { yearOf } from "../utils/days";
import { baselineOf } from "./baseline";

const notBefore = <F extends string>(
  context: z.RefinementCtx,
  appointment: Day,
  values: Record<NoInfer<F>, Day | null>,
  fields: F[],
) => {
  for (const field of fields)
    if ((values[field] ?? appointment) < appointment)
      flag(context, field, "beforeAppointment");
};

const hasRecordBefore = ({ promotions, letters, ratings }: Career, day: Day) =>
  [...promotions, ...letters].some(({ date }) => date < day) ||
  ratings.some(({ year }) => year < yearOf(day));

/** `storedCareer` is asked at each check, so that one schema serves all the rows of a roster. */
export const profileEntry = (
  ruleSets: RuleSet[],
  today: Day,
  storedCareer: () => Career | null,
) =>
  profileSchema.superRefine((profile, context) => {
    if (context.issues.some(({ path }) => path?.[0] === "appointmentDate"))
      return;
    const { appointmentDate, birthDate, currentGrade, currentStep } = profile;
    const stored = storedCareer();
    if (appointmentDate > today)
      return flag(context, "appointmentDate", "future");
    if (
      stored &&
      appointmentDate > stored.profile.appointmentDate &&
      hasRecordBefore(stored, appointmentDate)
    )
      flag(context, "appointmentDate", "afterRecord");
    notBefore(context, appointmentDate, profile, [
      "lastIncrementDate",
      "lastPromotionDate",
    ]);
    if (birthDate && birthDate >= appointmentDate)
      flag(context, "birthDate", "birthDate");

    const rules = ruleSets.find(({ id }) => id === profile.ruleSetId);
    const maxStep = Math.max(STEPS_IN_SCALE, rules?.maxStep[currentGrade] ?? 0);
    if (currentStep > maxStep && currentStep !== stored?.profile.currentStep)
      flag(context, "currentStep", "range", 1, maxStep);
  });

export const periodEntry = ({ profile }: Career) =>
  periodSchema.superRefine((period, context) => {
    const { startDate, endDate, years, months, days } = period;
    if (!startDate && !endDate && years + months + days === 0)
      flag(context, "years", "emptyDuration");
    // Added service usually comes from before the appointment; a leave cannot.
    notBefore(
      context,
      profile.appointmentDate,
      period,
      period.effect === "subtract"
        ? ["startDate", "countsFrom"]
        : ["countsFrom"],
    );
  });

export const ratingEntry = ({ profile, ratings }: Career, today: Day) =>
  ratingSchema.superRefine(({ id, year }, context) => {
    const first = yearOf(profile.appointmentDate);
    const last = yearOf(today);
    if (year < first || year > last)
      flag(context, "year", "range", first, last);
    else if (ratings.some((other) => other.year === year && other.id !== id))
      flag(context, "year", "duplicateYear");
  });

/** Without a career, the rules for a letter to many employees. */
export const letterEntry = (career: Career | null, today: Day) =>
  letterSchema.superRefine((letter, context) => {
    if (letter.date > today) flag(context, "date", "future");
    if (career)
      notBefore(context, career.profile.appointmentDate, letter, ["date"]);
  });

export const promotionEntry = (career: Career, proposed: boolean) =>
  promotionSchema.superRefine((record, context) => {
    notBefore(context, career.profile.appointmentDate, record, [
      "date",
      "orderDate",
    ]);
    if (record.kind === "increment" && record.toGrade !== record.fromGrade)
      flag(context, "toGrade", "incrementChangesGrade");
    if (proposed && record.date < baselineOf(career, record.kind))
      flag(context, "date", "beforeBaseline");
  });

/** An order for many employees needs its number and date, by which it is printed again. */
export const orderEntry = z.object({
  orderRef: nameSchema,
  orderDate: daySchema,
  scope: choice(TRACK_SCOPES),
  timing: choice(["own", "shared"]),
  effectiveDate: daySchema,
});
