import type { SqlConnection } from "../../types/platform";

// expo-sqlite's own helpers either open a second connection, without foreign
// keys, or let two callers share one transaction.
export const inTransaction = async <T>(
  connection: SqlConnection,
  job: () => Promise<T>,
) => {
  try {
    await connection.execAsync("BEGIN IMMEDIATE");
    const result = await job();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and "cannot rollback" would hide the cause.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
};
