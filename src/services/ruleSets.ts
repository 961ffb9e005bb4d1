import { Refusal } from "../types/refusal";
import { type RuleSet, ruleSetSchema } from "../types/ruleSet";
import type { Context } from "./context";
import {
  deleteRows,
  selectAllRows,
  selectRows,
  upsertRows,
} from "./database/rows";
import type { Sql } from "./database/tables";

const selectUsage = (sql: Sql) =>
  sql.json<Record<string, number>>(
    "SELECT json_group_object(ruleSetId, uses) FROM (SELECT ruleSetId, count(*) AS uses FROM profiles GROUP BY ruleSetId)",
  );

const refuseBuiltIn = async (sql: Sql, id: string) => {
  const [stored] = await selectRows(sql, "ruleSets", [id]);
  if (stored?.builtIn) throw new Refusal("ruleSetBuiltIn");
};

/** The built-in set first, then the rest as they were made. */
export const listRuleSets = async ({ db }: Context) =>
  (await db.read((sql) => selectAllRows(sql, "ruleSets"))).sort(
    (a, b) => Number(b.builtIn) - Number(a.builtIn),
  );

/** How many profiles use each rule set, by its id. */
export const countRuleSetUses = ({ db }: Context) => db.read(selectUsage);

export const saveRuleSet = ({ db }: Context, rules: RuleSet) =>
  db.write("all", async (sql) => {
    await refuseBuiltIn(sql, rules.id);
    await upsertRows(sql, "ruleSets", [
      ruleSetSchema.parse({ ...rules, builtIn: false }),
    ]);
  });

export const deleteRuleSet = ({ db }: Context, id: string) =>
  db.write("all", async (sql) => {
    await refuseBuiltIn(sql, id);
    if ((await selectUsage(sql))[id]) throw new Refusal("ruleSetInUse");
    await deleteRows(sql, "ruleSets", [id]);
  });
