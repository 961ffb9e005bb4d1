import { type Day, fault } from "../../types/fields";
import { MAX_PROFILES } from "../../types/profile";
import { Refusal } from "../../types/refusal";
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
import {
  BadCell,
  cellText,
  type FileDateOrder,
  readDate,
  readEmployeeNumber,
  type Reading,
  readLabel,
  readLetterKind,
  readMonths,
  readRank,
} from "./cells";
import { cellAt, headingOf, problemAt, rowNumbers } from "./table";
import { CAPTION } from "./vocabulary";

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

/** False for an empty row, a repeated header, a title or a totals row. */
export const holdsEntry = <F extends SheetField>(
  table: SheetTable<F | "name" | "employeeNumber">,
  row: number,
) => {
  const filled = (table.rows[row - 1] ?? [])
    .map(cellText)
    .filter((text) => /[^\s=_*.–—-]/.test(text));
  const header = table.rows[table.headerIndex]?.map(cellText) ?? [];
  if (
    filled.every((text) => header.includes(text)) ||
    filled.filter(headingOf).length >= 3
  )
    return false;

  const name = cellText(cellAt(table, row, "name"));
  if (
    CAPTION.test(
      foldText(name || (filled.find((text) => /\D/.test(text)) ?? "")),
    )
  )
    return false;
  if (filled.length > 1) return true;
  // A lone name or number is an employee whose details are missing; any other lone cell is a title.
  return name
    ? !/[\d:#]/.test(foldText(name))
    : /^\d+$/.test(cellText(cellAt(table, row, "employeeNumber")));
};

/** The numbers of the rows that describe an employee. Refuses a roster past the limit. */
export const employeeRows = (table: SheetTable<RosterField>) => {
  const rows: number[] = [];
  for (const row of rowNumbers(table)) {
    const appointment = cellAt(table, row, "appointmentDate");
    const dated =
      appointment instanceof Date ||
      (typeof appointment === "string" &&
        /[\d٠-٩][/.-][\d٠-٩]+[/.-]/.test(appointment));
    if ((dated || holdsEntry(table, row)) && rows.push(row) > MAX_PROFILES)
      throw new Refusal("tooManyProfiles", { limit: MAX_PROFILES });
  }
  return rows;
};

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
      if (numbers.has(number.toLowerCase())) {
        problems.push(
          problemAt(table, row, "employeeNumber", fault("repeatedNumber")),
        );
        return null;
      }
      numbers.add(number.toLowerCase());
    }
    return values && { row, values: values as RosterRow["values"] };
  };
};
