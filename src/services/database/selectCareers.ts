import { startCareer } from "../../engine/revision";
import {
  type Career,
  type Entities,
  type List,
  type Lists,
  LISTS,
  RECORD_LISTS,
  type RecordList,
} from "../../types/career";
import { AMONG_IDS, toJsonParam } from "./rows";
import type { Sql } from "./tables";

/** Few enough that reading and calculating them holds no frame up for long. */
export const CAREERS_PER_CALL = 50;

const filterOf = (list: List) => {
  if (list === "ruleSets")
    return `id IN (SELECT ruleSetId FROM profiles p WHERE p.id ${AMONG_IDS})`;
  return `${list === "profiles" ? "id" : "profileId"} ${AMONG_IDS}`;
};

/** Whole careers in one call, in the order of `ids`. An id that is gone is left out. */
export const selectCareers = async (
  sql: Sql,
  ids: readonly string[],
  /** A list that the caller has no use for, and gets empty. */
  unwanted?: RecordList,
): Promise<Career[]> => {
  const parts = LISTS.map(
    (list) =>
      `'"${list}":' || (SELECT json_group_array(${sql.table(list).asJson}) FROM ${list} WHERE ${list === unwanted ? "false" : filterOf(list)})`,
  );
  const lists = await sql.json<Lists>(
    `SELECT '{' || ${parts.join(" || ',' || ")} || '}'`,
    toJsonParam(ids),
  );

  const careers = new Map<string, Career>();
  for (const profile of lists.profiles) {
    const rules = lists.ruleSets.find(({ id }) => id === profile.ruleSetId);
    if (rules) careers.set(profile.id, startCareer(profile, rules));
  }
  for (const list of RECORD_LISTS)
    for (const row of lists[list]) {
      const rows: Entities[RecordList][] | undefined = careers.get(
        row.profileId,
      )?.[list];
      rows?.push(row);
    }
  return ids.flatMap((id) => careers.get(id) ?? []);
};
