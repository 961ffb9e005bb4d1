import { LISTS } from "../../types/career";
import { type Progress, startPacing } from "../../utils/pacing";
import type { Context } from "../context";
import { upsertRows } from "../database/rows";
import { writeSettings } from "../settings";
import type { Backup } from "./format";

/** Replaces all data in one transaction. */
export const restoreBackup = (
  { db }: Context,
  backup: Backup,
  onProgress?: Progress,
) =>
  db.write("all", async (sql) => {
    const total = LISTS.reduce((sum, list) => sum + backup[list].length, 0);
    const pace = startPacing();
    let written = 0;
    for (const list of [...LISTS].reverse())
      await sql.run(`DELETE FROM ${list}`);
    for (const list of LISTS)
      await upsertRows(sql, list, backup[list], (count) => {
        onProgress?.((written += count) / total);
        return pace();
      });
    await writeSettings(sql, backup.settings);
  });
