// Run by failures.test.ts: restores into the given database and dies before the last table.
import { nodeDatabase } from "../../dev/node/database";
import { nodeHost } from "../../dev/node/host";
import { backupOf } from "../../dev/samples/backupFile";
import { sampleCareers } from "../../dev/samples/careers";
import { restoreBackup } from "../../src/services/backup/restore";
import { openContext } from "../../src/services/context";
import { TODAY } from "../support/careers";

void openContext(nodeHost({ database: nodeDatabase(process.argv[2]) })).then(
  async (context) => {
    // A small cache makes SQLite write the unfinished transaction into the file itself.
    await context.db.read((sql) => sql.run("PRAGMA cache_size = 8"));
    await restoreBackup(
      context,
      backupOf(sampleCareers(200, TODAY)),
      (share) => share > 0.5 && process.kill(process.pid, "SIGKILL"),
    );
  },
);
