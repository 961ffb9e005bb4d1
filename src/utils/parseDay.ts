import { type DateOrder, type Day, daySchema } from "../types/fields";
import { foldText } from "./arabic";
import { dayFromParts } from "./days";
import { monthNumber } from "./monthNames";

// A UTC time other than midnight may fall on another local day, so it is not taken off.
const TIME =
  /(?:t|,? )(?:00:00(?::00(?:\.0+)?)? ?(?:z|utc)|\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:am|pm|ص|م|[+-]\d\d:?\d\d)?)$/;
const ORNAMENTS = /^'|(\d)(?:st|nd|rd|th)\b|(\d) ?م\.?$/g;
const PARTS = /\d+|[a-zء-ي]+(?: [ء-ي]+)?|[^\s/\\.,،٫_‐-―−-]/g;
const PLAIN = /^(\d+)[/.-](\d+)[/.-](\d+)$/;
// No month is 19, 20 or 21, so eight digits can be read only one way.
const COMPACT_DAY_FIRST = /^(\d\d)(\d\d)((?:19|2[01])\d\d)$/;
const COMPACT_YEAR_FIRST = /^(\d{4})(\d\d)(\d\d)$/;

const split = (text: string): string[] => {
  const plain = PLAIN.exec(text);
  if (plain) return plain.slice(1);
  const bare = foldText(text).replace(TIME, "").replace(ORNAMENTS, "$1$2");
  const compact = COMPACT_DAY_FIRST.exec(bare) ?? COMPACT_YEAR_FIRST.exec(bare);
  return compact?.slice(1) ?? bare.match(PARTS) ?? [];
};

export const validDay = (text: unknown): Day | null =>
  daySchema.safeParse(text).data ?? null;

const assemble = (year: string, month: string, day: string) =>
  validDay(
    dayFromParts(
      Number(year),
      monthNumber(month) ?? Number(month),
      Number(day),
    ),
  );

/**
 * Reads a date as people type it: year first or last, any usual separator,
 * either digit style, or a month's name. A two-digit year is never guessed.
 */
export const parseDay = (
  text: string,
  order: DateOrder = "dayFirst",
): Day | null => {
  const [first, second, third, extra] = split(text);
  if (!first || !second || !third || extra) return null;
  if (monthNumber(first)) return assemble(third, first, second);
  if (first.length === 4) return assemble(first, second, third);
  return order === "monthFirst" && !monthNumber(second)
    ? assemble(third, first, second)
    : assemble(third, second, first);
};
