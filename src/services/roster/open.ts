import type { ReadableFile } from "../../types/platform";
import { MAX_PROFILES } from "../../types/profile";
import { Refusal } from "../../types/refusal";
import {
  LETTER_FIELDS,
  REQUIRED_FIELDS,
  ROSTER_FIELDS,
  type RosterField,
  type RosterFile,
  type Sheet,
  type SheetTable,
} from "../../types/roster";
import { nextTurn, type Progress } from "../../utils/pacing";
import { refusingAs } from "../../utils/refusals";
import { readBytes, readText, refuseLargerThan } from "../files";
import { readCsv } from "./csv";
import { employeeRows } from "./rows";
import { byLikelihood, findTable, headerWidth } from "./table";
import { readWorkbook, unzipWorkbook } from "./workbook";

const MAX_ROSTER_MEGABYTES = 20;
/** The limit, with room for titles and repeated headers. */
const ROWS_IN_FIRST_READ = MAX_PROFILES * 1.2;
const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];

/** The fields whose column the clerk has to choose before any row can be read. */
export const unsettledFields = ({ columns }: SheetTable<RosterField>) =>
  ROSTER_FIELDS.filter(
    (field) =>
      Array.isArray(columns[field]) ||
      (columns[field] === null && REQUIRED_FIELDS.includes(field)),
  );

const hasRows = ({ rows, headerIndex }: SheetTable<RosterField>) =>
  Number(rows.length > headerIndex + 1);
const isReady = (table: SheetTable<RosterField>) =>
  Number(unsettledFields(table).length === 0) * hasRows(table);

const findTables = (name: string, sheets: Sheet[]): RosterFile => {
  const [best, ...others] = sheets
    .map((sheet) => findTable(sheet, ROSTER_FIELDS))
    .filter((table) => headerWidth(table) >= 3)
    .sort((a, b) => isReady(b) - isReady(a) || byLikelihood(a, b));
  if (!best) throw new Refusal("notARoster");
  // Past the limit this refuses, before any cell is read.
  if (best.rows.length > MAX_PROFILES) employeeRows(best);
  const letters = others
    .map((sheet) => findTable(sheet, LETTER_FIELDS))
    .filter(
      ({ columns }) =>
        columns.letterKind !== null && columns.letterDate !== null,
    );
  return {
    name,
    tables: [
      best,
      ...others.filter(
        (table) => !letters.some((sheet) => sheet.name === table.name),
      ),
    ],
    letters,
  };
};

const openWorkbook = async (file: ReadableFile, onProgress?: Progress) => {
  const parts = unzipWorkbook(await readBytes(file));
  onProgress?.(0.3);
  await nextTurn();
  // A first read of bounded length refuses an oversized roster quickly. Only a long letters sheet needs a second.
  const sheets = await readWorkbook(parts, ROWS_IN_FIRST_READ);
  const roster = findTables(file.name, sheets);
  return sheets.some(({ cut }) => cut)
    ? findTables(file.name, await readWorkbook(parts, Infinity))
    : roster;
};

/** Reads an .xlsx or a UTF-8 .csv, judged by its content, and finds its tables. */
export const openRoster = async (
  file: ReadableFile,
  onProgress?: Progress,
): Promise<RosterFile> => {
  refuseLargerThan(file, MAX_ROSTER_MEGABYTES);
  const head = await readBytes(file, 0, 4);
  const startsWith = (signature: number[]) =>
    signature.every((byte, index) => head[index] === byte);
  if (startsWith(OLD_OFFICE)) throw new Refusal("oldExcel");
  if (startsWith(ZIP))
    return refusingAs("notARoster", () => openWorkbook(file, onProgress));

  const text = await refusingAs("notUtf8", () => readText(file, onProgress));
  // Some office systems export a web page under the name .xls.
  if (/^\s*</.test(text)) throw new Refusal("oldExcel");
  return findTables(file.name, [readCsv(file.name, text)]);
};
