import type { z } from "zod";
import {
  type Entities,
  type List,
  type Lists,
  LISTS,
  SCHEMAS,
} from "../../types/career";
import { Refusal, type RefusalReason } from "../../types/refusal";
import { STANDARD_RULES } from "../../types/ruleSet";
import { isObject } from "../../utils/collections";
import { type Progress, startPacing } from "../../utils/pacing";
import { refuseTooManyProfiles } from "../../utils/refusals";

const ROWS_PER_SLICE = 1_000;

/** A refusal that names a record by its list, its place in it, and its name or id. */
const damaged = (
  reason: RefusalReason,
  list: List | "settings",
  index: number,
  row: unknown,
  more = {},
) => {
  const label = isObject(row) ? row.name || row.id : null;
  return new Refusal(reason, {
    list,
    position: index + 1,
    label: typeof label === "string" ? label.slice(0, 80) : "—",
    ...more,
  });
};

export const checkRow = <T>(
  schema: z.ZodType<T>,
  list: List | "settings",
  index: number,
  row: unknown,
) => {
  const result = schema.safeParse(row);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw damaged("badRecord", list, index, row, {
    field: issue?.path.join("."),
    fault: issue?.message,
  });
};

const listsOf = (file: Record<string, unknown>) =>
  LISTS.map((list) => {
    const rows = file[list] ?? (list === "letters" ? [] : null);
    if (!Array.isArray(rows)) throw new Refusal("missingList", { list });
    if (list === "profiles") refuseTooManyProfiles(rows.length);
    // A file may leave out the built-in set, but the app is never without it.
    const lacksBuiltIn =
      list === "ruleSets" &&
      !rows.some(
        (row) => isObject(row) && (row.builtIn || row.id === STANDARD_RULES.id),
      );
    return [
      list,
      (lacksBuiltIn ? [...rows, { ...STANDARD_RULES }] : rows) as unknown[],
    ] as const;
  });

/** Checks every record and every link, stopping at the first bad one. Rows are completed in place to save memory. */
export const checkLists = async (
  file: Record<string, unknown>,
  onProgress?: Progress,
) => {
  const lists = listsOf(file);
  const total = lists.reduce((sum, [, rows]) => sum + rows.length, 0);
  const ruleSetIds = new Set<string>();
  const ratedYears = new Map<string, number[]>();

  const brokenLink = (row: Entities[List]): RefusalReason | null => {
    if ("profileId" in row) {
      const years = ratedYears.get(row.profileId);
      if (!years) return "orphan";
      if ("year" in row) {
        if (years.includes(row.year)) return "repeatedYear";
        years.push(row.year);
      }
    } else if ("ruleSetId" in row) {
      if (!ruleSetIds.has(row.ruleSetId)) return "orphan";
      ratedYears.set(row.id, []);
    } else ruleSetIds.add(row.id);
    return null;
  };

  const pace = startPacing();
  let checked = 0;
  for (const [list, rows] of lists) {
    const ids = new Set<string>();
    for (let index = 0; index < rows.length; index++) {
      const row = checkRow<Entities[List]>(
        SCHEMAS[list],
        list,
        index,
        rows[index],
      );
      const reason = ids.has(row.id) ? "repeatedId" : brokenLink(row);
      if (reason) throw damaged(reason, list, index, row);
      ids.add(row.id);
      Object.assign(rows[index] as object, row);
      if (++checked % ROWS_PER_SLICE === 0) {
        onProgress?.(checked / total);
        await pace();
      }
    }
  }
  return Object.fromEntries(lists) as Lists;
};
