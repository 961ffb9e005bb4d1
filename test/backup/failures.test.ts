import { spawnSync } from "node:child_process";
import { existsSync, statSync } from "node:fs";
import { nodeDatabase } from "../../dev/node/database";
import { backupOf } from "../../dev/samples/backupFile";
import { sampleCareers } from "../../dev/samples/careers";
import { proposeGrant } from "../../src/engine/proposal";
import { saveRecord } from "../../src/services/records";
import { toRefusal } from "../../src/utils/refusals";
import example from "../cases/backup.json";
import { careerOf, TODAY } from "../support/careers";
import {
  everyRow,
  intercepted,
  restoreFrom,
  scratchPath,
  storeWith,
} from "../support/store";

const career = careerOf({
  periods: [{ effect: "add", years: 2 }],
  ratings: [{ year: 2020, value: "weak" }],
});

test.each([
  ["a restore", (context) => restoreFrom(context, example), 12],
  [
    "a grant",
    (context) =>
      saveRecord(
        context,
        "promotions",
        proposeGrant(career, "increment", "2020-03-01", "g"),
        { proposed: true },
      ),
    6,
  ],
])(
  "a failure at each statement of %s leaves the old data whole",
  async (_, act, leastStatements) => {
    let countdown = -1;
    const database = intercepted(nodeDatabase(), () => {
      if (countdown-- === 0) throw new Error("disk I/O error");
    });
    const context = await storeWith([career], { database });
    const before = await everyRow(context);
    const onChange = jest.fn();
    context.db.onChange(onChange);

    let failures = 0;
    for (; ; failures++) {
      countdown = failures;
      if (
        await act(context).then(
          () => true,
          () => false,
        )
      )
        break;
      expect(await everyRow(context)).toEqual(before);
    }
    countdown = -1;
    expect(failures).toBeGreaterThanOrEqual(leastStatements);
    expect(await everyRow(context)).not.toEqual(before);
    expect(onChange).toHaveBeenCalledTimes(1);
  },
);

test("a full disk is named, and leaves the old data whole", async () => {
  const context = await storeWith([career], {
    database: nodeDatabase(scratchPath()),
  });
  const before = await everyRow(context);
  await context.db.read((sql) => sql.all("PRAGMA max_page_count = 60"));
  const error = await restoreFrom(
    context,
    backupOf(sampleCareers(100, TODAY)),
  ).catch((cause) => cause);
  expect(toRefusal(error, "saveFailed").reason).toBe("diskFull");
  expect(await everyRow(context)).toEqual(before);
});

test("a process killed in mid-restore leaves the old data whole", async () => {
  const path = scratchPath();
  const context = await storeWith([career], { database: nodeDatabase(path) });
  const before = await everyRow(context);
  await context.db.close();
  const { size } = statSync(path);

  spawnSync(process.execPath, [
    "--import",
    "tsx",
    require.resolve("./killedRestore"),
    path,
  ]);
  expect(existsSync(`${path}-journal`)).toBe(true);
  expect(statSync(path).size).toBeGreaterThan(size);
  expect(
    await everyRow(await storeWith([], { database: nodeDatabase(path) })),
  ).toEqual(before);
});
