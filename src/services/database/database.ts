import type { DatabaseFile, SqlConnection } from "../../types/platform";
import { createQueue } from "../../utils/pacing";
import { toRefusal } from "../../utils/refusals";
import { migrate } from "./migrate";
import { MIGRATIONS } from "./migrations";
import { inspectTables, type Sql } from "./tables";
import { inTransaction } from "./transaction";

/** The profiles whose dates a commit may have changed. Empty when it changed only the settings. */
type Touched = readonly string[] | "all";

/** One connection behind a queue: a job sees no other job's half-done work. */
export interface Database {
  read<T>(job: (sql: Sql) => Promise<T>): Promise<T>;
  /** One transaction, then one change event. */
  write<T>(touched: Touched, job: (sql: Sql) => Promise<T>): Promise<T>;
  onChange(listener: (touched: Touched) => void): () => void;
  close(): Promise<void>;
}

const behindQueue = (connection: SqlConnection, sql: Sql): Database => {
  const enqueue = createQueue();
  const listeners = new Set<(touched: Touched) => void>();
  let closing: Promise<void> | undefined;
  return {
    read: (job) => enqueue(() => job(sql)),
    write: (touched, job) =>
      enqueue(async () => {
        const result = await inTransaction(connection, () => job(sql));
        listeners.forEach((listener) => listener(touched));
        return result;
      }),
    onChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => (closing ??= enqueue(() => connection.closeAsync())),
  };
};

const connect = async (
  file: DatabaseFile,
  prepare?: (connection: SqlConnection) => Promise<void>,
) => {
  let connection: SqlConnection | undefined;
  try {
    connection = await file.open();
    await prepare?.(connection);
    // Temporary tables stay in memory, so that no copy of the data lands outside the database file.
    await connection.execAsync(
      "PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000",
    );
    return behindQueue(connection, await inspectTables(connection));
  } catch (error) {
    await connection?.closeAsync().catch(() => undefined);
    throw toRefusal(error, "openFailed");
  }
};

export const openDatabase = (file: DatabaseFile, migrations = MIGRATIONS) =>
  connect(file, (connection) => migrate(connection, migrations));

/** Opens a store without migrating it, to export one that could not be updated. */
export const openUnmigrated = (file: DatabaseFile) => connect(file);
