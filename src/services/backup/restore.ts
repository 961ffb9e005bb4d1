import { LISTS } from "../../types/career";
import { paceThrough, type Progress } from "../../utils/pacing";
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
    const advance = paceThrough(total, onProgress);
    for (const list of [...LISTS].reverse())
      await sql.run(`DELETE FROM ${list}`);
    for (const list of LISTS)
      await upsertRows(sql, list, backup[list], advance);
    await writeSettings(sql, backup.settings);
  });
