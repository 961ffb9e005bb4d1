import { z } from "zod";
import {
  choice,
  daySchema,
  flag,
  freeText,
  idSchema,
  optional,
  orElse,
  wholeNumber,
} from "./fields";

export const PERIOD_TYPES = [
  "added_prior_service",
  "military_service",
  "study_leave",
  "unpaid_leave",
  "maternity_leave",
  "secondment",
  "carried_over",
  "other",
] as const;
export const PERIOD_EFFECTS = ["add", "subtract", "none"] as const;
export const TRACK_SCOPES = ["both", "increment", "promotion"] as const;
export type TrackScope = (typeof TRACK_SCOPES)[number];

export const periodSchema = z
  .object({
    id: idSchema,
    profileId: idSchema,
    type: choice(PERIOD_TYPES),
    startDate: optional(daySchema),
    endDate: optional(daySchema),
    years: orElse(wholeNumber(0, 99), 0),
    months: orElse(wholeNumber(0, 999), 0),
    days: orElse(wholeNumber(0, 9999), 0),
    appliesTo: choice(TRACK_SCOPES),
    effect: choice(PERIOD_EFFECTS),
    countsFrom: optional(daySchema),
    usedForIncrementOn: optional(daySchema),
    usedForPromotionOn: optional(daySchema),
    legalRef: optional(freeText),
    note: optional(freeText),
  })
  .superRefine((period, context) => {
    const { startDate, endDate } = period;
    if (!startDate && !endDate) return;
    if (period.years || period.months || period.days)
      flag(context, "years", "datesOrDuration");
    else if (!startDate) flag(context, "startDate", "required");
    else if (!endDate) flag(context, "endDate", "required");
    else if (endDate < startDate) flag(context, "endDate", "endBeforeStart");
    if (period.countsFrom && period.effect === "subtract")
      flag(context, "countsFrom", "countsFrom");
  });

export type ServicePeriod = z.infer<typeof periodSchema>;

export const USED_FIELD = {
  increment: "usedForIncrementOn",
  promotion: "usedForPromotionOn",
} as const;
