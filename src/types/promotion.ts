import { z } from "zod";
import {
  choice,
  daySchema,
  flag,
  freeText,
  idSchema,
  optional,
} from "./fields";
import { standingSchema } from "./profile";
import { gradeSchema, stepSchema, TRACKS } from "./scale";

const stampSchema = z.object({
  list: choice(["servicePeriods", "ratings"]),
  recordId: idSchema,
  track: choice(TRACKS),
  usedOn: optional(daySchema),
});

/** The day on which one track used a period or a rating, or null for unused. */
export type Stamp = z.infer<typeof stampSchema>;

const undoSchema = z.object({
  /** The record's place in the order of saving. */
  sequence: z.int().min(1),
  profile: standingSchema.partial(),
  stamps: z.array(stampSchema),
  carriedIds: z.array(idSchema),
});

/** What saving a record replaced or added, so that deleting it can put it back. */
export type GrantUndo = z.infer<typeof undoSchema>;

const orderSchema = z.object({
  orderRef: optional(freeText),
  orderDate: optional(daySchema),
});

export type Order = z.infer<typeof orderSchema>;

export const promotionSchema = z
  .object({
    id: idSchema,
    profileId: idSchema,
    date: daySchema,
    kind: choice(TRACKS),
    fromGrade: gradeSchema,
    fromStep: stepSchema,
    toGrade: gradeSchema,
    toStep: stepSchema,
    ...orderSchema.shape,
    note: optional(freeText),
    undo: optional(undoSchema),
  })
  .superRefine(({ fromGrade, fromStep, toGrade, toStep }, context) => {
    if (toGrade > fromGrade) flag(context, "toGrade", "notForward");
    else if (toGrade === fromGrade && toStep <= fromStep)
      flag(context, "toStep", "notForward");
  });

export type PromotionRecord = z.infer<typeof promotionSchema>;
