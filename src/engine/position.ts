import type { Profile } from "../types/profile";
import type { PromotionRecord } from "../types/promotion";
import type { RuleSet } from "../types/ruleSet";
import type { Position } from "../types/scale";

/** One row of a rule set's table. Its schema makes sure that every grade has one. */
export const forGrade = <T>(table: Record<string, T>, grade: number) =>
  table[grade] as T;

export const positionOf = (profile: Profile): Position => ({
  grade: profile.currentGrade,
  step: profile.currentStep,
});

export const startOf = (profile: Profile): Position => ({
  grade: profile.startGrade,
  step: profile.startStep,
});

export const originOf = (record: PromotionRecord): Position => ({
  grade: record.fromGrade,
  step: record.fromStep,
});

export const destinationOf = (record: PromotionRecord): Position => ({
  grade: record.toGrade,
  step: record.toStep,
});

export const isBehind = (a: Position, b: Position) =>
  a.grade > b.grade || (a.grade === b.grade && a.step < b.step);

/** The nominal monthly salary in dinars, without allowances. */
export const salaryAt = (rules: RuleSet, { grade, step }: Position) => {
  const { firstStep, increment } = forGrade(rules.salaries, grade);
  return firstStep + (step - 1) * increment;
};
