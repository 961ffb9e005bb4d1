import { randomUUID } from "node:crypto";
import { tmpdir } from "node:os";
import { join } from "node:path";
import appConfig from "../../app.json";
import type { Host } from "../../src/types/platform";
import { nodeDatabase } from "./database";
import { filesIn } from "./files";

/** Lets the services run in Node, for the tests, `inspect` and the benchmarks. Printed pages go nowhere. */
export const nodeHost = (overrides: Partial<Host> = {}): Host => ({
  database: nodeDatabase(),
  files: filesIn(join(tmpdir(), `sullam-${randomUUID()}`)),
  printer: {
    fonts: async () => ({ regular: "", bold: "" }),
    print: async () => {},
    sharePdf: async () => {},
  },
  appVersion: appConfig.expo.version,
  newId: randomUUID,
  now: () => new Date(),
  ...overrides,
});
