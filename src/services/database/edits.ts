import {
  type Career,
  type Entities,
  type List,
  RECORD_LISTS,
  SCHEMAS,
} from "../../types/career";
import { Refusal } from "../../types/refusal";
import { groupBy, sameData } from "../../utils/collections";
import { paceThrough, type Progress } from "../../utils/pacing";
import { refuseTooManyProfiles } from "../../utils/refusals";
import { countRows, deleteRows, selectRows, upsertRows } from "./rows";
import type { Sql } from "./tables";

type Row = Entities[List];

/** One row before and after a change. Null on either side is an insert or a delete. */
export interface Edit {
  list: List;
  id: string;
  profileId: string;
  before: Row | null;
  after: Row | null;
}

/** The rows that differ between two states of a career. */
export const diffCareer = (
  before: Career | null,
  after: Career,
  now: string,
): Edit[] => {
  const { profile } = after;
  const edits: Edit[] = [];
  const note = (
    list: List,
    id: string,
    old: Row | undefined,
    row: Row | null,
  ) =>
    edits.push({
      list,
      id,
      profileId: profile.id,
      before: old ?? null,
      after: row,
    });

  if (!sameData(before?.profile, profile))
    note("profiles", profile.id, before?.profile, {
      ...profile,
      updatedAt: now,
    });
  for (const list of RECORD_LISTS) {
    if (before ? before[list] === after[list] : after[list].length === 0)
      continue;
    const old = new Map<string, Row>(
      before?.[list].map((row) => [row.id, row]),
    );
    for (const row of after[list]) {
      if (!sameData(old.get(row.id), row))
        note(list, row.id, old.get(row.id), row);
      old.delete(row.id);
    }
    for (const row of old.values()) note(list, row.id, row, null);
  }
  return edits;
};

/** The check that a restore makes: nothing is stored that could not come back from a backup. */
export const checked = (edits: Edit[]) =>
  edits.map((edit) => ({
    ...edit,
    after: edit.after && SCHEMAS[edit.list].parse(edit.after),
  }));

/** The rows must have passed their schemas, in `checked` or in a roster's plan. */
export const applyEdits = async (
  sql: Sql,
  edits: Edit[],
  onProgress?: Progress,
) => {
  const byList = groupBy(edits, ({ list }) => list);
  const advance = paceThrough(edits.length, onProgress);
  for (const list of ["profiles", ...RECORD_LISTS] as const) {
    const own = byList.get(list) ?? [];
    await deleteRows(
      sql,
      list,
      own.filter(({ after }) => !after).map(({ id }) => id),
    );
    const rows = own.map(({ after }) => after).filter((row) => row !== null);
    await upsertRows<List>(sql, list, rows, advance);
  }
  const addsProfiles = byList.get("profiles")?.some(({ before }) => !before);
  if (addsProfiles) refuseTooManyProfiles(await countRows(sql, "profiles"));
};

/** Puts edits back, unless one of their rows has changed again. */
export const revertEdits = async (sql: Sql, edits: Edit[]) => {
  for (const [list, own] of groupBy(edits, (edit) => edit.list)) {
    const rows = await selectRows(
      sql,
      list,
      own.map(({ id }) => id),
    );
    const current = new Map(rows.map((row) => [row.id, row]));
    if (own.some(({ id, after }) => !sameData(current.get(id) ?? null, after)))
      throw new Refusal("undoStale");
  }
  await applyEdits(
    sql,
    edits.map((edit) => ({ ...edit, before: edit.after, after: edit.before })),
  );
};
