import { type Day, fault } from "../../types/fields";
import { Refusal } from "../../types/refusal";
import type {
  RosterChoices,
  RosterField,
  RosterFile,
  RosterProblem,
} from "../../types/roster";
import { chunked } from "../../utils/collections";
import { paceThrough, type Progress } from "../../utils/pacing";
import { refuseTooManyProfiles } from "../../utils/refusals";
import { mapCareers } from "../careers";
import type { Context } from "../context";
import { listRuleSets } from "../ruleSets";
import { type FileDateOrder, proveDateOrder } from "./cells";
import { readLetterSheets } from "./letterSheet";
import { matchRows } from "./matching";
import { unsettledFields } from "./open";
import { planIfUnchanged, type PlannedRow, rowPlanner } from "./planRow";
import {
  dateColumns,
  employeeRows,
  rosterReader,
  type RosterRow,
} from "./rows";
import { cellAt, problemAt, rowNumbers } from "./table";

const ROWS_PER_SLICE = 250;

/** What an import would do. Nothing is stored until `importRoster`. */
export interface RosterPlan {
  rows: PlannedRow[];
  problems: RosterProblem[];
  dateOrder: FileDateOrder;
}

const inSlices = async <T>(
  items: T[],
  visit: (item: T) => void,
  onProgress: Progress,
) => {
  const advance = paceThrough(items.length, onProgress);
  for (const slice of chunked(items, ROWS_PER_SLICE)) {
    slice.forEach(visit);
    await advance(slice.length);
  }
};

const readRows = async (
  { letters }: RosterFile,
  choices: RosterChoices,
  onProgress: Progress,
) => {
  const numbers = employeeRows(choices.table);
  const letterDates = letters.map((sheet) =>
    rowNumbers(sheet).map((row) => cellAt(sheet, row, "letterDate")),
  );
  const dateOrder =
    choices.dateOrder ??
    proveDateOrder([...dateColumns(choices.table, numbers), ...letterDates]);
  const problems: RosterProblem[] = [];
  const rows: RosterRow[] = [];
  const read = rosterReader(choices.table, dateOrder, problems);
  const keep = (number: number) => {
    const row = read(number);
    if (row) rows.push(row);
  };
  await inSlices(numbers, keep, onProgress);
  return { rows, problems, dateOrder };
};

export const planRoster = async (
  context: Context,
  file: RosterFile,
  choices: RosterChoices,
  today: Day,
  onProgress?: Progress,
): Promise<RosterPlan> => {
  const unsettled = unsettledFields(choices.table);
  if (unsettled.length > 0)
    throw new Refusal("unmatchedColumns", { fields: unsettled.join(" ") });
  const ruleSets = await listRuleSets(context);
  const rules = ruleSets.find(({ id }) => id === choices.ruleSetId);
  if (!rules) throw new Refusal("gone");

  const phase =
    (index: number): Progress =>
    (share) =>
      onProgress?.((index + share) / 3);
  const { rows, problems, dateOrder } = await readRows(file, choices, phase(0));
  const sheet = readLetterSheets(
    file.letters,
    choices.table,
    rows,
    dateOrder,
    today,
  );
  const { byName } = await context.index.overview(phase(1));
  const summaries = new Map(
    byName.map((summary) => [summary.profile, summary]),
  );
  const matches = matchRows(rows, [...summaries.keys()]);

  const report = (row: number, field: RosterField, message: string) =>
    problems.push(problemAt(choices.table, row, field, message));
  const planRow = rowPlanner({
    host: context.host,
    today,
    ruleSets,
    rules,
    report,
  });
  const planned: (PlannedRow | null)[] = [];
  const toLoad = new Map<string, RosterRow>();

  const place = ([index, source]: [number, RosterRow]) => {
    const match = matches[index];
    const letters = sheet.letters.get(source);
    if (typeof match === "string")
      return report(source.row, "name", fault(match));
    const stored = match && summaries.get(match);
    if (!stored) return planned.push(planRow(source, null, letters));
    const unchanged = !letters && planIfUnchanged(source, stored, today);
    return unchanged
      ? planned.push(unchanged)
      : toLoad.set(stored.profile.id, source);
  };
  await inSlices([...rows.entries()], place, phase(2));
  await mapCareers(context, [...toLoad.keys()], (career) => {
    const source = toLoad.get(career.profile.id);
    if (source)
      planned.push(planRow(source, career, sheet.letters.get(source)));
  });

  const good = planned
    .filter((row) => row !== null)
    .sort((a, b) => a.row - b.row);
  refuseTooManyProfiles(
    byName.length + good.filter(({ change }) => change?.before === null).length,
  );
  return {
    rows: good,
    problems: [...problems.sort((a, b) => a.row - b.row), ...sheet.problems],
    dateOrder,
  };
};
