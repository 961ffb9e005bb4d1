import { foldText } from "../../utils/arabic";
import type { Sql } from "./tables";

/** More words than any name has; each one is a condition in the query. */
const MAX_WORDS = 20;

/** Ids in name order of the profiles whose name, number or employer holds every word. */
export const selectMatchingIds = (sql: Sql, query: string, limit = -1) => {
  const words = foldText(query).split(" ", MAX_WORDS);
  return sql.json<string[]>(
    `SELECT json_group_array(id) FROM (
       SELECT id FROM profiles WHERE ${words.map(() => "instr(searchKey, ?)").join(" AND ")}
       ORDER BY searchKey, id LIMIT ?)`,
    ...words,
    limit,
  );
};
