import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { nodeHost } from "../../dev/node/host";
import { backupOf } from "../../dev/samples/backupFile";
import { readBackup } from "../../src/services/backup/read";
import { restoreBackup } from "../../src/services/backup/restore";
import { openContext } from "../../src/services/context";
import { NOW } from "./careers";
import { fileOf, memoryFiles } from "./memoryFiles";

const folders = [];
afterAll(() =>
  folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })),
);

/** A path in a new folder that is removed after the test file. */
export const scratchPath = (name = "sullam.db") => {
  folders.push(mkdtempSync(join(tmpdir(), "sullam-test-")));
  return join(folders.at(-1), name);
};

export const testHost = (overrides = {}) =>
  nodeHost({ files: memoryFiles(), now: () => new Date(NOW), ...overrides });

export const restoreFrom = async (context, content) =>
  restoreBackup(context, await readBackup(fileOf(content)));

/** Services on real SQLite, holding these careers. */
export const storeWith = async (careers = [], overrides = {}) => {
  const context = await openContext(testHost(overrides));
  if (careers.length > 0) await restoreFrom(context, backupOf(careers));
  return context;
};

/** Every row of every table, read with plain SQL. */
export const everyRow = ({ db }) =>
  db.read(async (sql) => {
    const tables = {};
    for (const name of sql.tableNames)
      tables[name] = await sql.all(`SELECT * FROM ${name} ORDER BY 1`);
    return JSON.parse(JSON.stringify(tables));
  });

/** Calls `before` ahead of each statement except a rollback, so that it can throw or kill. */
export const intercepted = (file, before) => ({
  ...file,
  open: async () => {
    const connection = await file.open();
    const wrap = (method) => async (sql, params) => {
      if (sql !== "ROLLBACK") before(sql);
      return connection[method](sql, params);
    };
    return {
      ...connection,
      execAsync: wrap("execAsync"),
      runAsync: wrap("runAsync"),
      getAllAsync: wrap("getAllAsync"),
    };
  },
});
