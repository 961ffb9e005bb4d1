import type { Cell } from "../../types/roster";
import { foldText } from "../../utils/arabic";
import { cellText } from "./cells";
import { HEADINGS, HINT, looseKey } from "./vocabulary";

/** Joins the two rows of a header in one heading. */
const UNDER = " › ";

const lookUp = (text: string) => HEADINGS.get(looseKey(text));

/** A hint in brackets, such as (dd/mm/yyyy), is dropped. A qualifier, such as (السابقة), is not. */
const withoutHint = (text: string) =>
  text.replace(/[([](.*)[)\]]/s, (all, inside: string) =>
    HINT.test(foldText(inside)) ? "" : all,
  );

export const headingOf = (cell: Cell) => {
  if (typeof cell !== "string") return undefined;
  const text = withoutHint(cell);
  const [group = "", own] = text.split(UNDER);
  return (
    lookUp(text) ??
    (own ? (lookUp(`${own} ${group}`) ?? lookUp(own)) : undefined)
  );
};

const isAllWords = (row: string[]) =>
  row.filter(Boolean).length >= 2 && !/\d/.test(foldText(row.join()));

/**
 * One header from two rows, or null if they are not one. A merged cell holds its
 * text in its first column alone, so a group runs on while there is a heading below it.
 */
export const joinHeaderRows = (
  upperCells: Cell[] = [],
  lowerCells: Cell[] = [],
) => {
  const upper = upperCells.map(cellText);
  const lower = lowerCells.map(cellText);
  const underName =
    lower[upper.findIndex((text) => headingOf(text)?.meaning === "name")];
  if (
    !isAllWords(upper) ||
    !isAllWords(lower) ||
    (underName && !headingOf(underName))
  )
    return null;

  let group = "";
  return Array.from(
    { length: Math.max(upper.length, lower.length) },
    (_, column) => {
      const own = lower[column];
      group = upper[column] || (own && lower[column - 1] ? group : "");
      return [...new Set([group, own])].filter(Boolean).join(UNDER);
    },
  );
};
