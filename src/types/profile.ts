import { z } from "zod";
import {
  daySchema,
  freeText,
  idSchema,
  instantSchema,
  nameSchema,
  optional,
  orElse,
  wholeNumber,
} from "./fields";
import { gradeSchema, STEPS_IN_SCALE, stepSchema } from "./scale";

const gradeYearsSchema = wholeNumber(1, 50);

/** The part of a profile that a grant moves. */
export const standingSchema = z.object({
  currentGrade: gradeSchema,
  currentStep: stepSchema,
  lastIncrementDate: daySchema.nullable(),
  lastPromotionDate: daySchema.nullable(),
  gradeYearsOverride: gradeYearsSchema.nullable(),
});

export const STANDING_FIELDS = standingSchema.keyof().options;

export const profileSchema = z.object({
  id: idSchema,
  name: nameSchema,
  jobTitle: orElse(freeText, ""),
  employer: optional(freeText),
  employeeNumber: optional(freeText),
  birthDate: optional(daySchema),
  appointmentDate: daySchema,
  startGrade: gradeSchema,
  startStep: wholeNumber(1, STEPS_IN_SCALE),
  currentGrade: gradeSchema,
  currentStep: stepSchema,
  lastIncrementDate: optional(daySchema),
  lastPromotionDate: optional(daySchema),
  gradeYearsOverride: optional(gradeYearsSchema),
  ruleSetId: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export const LAST_DATE_FIELD = {
  increment: "lastIncrementDate",
  promotion: "lastPromotionDate",
} as const;

export const MAX_PROFILES = 10_000;
