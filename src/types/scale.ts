import { wholeNumber } from "./fields";

/** Lowest rank first: grade numbers go down as rank rises. */
export const GRADES = [10, 9, 8, 7, 6, 5, 4, 3, 2, 1] as const;
export const TOP_GRADE = 1;
export const STEPS_IN_SCALE = 11;

export const gradeSchema = wholeNumber(TOP_GRADE, 10);
/** A rule set may let increments run past the scale's last step. */
export const stepSchema = wholeNumber(1, 50);

export const TRACKS = ["increment", "promotion"] as const;
export type Track = (typeof TRACKS)[number];

export interface Position {
  grade: number;
  step: number;
}

/** Nominal monthly salaries in dinars; docs/calculation.md gives the evidence. */
export const IRAQI_SALARIES = {
  10: { firstStep: 170_000, increment: 3_000 },
  9: { firstStep: 210_000, increment: 3_000 },
  8: { firstStep: 260_000, increment: 3_000 },
  7: { firstStep: 296_000, increment: 6_000 },
  6: { firstStep: 362_000, increment: 6_000 },
  5: { firstStep: 429_000, increment: 6_000 },
  4: { firstStep: 509_000, increment: 8_000 },
  3: { firstStep: 600_000, increment: 10_000 },
  2: { firstStep: 723_000, increment: 17_000 },
  1: { firstStep: 910_000, increment: 20_000 },
};

/** Where each certificate enters the scale. */
export const ENTRY_POINTS = [
  { certificate: "none", grade: 10, step: 1 },
  { certificate: "primary", grade: 10, step: 4 },
  { certificate: "intermediate", grade: 9, step: 1 },
  { certificate: "secondary", grade: 8, step: 1 },
  { certificate: "diploma", grade: 8, step: 5 },
  { certificate: "bachelor", grade: 7, step: 1 },
  { certificate: "higherDiploma", grade: 6, step: 1 },
  { certificate: "master", grade: 6, step: 3 },
  { certificate: "doctorate", grade: 5, step: 3 },
] as const;
