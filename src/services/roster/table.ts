import type {
  Cell,
  Columns,
  RosterProblem,
  Sheet,
  SheetField,
  SheetTable,
} from "../../types/roster";
import { cellText } from "./cells";
import { headingOf, joinHeaderRows } from "./headings";

/** How far down a sheet its header row is looked for. */
export const HEADER_DEPTH = 60;

const matchColumns = <F extends SheetField>(
  { rows }: Sheet,
  headerIndex: number,
  fields: readonly F[],
) => {
  const headings = (rows[headerIndex] ?? []).flatMap((cell, column) => {
    const heading = headingOf(cell);
    return heading ? { ...heading, column } : [];
  });
  const columnOf = (field: F) => {
    const own = headings.filter(({ meaning }) => meaning === field);
    const best = Math.min(...own.map(({ rank }) => rank));
    const [first, ...rest] = own
      .filter(({ rank }) => rank === best)
      .map(({ column }) => column);
    if (first === undefined) return null;
    const differs = (other: number) =>
      rows.some(
        (row, index) =>
          index > headerIndex && cellText(row[other]) !== cellText(row[first]),
      );
    return rest.some(differs) ? [first, ...rest] : first;
  };
  return Object.fromEntries(
    fields.map((field) => [field, columnOf(field)]),
  ) as Columns<F>;
};

const matchedCount = <F extends SheetField>({ columns }: SheetTable<F>) =>
  Object.values(columns).filter((column) => column !== null).length;

export const headerWidth = <F extends SheetField>({
  rows,
  headerIndex,
}: SheetTable<F>) => rows[headerIndex]?.filter(cellText).length ?? 0;

/** Best first: the most known headings, then the most cells, for the clerk to match by hand. */
export const byLikelihood = <F extends SheetField>(
  a: SheetTable<F>,
  b: SheetTable<F>,
) => matchedCount(b) - matchedCount(a) || headerWidth(b) - headerWidth(a);

/** Finds a sheet's header row by its content. */
export const findTable = <F extends SheetField>(
  sheet: Sheet,
  fields: readonly F[],
): SheetTable<F> => {
  const tableAt = (headerIndex: number, own = sheet) => ({
    ...own,
    headerIndex,
    columns: matchColumns(own, headerIndex, fields),
  });
  let best = tableAt(0);
  for (
    let index = 1;
    index < Math.min(sheet.rows.length, HEADER_DEPTH);
    index++
  ) {
    const table = tableAt(index);
    if (byLikelihood(table, best) < 0) best = table;
  }
  for (const index of [best.headerIndex + 1, best.headerIndex]) {
    const header = joinHeaderRows(sheet.rows[index - 1], sheet.rows[index]);
    if (header)
      return tableAt(index, {
        ...sheet,
        rows: sheet.rows.map((row, at) => (at === index ? header : row)),
      });
  }
  return best;
};

export const cellAt = <F extends SheetField>(
  { columns, rows }: SheetTable<F>,
  row: number,
  field: F,
): Cell => {
  const column = columns[field];
  return typeof column === "number" ? rows[row - 1]?.[column] : null;
};

/** The numbers of the filled rows below the header, as the spreadsheet shows them. */
export const rowNumbers = <F extends SheetField>({
  rows,
  headerIndex,
}: SheetTable<F>) =>
  rows.flatMap((row, index) =>
    index > headerIndex && row.some(Boolean) ? index + 1 : [],
  );

export const columnLetter = (column: number): string =>
  (column >= 26 ? columnLetter(Math.floor(column / 26) - 1) : "") +
  String.fromCharCode(65 + (column % 26));

export const problemAt = <F extends SheetField>(
  table: SheetTable<F>,
  row: number,
  field: F,
  fault: string,
): RosterProblem => {
  const column = table.columns[field];
  const heading = cellText(cellAt(table, table.headerIndex + 1, field));
  return {
    row,
    column:
      heading || (typeof column === "number" ? columnLetter(column) : "—"),
    value: cellText(cellAt(table, row, field)).slice(0, 100),
    fault,
  };
};
