import { z } from "zod";
import {
  choice,
  daySchema,
  FIRST_YEAR,
  freeText,
  idSchema,
  LAST_YEAR,
  optional,
  wholeNumber,
} from "./fields";

export const RATING_VALUES = [
  "excellent",
  "very_good",
  "good",
  "average",
  "weak",
] as const;

export const ratingSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  year: wholeNumber(FIRST_YEAR, LAST_YEAR),
  value: choice(RATING_VALUES),
  usedForIncrementOn: optional(daySchema),
  note: optional(freeText),
});

export type Rating = z.infer<typeof ratingSchema>;
