import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { DatabaseFile } from "../types/platform";

export const DATABASE_NAME = "sullam.db";

/** The preview runs the same expo-sqlite, so it shares this part. */
export const sqliteFile: Omit<DatabaseFile, "raw"> = {
  open: () => openDatabaseAsync(DATABASE_NAME),
  remove: () => deleteDatabaseAsync(DATABASE_NAME),
};
