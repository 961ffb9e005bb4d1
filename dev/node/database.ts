import { existsSync, readFileSync, rmSync } from "node:fs";
import Sqlite from "better-sqlite3";
import type { DatabaseFile, SqlValue } from "../../src/types/platform";
import { bytesAsFile } from "./files";

/** better-sqlite3 takes numbered parameters such as ?1 by name. */
const bind = (sql: string, params: SqlValue[]) =>
  /\?\d/.test(sql)
    ? Object.fromEntries(params.map((value, index) => [index + 1, value]))
    : params;

/** Real SQLite for Node, behind the interface that expo-sqlite fills on a phone. */
export const nodeDatabase = (path = ":memory:"): DatabaseFile => ({
  open: async () => {
    const db = new Sqlite(path);
    // better-sqlite3 alone turns foreign keys on by default, which would hide it if the app forgot to.
    db.pragma("foreign_keys = OFF");
    return {
      execAsync: async (sql) => void db.exec(sql),
      runAsync: async (sql, params) => db.prepare(sql).run(bind(sql, params)),
      getAllAsync: async <T>(sql: string, params: SqlValue[]) =>
        db.prepare(sql).all(bind(sql, params)) as T[],
      closeAsync: async () => void db.close(),
    };
  },
  remove: async () => {
    if (existsSync(path)) rmSync(path);
  },
  raw: async () => bytesAsFile(path, readFileSync(path)),
});
