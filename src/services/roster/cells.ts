import {
  type DateOrder,
  type Day,
  fault,
  type FaultCode,
} from "../../types/fields";
import type { LetterKind } from "../../types/letter";
import type { Cell } from "../../types/roster";
import {
  foldText,
  parseWholeNumber,
  tidyText,
  westernDigits,
} from "../../utils/arabic";
import { dayFromParts, shift, utcDay } from "../../utils/days";
import { parseDay, validDay } from "../../utils/parseDay";
import { BLANK_WORDS, LETTER_WORDS, looseKey, ORDINALS } from "./vocabulary";

/** A cell that cannot be read. It becomes a problem and is never guessed at. */
export class BadCell {
  readonly fault: string;
  constructor(code: FaultCode, ...limits: number[]) {
    this.fault = fault(code, ...limits);
  }
}

/** Null is an empty cell. */
export type Reading<T> = T | null | BadCell;

/** "mixed": the file has dates of both orders, so only those that read one way are taken. */
export type FileDateOrder = DateOrder | "mixed";

const EXCEL_EPOCH = dayFromParts(1899, 12, 30);
/** Five digits, 1927 to 2099: a smaller number is more likely a year than a serial. */
const SERIAL = /^(?:[1-6]\d|7[0-2])\d{3}(?:[.,]\d+)?$/;

/** One date in this many may be a slip of the hand, and proves nothing about the rest. */
const SLIP_RATE = 20;

export const cellText = (cell: Cell) => {
  if (cell == null) return "";
  return cell instanceof Date ? utcDay(cell) : tidyText(String(cell));
};

/** A spreadsheet's error, such as #N/A, is not a blank. */
const isBlankWord = (text: string) =>
  !/[#?؟]/.test(text) && BLANK_WORDS.has(looseKey(text));

const blankOr = (text: string, bad: BadCell) =>
  isBlankWord(text) ? null : bad;

export const readLabel = (cell: Cell): Reading<string> => {
  const text = cellText(cell);
  // Saving Arabic in a Western code page turns every letter into a question mark.
  if (/^#(?:[A-Z/0]+[!?]|N\/A)$|\?\?|\ufffd\ufffd/.test(text))
    return new BadCell("garbled");
  return /^[-–—]*$/.test(text) ? null : text;
};

export const readEmployeeNumber = (cell: Cell): Reading<string> => {
  const label = readLabel(cell);
  if (typeof label !== "string") return label;
  // ="0404" and '0404 are how people make a spreadsheet keep the zeros.
  const text = westernDigits(label).replace(
    /^="(.*)"$|^'(\d+)$|^(\d+)\.0$/,
    "$1$2$3",
  );
  if (cell instanceof Date || /^\d(?:[.,]\d+)?e\+\d+$/i.test(text))
    return new BadCell("garbled");
  return !/[1-9]/.test(text) && isBlankWord(text.replace(/^0+$/, ""))
    ? null
    : text;
};

/** Spreadsheets strip leading zeros, so a number without them may still be the same one. */
export const numberKey = (number: string | null | undefined) =>
  foldText(number ?? "").replace(/^0+(?=.)/, "");

/** A grade or step: 7, 07, 7.0, ٧, الدرجة 7, السابعة. */
export const readRank = (cell: Cell): Reading<number> => {
  if (typeof cell === "number" || cell == null) return cell ?? null;
  const text = cellText(cell);
  const plain = parseWholeNumber(text);
  if (!Number.isNaN(plain)) return plain;
  const bare = foldText(text).replace(
    /^(?:'|(?:ال)?(?:درجه|مرحله)|grade|step)[ :/]*|(\d)(?:st|nd|rd|th)$/g,
    "$1",
  );
  const rank = parseWholeNumber(ORDINALS.get(looseKey(bare))?.meaning ?? bare);
  return Number.isNaN(rank) ? blankOr(text, new BadCell("notANumber")) : rank;
};

export const readMonths = (cell: Cell): Reading<number> => {
  if (cell == null) return null;
  const text = cellText(cell);
  const months = parseWholeNumber(
    foldText(text).replace(/ ?(?:months?|اشهر|شهور|شهرا?)$/, ""),
  );
  if (Number.isNaN(months)) return blankOr(text, new BadCell("notANumber"));
  return Math.abs(months) > 120 ? new BadCell("range", 0, 120) : months;
};

export const readLetterKind = (cell: Cell): Reading<LetterKind> => {
  const text = cellText(cell);
  return (
    LETTER_WORDS.get(looseKey(text))?.meaning ??
    blankOr(text, new BadCell("letterKind"))
  );
};

export const readDate = (cell: Cell, order: FileDateOrder): Reading<Day> => {
  if (cell == null) return null;
  if (cell instanceof Date) {
    const day = validDay(utcDay(cell));
    // A bare year typed into a date column shows as a day in 1905.
    return day && day > "1906" ? day : new BadCell("date");
  }
  const text = cellText(cell);
  const day = parseDay(text, order === "mixed" ? "dayFirst" : order);
  const other = order === "mixed" ? parseDay(text, "monthFirst") : null;
  if (day && other && day !== other) return new BadCell("ambiguousDate");
  if (day ?? other) return day ?? other;

  const digits = westernDigits(text);
  if (SERIAL.test(digits)) return shift(EXCEL_EPOCH, 0, parseInt(digits, 10));
  if (/^\d{4}$/.test(digits)) return new BadCell("yearOnly");
  return blankOr(
    text,
    new BadCell(
      /^\d\d?\D+(?:\d\d?\D+)?\d\d$/.test(digits) ? "shortYear" : "date",
    ),
  );
};

/** How many of a column's dates can be read only day first, only month first, and either way. */
const evidenceIn = (column: Cell[]) => {
  const evidence = { dayFirst: 0, monthFirst: 0, either: 0 };
  for (const cell of column) {
    if (typeof cell !== "string" || !cell) continue;
    const asDayFirst = parseDay(cell, "dayFirst");
    const asMonthFirst = parseDay(cell, "monthFirst");
    if (asDayFirst && !asMonthFirst) evidence.dayFirst += 1;
    if (asMonthFirst && !asDayFirst) evidence.monthFirst += 1;
    if (asDayFirst && asMonthFirst && asDayFirst !== asMonthFirst)
      evidence.either += 1;
  }
  return evidence;
};

/** Day first, unless the file says otherwise. Columns are weighed apart, since one may come from another system. */
export const proveDateOrder = (columns: Cell[][]): FileDateOrder => {
  const evidence = columns.map(evidenceIn);
  // A rare month-first date among day-first ones is a slip, and becomes a problem on its own row.
  const onlySlips = evidence.every(
    ({ dayFirst, monthFirst }) =>
      monthFirst === 0 ||
      (dayFirst > monthFirst && monthFirst <= Math.ceil(dayFirst / SLIP_RATE)),
  );
  if (onlySlips) return "dayFirst";
  const total = (reading: keyof (typeof evidence)[number]) =>
    evidence.reduce((sum, column) => sum + column[reading], 0);
  const proven =
    total("dayFirst") === 0 &&
    total("monthFirst") >= total("either") / SLIP_RATE;
  return proven ? "monthFirst" : "mixed";
};
