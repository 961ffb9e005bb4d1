import { z } from "zod";
import {
  choice,
  daySchema,
  fault,
  flag,
  idSchema,
  nameSchema,
  optional,
  orElse,
  text,
  wholeNumber,
} from "./fields";
import { RATING_VALUES } from "./rating";
import { GRADES, IRAQI_SALARIES, STEPS_IN_SCALE, stepSchema } from "./scale";

export const CAP_MODES = ["none", "fixedDate", "monthsAfterBaseline"] as const;

/** With an enum for its keys, a zod record needs every one of them. */
const perGrade = <T>(value: z.ZodType<T>) =>
  z.record(z.enum(GRADES.map(String)), value, fault("required"));

const dinars = wholeNumber(0, 100_000_000);

export const ruleSetSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    builtIn: orElse(z.boolean(), false),
    incrementMonths: wholeNumber(1, 120),
    gradeYears: perGrade(wholeNumber(1, 50)),
    maxStep: perGrade(stepSchema),
    ratingDelayMonths: z.record(
      z.enum(RATING_VALUES),
      wholeNumber(0, 120),
      fault("required"),
    ),
    capMode: choice(CAP_MODES),
    capDate: optional(daySchema),
    capMonths: optional(wholeNumber(0, 600)),
    promotionRestartsIncrement: orElse(z.boolean(), false),
    laterEventsWait: orElse(z.boolean(), false),
    retirementAge: orElse(wholeNumber(30, 100), 60),
    salaries: orElse(
      perGrade(z.object({ firstStep: dinars, increment: dinars })),
      IRAQI_SALARIES,
    ),
    instructions: orElse(text(20_000), ""),
  })
  .superRefine(({ capMode, capDate, capMonths }, context) => {
    if (capMode === "fixedDate" && !capDate)
      flag(context, "capDate", "required");
    if (capMode === "monthsAfterBaseline" && !capMonths)
      flag(context, "capMonths", "range", 1, 600);
  });

export type RuleSet = z.infer<typeof ruleSetSchema>;

export const STANDARD_RULES: RuleSet = {
  id: "standard",
  name: "Standard rules",
  builtIn: true,
  incrementMonths: 12,
  gradeYears: Object.fromEntries(
    GRADES.map((grade) => [grade, grade >= 5 ? 4 : 5]),
  ),
  maxStep: Object.fromEntries(GRADES.map((grade) => [grade, STEPS_IN_SCALE])),
  ratingDelayMonths: {
    excellent: 0,
    very_good: 0,
    good: 0,
    average: 3,
    weak: 6,
  },
  capMode: "none",
  capDate: null,
  capMonths: null,
  promotionRestartsIncrement: false,
  laterEventsWait: false,
  retirementAge: 60,
  salaries: IRAQI_SALARIES,
  instructions: "Verify these values against your own regulation.",
};

export const IRAQI_RULES: RuleSet = {
  ...STANDARD_RULES,
  id: "iraq",
  name: "Iraqi statutory rules",
  builtIn: false,
  gradeYears: { ...STANDARD_RULES.gradeYears, 5: 5 },
  promotionRestartsIncrement: true,
  laterEventsWait: true,
};
