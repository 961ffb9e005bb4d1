import { type Settings, settingsSchema } from "../types/settings";
import type { Context } from "./context";
import { toJsonParam } from "./database/rows";
import type { Sql } from "./database/tables";

/** The one row as it is stored, whatever its version. */
export const selectSettingsRow = (sql: Sql) =>
  sql.json<{ schemaVersion: number }>(
    `SELECT ${sql.table("settings").asJson} FROM settings`,
  );

export const writeSettings = (sql: Sql, settings: Settings) => {
  const fields = settingsSchema
    .keyof()
    .options.map((name) => `${name} = ?1 ->> '$.${name}'`);
  return sql.run(
    `UPDATE settings SET ${fields.join(", ")}`,
    toJsonParam(settings),
  );
};

export const loadSettings = async ({ db }: Context) =>
  settingsSchema.parse(await db.read(selectSettingsRow));

export const changeSettings = ({ db }: Context, change: Partial<Settings>) =>
  db.write([], async (sql) => {
    await writeSettings(
      sql,
      settingsSchema.parse({ ...(await selectSettingsRow(sql)), ...change }),
    );
  });
