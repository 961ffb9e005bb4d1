import Papa from "papaparse";
import { Refusal } from "../../types/refusal";
import { ROSTER_FIELDS, type Sheet } from "../../types/roster";
import { byLikelihood, findTable, HEADER_DEPTH } from "./table";

const SEPARATORS = [",", ";", "\t", "|", "،", "؛"];

/** A title above the header misleads Papa's own guess, so the separator is the one that reveals the header. */
const findSeparator = (text: string) =>
  SEPARATORS.map((delimiter) => {
    const rows = Papa.parse<string[]>(text.slice(0, 64_000), {
      delimiter,
      preview: HEADER_DEPTH,
    }).data;
    return findTable({ name: delimiter, rows }, ROSTER_FIELDS);
  }).sort(byLikelihood)[0]?.name;

export const readCsv = (name: string, content: string): Sheet => {
  // Excel hides a first line of "sep=;", so it is not one of the numbered rows.
  const text = content.replace(/\r+\n?/g, "\n").replace(/^"?sep=."?\n/i, "");
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findSeparator(text),
    newline: "\n",
  });
  // An unclosed quote swallows the rows after it.
  const [error] = errors;
  if (error) throw new Refusal("brokenQuotes", { row: (error.row ?? 0) + 1 });
  return { name, rows: data };
};
