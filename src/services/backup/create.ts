import type { Host, NewFile } from "../../types/platform";
import { Refusal } from "../../types/refusal";
import { refusingAs } from "../../utils/refusals";
import type { Context } from "../context";
import { type Database, openUnmigrated } from "../database/database";
import { ROWS_PER_CALL } from "../database/rows";
import type { Sql } from "../database/tables";
import {
  deliverFile,
  type Destination,
  MEGABYTE,
  newFileName,
  readBytes,
} from "../files";
import { changeSettings, selectSettingsRow } from "../settings";
import { BACKUP_FORMAT, MAX_BACKUP_MEGABYTES } from "./format";

const utf8 = (text: string) => new TextEncoder().encode(text);

/** A table's rows, one to a line. SQLite writes the JSON, and it never becomes a string here. */
const dumpTable = async (sql: Sql, name: string) => {
  const parts: Uint8Array[] = [];
  for (let after = 0; ;) {
    const [chunk] = await sql.all<{ bytes: Uint8Array | null; last: number }>(
      `SELECT CAST(? || group_concat(line, ',' || char(10)) AS BLOB) AS bytes, max(position) AS last
       FROM (SELECT rowid AS position, ${sql.table(name).asJson} AS line FROM ${name}
             WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_CALL})`,
      after === 0 ? "\n" : ",\n",
      after,
    );
    if (!chunk?.bytes) return [utf8(`,\n"${name}":[`), ...parts, utf8("]")];
    parts.push(chunk.bytes);
    after = chunk.last;
  }
};

/** The whole store, in its own version, read in one turn of the queue. */
const snapshot = (
  host: Host,
  db: Database,
  exportedAt: string,
): Promise<NewFile> =>
  db.read(async (sql) => {
    const settings = {
      ...(await selectSettingsRow(sql)),
      lastBackupAt: exportedAt,
    };
    const { schemaVersion } = settings;
    const head = {
      format: BACKUP_FORMAT,
      schemaVersion,
      appVersion: host.appVersion,
      exportedAt,
      settings,
    };
    const parts: Uint8Array[] = [utf8(JSON.stringify(head).slice(0, -1))];
    for (const name of sql.tableNames)
      if (name !== "settings") parts.push(...(await dumpTable(sql, name)));
    parts.push(utf8("}\n"));

    if (
      parts.reduce((size, part) => size + part.length, 0) >
      MAX_BACKUP_MEGABYTES * MEGABYTE
    )
      throw new Refusal("backupTooLarge", { limit: MAX_BACKUP_MEGABYTES });
    return {
      name: newFileName(host, "backup", "json"),
      mimeType: "application/json",
      parts,
    };
  });

/** False when the user cancels the folder picker. */
export const createBackup = (context: Context, destination: Destination) =>
  refusingAs("backupFailed", async () => {
    const { host, db } = context;
    const now = host.now().toISOString();
    const delivered = await deliverFile(
      host,
      await snapshot(host, db, now),
      destination,
    );
    if (delivered) await changeSettings(context, { lastBackupAt: now });
    return delivered;
  });

/** Backs up a store that the app could not start on, without writing to it. */
export const exportUnopenedStore = (host: Host, destination: Destination) =>
  refusingAs("backupFailed", async () => {
    const db = await openUnmigrated(host.database);
    const file = await snapshot(host, db, host.now().toISOString()).finally(
      db.close,
    );
    return deliverFile(host, file, destination);
  });

/** Hands over a database that SQLite cannot read, for repair elsewhere. */
export const exportDatabaseFile = (host: Host, destination: Destination) =>
  refusingAs("exportFailed", async () => {
    const parts = [await readBytes(await host.database.raw())];
    const name = newFileName(host, "database", "db");
    return deliverFile(
      host,
      { name, mimeType: "application/octet-stream", parts },
      destination,
    );
  });
