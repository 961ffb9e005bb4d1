import { readdirSync, readFileSync } from "node:fs";
import { dirname } from "node:path";
import * as fc from "fast-check";
import { nodeDatabase } from "../../dev/node/database";
import { sampleCareers } from "../../dev/samples/careers";
import { createBackup } from "../../src/services/backup/create";
import { changeCareers, loadCareer } from "../../src/services/careers";
import { openContext } from "../../src/services/context";
import { eraseEverything } from "../../src/services/erase";
import { recordCatchUp } from "../../src/services/grants";
import { saveProfile } from "../../src/services/profiles";
import { saveRuleSet } from "../../src/services/ruleSets";
import { changeSettings, loadSettings } from "../../src/services/settings";
import { anyCase } from "../support/arbitraries";
import { careerOf, NOW, TODAY } from "../support/careers";
import {
  everyRow,
  restoreFrom,
  scratchPath,
  storeWith,
} from "../support/store";

const PIECES = [
  "زينب",
  "سُلَّم",
  "😀",
  "👨‍👩‍👧",
  '"',
  "'",
  "\\",
  "\\ud83d",
  "\n",
  "\r\n",
  "\t",
  "\0",
  "\u2028",
  "\u200f",
  "\ufeff",
  " ",
  "007",
  "1e3",
  "null",
  '{"a":1}',
  "=1+1",
  "%",
  "?1",
];
const anyText = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 8 })
  .map((pieces) => pieces.join(""));

const erased = async (
  { db, host },
  preferences = { clear: async () => {} },
) => {
  await db.close();
  await eraseEverything({ ...host, preferences });
  return openContext(host);
};

test("any store comes back identical after backup, erase and restore", async () => {
  const anySettings = fc.record({
    language: fc.constantFrom("device", "ar", "en"),
    dateFormat: fc.constantFrom("iso", "long"),
    theme: fc.constantFrom("system", "dark"),
    orderOpening: anyText,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyCase, anyText), { maxLength: 3 }),
      anySettings,
      async (cases, settings) => {
        const context = await storeWith();
        for (const [index, [given, text]] of cases.entries()) {
          const career = careerOf({ ...given, id: `p${index}` });
          const noted = (rows) => rows.map((row) => ({ ...row, note: text }));
          await saveRuleSet(context, {
            ...career.rules,
            id: `r${index}`,
            name: `r${text}`,
            instructions: text,
          });
          await saveProfile(context, {
            ...career.profile,
            ruleSetId: `r${index}`,
            name: `${text}x`,
            employeeNumber: text,
          });
          await changeCareers(context, [`p${index}`], (stored) => ({
            ...stored,
            servicePeriods: noted(career.servicePeriods),
            ratings: noted(career.ratings),
            letters: noted(career.letters),
          }));
          await recordCatchUp(context, `p${index}`, TODAY, { increment: 3 });
          expect(
            (await loadCareer(context, `p${index}`)).profile.employeeNumber,
          ).toBe(text);
        }
        await changeSettings(context, settings);
        await createBackup(context, "share");
        const [before, file] = [
          await everyRow(context),
          context.host.files.last(),
        ];

        const fresh = await erased(context);
        expect((await everyRow(fresh)).profiles).toEqual([]);
        await restoreFrom(fresh, file);
        expect(await everyRow(fresh)).toEqual(before);
      },
    ),
    { numRuns: 60 },
  );
});

test("a store of many chunks, with half an emoji in it, comes back identical", async () => {
  const careers = sampleCareers(200, TODAY);
  const context = await storeWith(careers);
  await saveProfile(context, { ...careers[0].profile, name: "cut \ud83d" });
  await createBackup(context, "folder");
  const other = await storeWith([careerOf()]);
  await restoreFrom(other, context.host.files.last());
  expect(await everyRow(other)).toEqual(await everyRow(context));
});

test("each backup is a new file with an ASCII name, and its time is kept", async () => {
  const context = await storeWith([careerOf()]);
  await createBackup(context, "share");
  await createBackup(context, "share");
  const name = expect.stringMatching(/^sullam-backup-2027-01-07-\w+\.json$/);
  expect(context.host.files.shared).toEqual([name, name]);
  expect((await loadSettings(context)).lastBackupAt).toBe(NOW);
});

test.each(["write", "truncate", "flip", "share"])(
  "a backup that fails at %s is refused and changes nothing",
  async (fault) => {
    const context = await storeWith([careerOf()]);
    const before = await everyRow(context);
    context.host.files.fault = fault;
    await expect(createBackup(context, "share")).rejects.toMatchObject({
      reason: "backupFailed",
    });
    expect(context.host.files.shared).toEqual([]);
    expect(await everyRow(context)).toEqual(before);
  },
);

test("cancelling the folder picker does nothing", async () => {
  const context = await storeWith([careerOf()]);
  context.host.files.fault = "cancel";
  expect(await createBackup(context, "folder")).toBe(false);
  expect((await loadSettings(context)).lastBackupAt).toBeNull();
});

test("erasing leaves a fresh install, with nothing in the file, a journal or a cache", async () => {
  const path = scratchPath();
  const context = await storeWith(
    [careerOf({ profile: { name: "Secret Name" } })],
    { database: nodeDatabase(path) },
  );
  await createBackup(context, "share");
  expect(readFileSync(path).includes("Secret Name")).toBe(true);
  const preferences = { clear: jest.fn() };

  expect(await everyRow(await erased(context, preferences))).toEqual(
    await everyRow(await storeWith()),
  );
  expect(readFileSync(path).toString("latin1")).not.toMatch(/secret name/i);
  expect(readdirSync(dirname(path))).toEqual(["sullam.db"]);
  expect(context.host.files.written.size).toBe(0);
  expect(preferences.clear).toHaveBeenCalled();
});
