import type { DateOrder } from "./fields";

/** The columns that are stored on a profile as they are. */
export const PROFILE_FIELDS = [
  "name",
  "employeeNumber",
  "jobTitle",
  "employer",
  "currentGrade",
  "currentStep",
  "appointmentDate",
  "lastIncrementDate",
  "lastPromotionDate",
  "birthDate",
  "startGrade",
  "startStep",
] as const;

export const ROSTER_FIELDS = [
  ...PROFILE_FIELDS,
  "nextIncrementDate",
  "nextPromotionDate",
  "seniorityMonths",
] as const;
export const LETTER_FIELDS = [
  "employeeNumber",
  "name",
  "letterKind",
  "letterDate",
  "letterMonths",
  "letterRef",
] as const;

export type RosterField = (typeof ROSTER_FIELDS)[number];
export type LetterField = (typeof LETTER_FIELDS)[number];
export type SheetField = RosterField | LetterField;

export const REQUIRED_FIELDS: readonly RosterField[] = [
  "name",
  "currentGrade",
  "currentStep",
  "appointmentDate",
];

export type Cell = string | number | boolean | Date | null | undefined;

export interface Sheet {
  name: string;
  /** Row n of the spreadsheet is at index n - 1. */
  rows: Cell[][];
}

/** A field's column. Null is "not in the file"; a list is several that fit equally, for the clerk to settle. */
export type Columns<F extends SheetField> = Record<F, number | number[] | null>;

/** A sheet with its header row found. */
export interface SheetTable<F extends SheetField> extends Sheet {
  headerIndex: number;
  columns: Columns<F>;
}

export interface RosterFile {
  name: string;
  /** The sheets that could be the roster, likeliest first. */
  tables: [SheetTable<RosterField>, ...SheetTable<RosterField>[]];
  letters: SheetTable<LetterField>[];
}

/** What the clerk can change in the preview. */
export interface RosterChoices {
  table: SheetTable<RosterField>;
  /** Null lets the file's own dates decide. */
  dateOrder: DateOrder | null;
  ruleSetId: string;
}

export interface RosterProblem {
  /** Set for a problem in the letters sheet. */
  sheet?: string;
  /** As the spreadsheet numbers it. */
  row: number;
  /** The column's heading. */
  column: string;
  value: string;
  /** A code and its limits, as `fault` makes them. */
  fault: string;
}
