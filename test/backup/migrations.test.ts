import { readFileSync, writeFileSync } from "node:fs";
import { nodeDatabase } from "../../dev/node/database";
import {
  exportDatabaseFile,
  exportUnopenedStore,
} from "../../src/services/backup/create";
import { readBackup } from "../../src/services/backup/read";
import { openDatabase } from "../../src/services/database/database";
import { MIGRATIONS } from "../../src/services/database/migrations";
import { careerOf } from "../support/careers";
import { fileOf } from "../support/memoryFiles";
import {
  everyRow,
  intercepted,
  scratchPath,
  storeWith,
  testHost,
} from "../support/store";

const career = careerOf({ ratings: [{ year: 2021, value: "weak" }] });

/** Two made-up later versions. The second needs the first, and rebuilds a parent table. */
const LATER = [
  ...MIGRATIONS,
  {
    sql: "ALTER TABLE profiles ADD COLUMN office TEXT; UPDATE profiles SET jobTitle = 'migrated'",
    upgradeBackup: (file) =>
      file.profiles.forEach((profile) => (profile.jobTitle = "migrated")),
  },
  {
    sql: `CREATE TABLE rebuilt AS SELECT * FROM profiles WHERE office IS NULL;
          DROP TABLE profiles;
          ALTER TABLE rebuilt RENAME TO profiles;
          CREATE UNIQUE INDEX profilesById ON profiles (id)`,
  },
];

const storedFile = async () => {
  const path = scratchPath();
  await (
    await storeWith([career], { database: nodeDatabase(path) })
  ).db.close();
  return path;
};

test("migrations run in order and keep a rebuilt table's children", async () => {
  const db = await openDatabase(nodeDatabase(await storedFile()), LATER);
  expect(await everyRow({ db })).toMatchObject({
    profiles: [{ jobTitle: "migrated" }],
    ratings: [{ year: 2021 }],
    settings: [{ schemaVersion: LATER.length }],
  });
});

test("a failure at each statement of a migration leaves the file as it was", async () => {
  const path = await storedFile();
  const before = readFileSync(path);
  let failedAt;
  for (let statement = 1; failedAt !== "COMMIT"; statement++) {
    let countdown = statement;
    const file = intercepted(nodeDatabase(path), (sql) => {
      if (countdown-- === 0) throw new Error(`Failed at ${(failedAt = sql)}`);
    });
    await expect(openDatabase(file, LATER)).rejects.toMatchObject({
      reason: "migrationFailed",
    });
    expect(readFileSync(path).equals(before)).toBe(true);
  }
});

test("a store that could not be migrated exports a backup that a later version restores", async () => {
  const host = testHost({ database: nodeDatabase(await storedFile()) });
  await expect(
    openDatabase(host.database, [
      ...MIGRATIONS,
      { sql: "DELETE FROM profiles" },
    ]),
  ).rejects.toMatchObject({ reason: "migrationFailed" });
  await exportUnopenedStore(host, "share");
  expect(
    await readBackup(fileOf(host.files.last()), undefined, LATER),
  ).toMatchObject({
    profiles: [{ ...career.profile, jobTitle: "migrated" }],
    ratings: career.ratings,
  });
});

test.each([
  [
    "newerDatabase",
    async (path) => (await openDatabase(nodeDatabase(path), LATER)).close(),
  ],
  [
    "corruptDatabase",
    (path) => writeFileSync(path, readFileSync(path).fill(7, 0, 64)),
  ],
  [
    "corruptDatabase",
    (path) => writeFileSync(path, readFileSync(path).fill(7, 100, 4000)),
  ],
])(
  "a %s is refused untouched, and can be exported as it is",
  async (reason, spoil) => {
    const path = await storedFile();
    await spoil(path);
    const before = readFileSync(path);
    const host = testHost({ database: nodeDatabase(path) });
    await expect(openDatabase(host.database)).rejects.toMatchObject({ reason });
    await exportDatabaseFile(host, "share");
    expect(host.files.last().equals(before)).toBe(true);
  },
);
