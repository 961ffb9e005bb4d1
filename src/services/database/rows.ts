import type { Entities, List } from "../../types/career";
import type { Profile } from "../../types/profile";
import { foldName } from "../../utils/arabic";
import { chunked } from "../../utils/collections";
import type { Sql } from "./tables";

export const ROWS_PER_CALL = 2_000;

/** For `WHERE column ${AMONG_IDS}`, with a JSON array as the first parameter. */
export const AMONG_IDS = "IN (SELECT j.value FROM json_each(?1) j)";

/** SQLite would store half an emoji as bytes that are not UTF-8, and no backup of it could be read. */
export const toJsonParam = (value: unknown) =>
  JSON.stringify(value).replace(/\\(?:\\|ud[89a-f]..)/g, (escape) =>
    escape.length > 2 ? "\ufffd" : escape,
  );

/** It starts with the name, so it sorts the list as well. */
const withSearchKey = (profile: Profile) => ({
  ...profile,
  searchKey: foldName(
    `${profile.name} ! ${profile.employeeNumber ?? ""} ! ${profile.employer ?? ""}`,
  ),
});

export const selectRows = <L extends List>(
  sql: Sql,
  list: L,
  ids: readonly string[],
) =>
  sql.json<Entities[L][]>(
    `SELECT json_group_array(${sql.table(list).asJson}) FROM ${list} WHERE id ${AMONG_IDS}`,
    toJsonParam(ids),
  );

export const selectAllRows = <L extends List>(sql: Sql, list: L) =>
  sql.json<Entities[L][]>(
    `SELECT json_group_array(${sql.table(list).asJson}) FROM ${list}`,
  );

export const countRows = (sql: Sql, list: List) =>
  sql.json<number>(`SELECT json_quote(count(*)) FROM ${list}`);

/** An upsert, because `INSERT OR REPLACE` on a parent would delete its children. */
export const upsertRows = async <L extends List>(
  sql: Sql,
  list: L,
  rows: readonly Entities[L][],
  afterChunk?: (count: number) => Promise<void>,
) => {
  const { columns } = sql.table(list);
  const updates = columns
    .filter((name) => name !== "id")
    .map((name) => `${name} = excluded.${name}`);
  // Materialised, or json_each would render each row again for every column.
  const statement = `
    WITH j AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
    INSERT INTO ${list} (${columns.join(", ")})
    SELECT ${columns.map((_, index) => `j.value ->> '$[${index}]'`).join(", ")} FROM j WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join(", ")}`;
  for (const chunk of chunked(rows, ROWS_PER_CALL)) {
    const records: Record<string, unknown>[] =
      list === "profiles" ? (chunk as Profile[]).map(withSearchKey) : chunk;
    // As arrays, which halves the text that SQLite has to parse.
    await sql.run(
      statement,
      toJsonParam(records.map((record) => columns.map((name) => record[name]))),
    );
    await afterChunk?.(chunk.length);
  }
};

export const deleteRows = async (
  sql: Sql,
  list: List,
  ids: readonly string[],
) => {
  if (ids.length > 0)
    await sql.run(
      `DELETE FROM ${list} WHERE id ${AMONG_IDS}`,
      toJsonParam(ids),
    );
};
