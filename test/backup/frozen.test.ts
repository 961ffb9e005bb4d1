// The files in test/frozen are released formats. Never remake them: make the app open them.
import { copyFileSync, readFileSync } from "node:fs";
import { nodeDatabase } from "../../dev/node/database";
import { createBackup } from "../../src/services/backup/create";
import { loadCareer } from "../../src/services/careers";
import { searchProfileIds } from "../../src/services/directory";
import { deleteRecord } from "../../src/services/records";
import { restoreFrom, scratchPath, storeWith } from "../support/store";

const BACKUP = readFileSync("test/frozen/v1/backup.json", "utf8");
const content = JSON.parse(BACKUP, (key, value) =>
  key.endsWith("Version") ? undefined : value,
);

const fromDatabase = () => {
  const path = scratchPath();
  copyFileSync("test/frozen/v1/sullam.db", path);
  return storeWith([], { database: nodeDatabase(path) });
};

const fromBackup = async () => {
  const context = await storeWith();
  await restoreFrom(context, BACKUP);
  return context;
};

test.each([
  ["database", fromDatabase],
  ["backup", fromBackup],
])("a version 1 %s opens whole", async (_, open) => {
  const context = await open();
  await createBackup(context, "share");
  expect(JSON.parse(context.host.files.last())).toMatchObject(content);

  const [zainab, omar] = content.profiles;
  expect(
    (await context.index.overview()).dues.map(({ dueDate }) => dueDate),
  ).toEqual(["2020-09-01", "2027-03-01", "2027-06-13", "2028-06-13"]);
  expect(await searchProfileIds(context, "وزاره المايية")).toEqual([zainab.id]);

  await deleteRecord(context, "promotions", content.promotions.at(-1));
  expect(await loadCareer(context, omar.id)).toMatchObject({
    profile: { currentStep: 1, lastIncrementDate: null },
    servicePeriods: [{}, {}],
    ratings: [{ usedForIncrementOn: null }],
  });
});
