import { type Day, fault } from "../../types/fields";
import {
  type Cell,
  REQUIRED_FIELDS,
  ROSTER_FIELDS,
  type RosterField,
  type RosterProblem,
  type SheetField,
  type SheetTable,
} from "../../types/roster";
import { foldText } from "../../utils/arabic";
import { refuseTooManyProfiles } from "../../utils/refusals";
import {
  BadCell,
  cellText,
  type FileDateOrder,
  numberKey,
  readDate,
  readEmployeeNumber,
  type Reading,
  readLabel,
  readLetterKind,
  readMonths,
  readRank,
} from "./cells";
import { cellAt, problemAt, rowNumbers } from "./table";
import { headingOf } from "./headings";
import { CAPTION, TOTALS } from "./vocabulary";

const READERS = {
  name: readLabel,
  employeeNumber: readEmployeeNumber,
  jobTitle: readLabel,
  employer: readLabel,
  currentGrade: readRank,
  currentStep: readRank,
  appointmentDate: readDate,
  lastIncrementDate: readDate,
  lastPromotionDate: readDate,
  birthDate: readDate,
  startGrade: readRank,
  startStep: readRank,
  nextIncrementDate: readDate,
  nextPromotionDate: readDate,
  seniorityMonths: readMonths,
  letterKind: readLetterKind,
  letterDate: readDate,
  letterMonths: readMonths,
  letterRef: readLabel,
} satisfies Record<
  SheetField,
  (cell: Cell, order: FileDateOrder) => Reading<unknown>
>;

/** The cells of one row that hold a value. */
type Values<F extends SheetField> = {
  [K in F]?: Exclude<ReturnType<(typeof READERS)[K]>, BadCell | null>;
};

export interface RosterRow {
  row: number;
  values: Values<RosterField> & {
    name: string;
    currentGrade: number;
    currentStep: number;
    appointmentDate: Day;
  };
}

/** Reads one row's cells, adding a problem for each that is bad or missing. Null if there was one. */
export const readValues = <F extends SheetField>(
  table: SheetTable<F>,
  row: number,
  order: FileDateOrder,
  required: readonly NoInfer<F>[],
  problems: RosterProblem[],
) => {
  const values: Partial<Record<F, unknown>> = {};
  const problemsBefore = problems.length;
  for (const field in table.columns) {
    const cell = cellAt(table, row, field);
    const reading =
      cell == null || cell === "" ? null : READERS[field](cell, order);
    if (reading instanceof BadCell)
      problems.push(problemAt(table, row, field, reading.fault));
    else if (reading !== null) values[field] = reading;
    else if (required.includes(field))
      problems.push(problemAt(table, row, field, fault("required")));
  }
  return problems.length === problemsBefore ? (values as Values<F>) : null;
};

type PeopleTable<F extends SheetField> = SheetTable<
  F | "name" | "employeeNumber"
>;

/** For a row without its date: false if it is a repeated header, a title, a signature line or a totals row. */
const isFaultyEntry = <F extends SheetField>(
  table: PeopleTable<F>,
  row: number,
) => {
  const filled = (table.rows[row - 1] ?? [])
    .map((cell) => foldText(cellText(cell)))
    .filter((text) => /[^\s=_*.–—-]/.test(text));
  const name = foldText(cellText(cellAt(table, row, "name")));
  const lead = name || (filled.find((text) => /\D/.test(text)) ?? "");
  const figures = filled.filter((text) => /\d/.test(text)).length;
  if (
    TOTALS.test(lead) ||
    headingOf(name) ||
    name ===
      foldText(cellText(cellAt(table, table.headerIndex + 1, "name")) || "?")
  )
    return false;
  if (figures >= 2) return true;
  if (CAPTION.test(lead)) return false;
  if (filled.length >= 3) return true;
  // A name or a number is an employee whose details are missing, unless it reads as a title.
  return name
    ? filled.length > 1 || !/[\d:#]/.test(name)
    : /^\d+$/.test(cellText(cellAt(table, row, "employeeNumber")));
};

const holdsDate = (cell: Cell) =>
  cell instanceof Date ||
  typeof readDate(cell, "dayFirst") === "string" ||
  typeof readDate(cell, "monthFirst") === "string";

/** The numbers of the rows that are entries, good or bad. */
export const entryRows = <F extends SheetField>(
  table: PeopleTable<F>,
  dateField: NoInfer<F>,
  /** Called with the count so far, so that it can refuse before the rest is read. */
  checkCount?: (count: number) => void,
) => {
  const rows: number[] = [];
  for (const row of rowNumbers(table))
    if (holdsDate(cellAt(table, row, dateField)) || isFaultyEntry(table, row)) {
      rows.push(row);
      checkCount?.(rows.length);
    }
  return rows;
};

export const employeeRows = (table: SheetTable<RosterField>) =>
  entryRows<RosterField>(table, "appointmentDate", refuseTooManyProfiles);

export const dateColumns = (table: SheetTable<RosterField>, rows: number[]) =>
  ROSTER_FIELDS.filter(
    (field) => READERS[field] === readDate && table.columns[field] !== null,
  ).map((field) => rows.map((row) => cellAt(table, row, field)));

/** Makes a reader of employee rows that remembers the numbers it has seen. */
export const rosterReader = (
  table: SheetTable<RosterField>,
  order: FileDateOrder,
  problems: RosterProblem[],
) => {
  const numbers = new Set<string>();
  return (row: number): RosterRow | null => {
    const values = readValues(table, row, order, REQUIRED_FIELDS, problems);
    const number = values
      ? values.employeeNumber
      : readEmployeeNumber(cellAt(table, row, "employeeNumber"));
    if (typeof number === "string") {
      const key = numberKey(number);
      if (numbers.has(key)) {
        problems.push(
          problemAt(table, row, "employeeNumber", fault("repeatedNumber")),
        );
        return null;
      }
      numbers.add(key);
    }
    return values && { row, values: values as RosterRow["values"] };
  };
};
