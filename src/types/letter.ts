import { z } from "zod";
import {
  choice,
  daySchema,
  freeText,
  idSchema,
  optional,
  orElse,
  wholeNumber,
} from "./fields";

export const LETTER_KINDS = [
  "thanks",
  "special_thanks",
  "notice",
  "warning",
  "salary_cut",
  "reprimand",
  "salary_reduction",
  "demotion",
] as const;
export type LetterKind = (typeof LETTER_KINDS)[number];

/** The months that each kind offers. A demotion's are typed from its order. */
export const USUAL_MONTHS: Record<LetterKind, number | null> = {
  thanks: 1,
  special_thanks: 6,
  notice: 3,
  warning: 6,
  salary_cut: 5,
  reprimand: 12,
  salary_reduction: 24,
  demotion: null,
};

export const letterSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  date: daySchema,
  kind: choice(LETTER_KINDS),
  months: wholeNumber(0, 120),
  annulled: orElse(z.boolean(), false),
  orderRef: optional(freeText),
  note: optional(freeText),
});

export type Letter = z.infer<typeof letterSchema>;
