import type { z } from "zod";
import { type Letter, letterSchema } from "./letter";
import { periodSchema, type ServicePeriod } from "./period";
import { type Profile, profileSchema } from "./profile";
import { type PromotionRecord, promotionSchema } from "./promotion";
import { type Rating, ratingSchema } from "./rating";
import { type RuleSet, ruleSetSchema } from "./ruleSet";

/** Each list is a table in the database and an array in a backup. */
export interface Entities {
  ruleSets: RuleSet;
  profiles: Profile;
  servicePeriods: ServicePeriod;
  ratings: Rating;
  promotions: PromotionRecord;
  letters: Letter;
}

export const RECORD_LISTS = [
  "servicePeriods",
  "ratings",
  "promotions",
  "letters",
] as const;
/** Parents come before their children. */
export const LISTS = ["ruleSets", "profiles", ...RECORD_LISTS] as const;

export type List = keyof Entities;
export type RecordList = (typeof RECORD_LISTS)[number];
export type Lists<L extends List = List> = { [K in L]: Entities[K][] };

export const SCHEMAS: { [L in List]: z.ZodType<Entities[L]> } = {
  ruleSets: ruleSetSchema,
  profiles: profileSchema,
  servicePeriods: periodSchema,
  ratings: ratingSchema,
  promotions: promotionSchema,
  letters: letterSchema,
};

/** Everything that one employee's dates depend on. */
export interface Career extends Lists<RecordList> {
  profile: Profile;
  rules: RuleSet;
}
