import type { Host } from "../types/platform";
import { type Database, openDatabase } from "./database/database";
import { createDueIndex, type DueIndex } from "./dueIndex";

/** The first argument of every service. */
export interface Context {
  host: Host;
  db: Database;
  index: DueIndex;
}

export const openContext = async (host: Host): Promise<Context> => {
  const db = await openDatabase(host.database);
  return { host, db, index: createDueIndex(db) };
};
