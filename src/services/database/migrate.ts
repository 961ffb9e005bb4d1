import type { SqlConnection } from "../../types/platform";
import { Refusal } from "../../types/refusal";
import { IRAQI_RULES, STANDARD_RULES } from "../../types/ruleSet";
import { refusingAs } from "../../utils/refusals";
import type { Migration } from "./migrations";
import { upsertRows } from "./rows";
import { inspectTables } from "./tables";
import { inTransaction } from "./transaction";

/** Brings a store up to date in one transaction. A newer store is refused untouched. */
export const migrate = async (
  connection: SqlConnection,
  migrations: Migration[],
) => {
  const [row] = await connection.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  const version = row?.user_version ?? 0;
  const latest = migrations.length;
  if (version > latest) throw new Refusal("newerDatabase");
  if (version === latest) return;

  await refusingAs(
    version === 0 ? "openFailed" : "migrationFailed",
    async () => {
      // With foreign keys on, rebuilding a parent table would delete its children.
      await connection.execAsync("PRAGMA foreign_keys = OFF");
      await inTransaction(connection, async () => {
        for (const { sql } of migrations.slice(version))
          await connection.execAsync(sql);
        if (version === 0)
          await upsertRows(await inspectTables(connection), "ruleSets", [
            STANDARD_RULES,
            IRAQI_RULES,
          ]);
        const orphans = await connection.getAllAsync(
          "PRAGMA foreign_key_check",
          [],
        );
        if (orphans.length > 0)
          throw new Error("A migration left rows without their parent");
        await connection.execAsync(
          `UPDATE settings SET schemaVersion = ${latest}; PRAGMA user_version = ${latest}`,
        );
      });
    },
  );
};
