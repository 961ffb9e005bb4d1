import { loadCareer, undoChange } from "../../src/services/careers";
import { recordCatchUp, recordOrder } from "../../src/services/grants";
import { addLetterToAll } from "../../src/services/letters";
import { listOrders, loadOrder } from "../../src/services/orders";
import {
  assignRuleSet,
  deleteProfiles,
  saveProfile,
} from "../../src/services/profiles";
import { deleteRecord, saveRecord } from "../../src/services/records";
import {
  deleteRuleSet,
  listRuleSets,
  saveRuleSet,
} from "../../src/services/ruleSets";
import { loadSettings } from "../../src/services/settings";
import { IRAQI_RULES, STANDARD_RULES } from "../../src/types/ruleSet";
import example from "../cases/backup.json";
import { careerOf, TODAY } from "../support/careers";
import { everyRow, storeWith } from "../support/store";

const withRecords = (id) =>
  careerOf({
    id,
    periods: [{ effect: "add", months: 18 }],
    ratings: [{ year: 2021, value: "weak" }],
    letters: [{ kind: "thanks", date: "2020-06-01", months: 1 }],
  });

test("a fresh install has the two rule sets", async () => {
  expect(await listRuleSets(await storeWith())).toMatchObject(example.ruleSets);
});

test("saving a profile again keeps its records", async () => {
  const career = withRecords("a");
  const context = await storeWith([career]);
  const profile = {
    ...career.profile,
    name: `O'Neil "x"; DROP TABLE profiles; --`,
  };
  await saveProfile(context, profile);
  expect(await loadCareer(context, "a")).toEqual({ ...career, profile });
});

test("deleting a profile takes its records, spares the others and clears the active one", async () => {
  const context = await storeWith([withRecords("a"), withRecords("b")]);
  await recordCatchUp(context, "a", TODAY, {});
  await deleteProfiles(context, ["a"]);
  expect(JSON.stringify(await everyRow(context))).not.toContain('"a"');
  expect(await loadCareer(context, "b")).toEqual(withRecords("b"));
  expect((await loadSettings(context)).activeProfileId).toBeNull();
});

test("two saves of one record at once store it once", async () => {
  const { profile, servicePeriods } = withRecords("a");
  const context = await storeWith([careerOf({ id: profile.id })]);
  await Promise.all(
    [1, 2].map(() => saveRecord(context, "servicePeriods", servicePeriods[0])),
  );
  expect((await loadCareer(context, "a")).servicePeriods).toEqual(
    servicePeriods,
  );
});

test("undoing deletes, newest first, restores every row exactly", async () => {
  const context = await storeWith([withRecords("a")]);
  await recordCatchUp(context, "a", TODAY, {});
  const before = await everyRow(context);
  const { promotions, ratings } = await loadCareer(context, "a");
  const changes = [
    await deleteRecord(context, "promotions", promotions[0]),
    await deleteRecord(context, "ratings", ratings[0]),
    await deleteRecord(context, "promotions", promotions.at(-1)),
  ];
  expect(await everyRow(context)).not.toEqual(before);
  for (const change of changes.reverse()) await undoChange(context, change);
  expect(await everyRow(context)).toEqual(before);
});

test("an undo is refused when it would overwrite something newer", async () => {
  const context = await storeWith([withRecords("a")]);
  const [rating] = withRecords("a").ratings;
  const deletion = await deleteRecord(context, "ratings", rating);
  await saveRecord(context, "ratings", { ...rating, id: "again" });
  const catchUp = await recordCatchUp(context, "a", TODAY, {});
  await saveProfile(context, {
    ...(await loadCareer(context, "a")).profile,
    name: "Renamed",
  });
  for (const change of [deletion, catchUp])
    await expect(undoChange(context, change)).rejects.toMatchObject({
      reason: "undoStale",
    });
});

test("a record that a restore would refuse is not stored", async () => {
  const context = await storeWith([withRecords("a")]);
  await expect(
    saveRecord(context, "letters", {
      ...withRecords("a").letters[0],
      date: "2021-02-30",
    }),
  ).rejects.toThrow("date");
});

test("the built-in rule set is read-only, and one in use cannot be deleted", async () => {
  const context = await storeWith([careerOf({ rules: "iraq" })]);
  await expect(
    saveRuleSet(context, { ...STANDARD_RULES, incrementMonths: 6 }),
  ).rejects.toMatchObject({ reason: "ruleSetBuiltIn" });
  await expect(deleteRuleSet(context, "iraq")).rejects.toMatchObject({
    reason: "ruleSetInUse",
  });
  await assignRuleSet(context, ["p"], STANDARD_RULES);
  await deleteRuleSet(context, "iraq");
  expect(await listRuleSets(context)).toEqual([STANDARD_RULES]);
});

describe("bulk actions", () => {
  const staff = () => [
    careerOf({ id: "a", profile: { lastIncrementDate: "2025-03-01" } }),
    careerOf({ id: "b", profile: { appointmentDate: "2026-01-20" } }),
  ];
  const increments = ["a", "b"].map((profileId) => ({
    profileId,
    track: "increment",
  }));
  const order = { orderRef: "12/3", orderDate: TODAY };

  test.each([
    [null, ["2026-03-01", "2027-01-20"]],
    ["2027-01-01", ["2027-01-01", "2027-01-01"]],
  ])(
    "an order effective on %p can be found again by its number",
    async (effectiveDate, dates) => {
      const context = await storeWith(staff());
      await recordOrder(context, increments, { ...order, effectiveDate });
      expect(await listOrders(context)).toEqual([{ ...order, grants: 2 }]);
      expect(await loadOrder(context, order)).toMatchObject(
        dates.map((date) => ({
          grant: { date, salary: 263_000 },
          oldSalary: 260_000,
        })),
      );
    },
  );

  test("an increment from before the last promotion is printed without a new step", async () => {
    const context = await storeWith([
      careerOf({
        id: "a",
        profile: {
          lastIncrementDate: "2025-01-01",
          lastPromotionDate: "2026-06-01",
        },
      }),
    ]);
    await recordOrder(context, increments.slice(0, 1), {
      ...order,
      effectiveDate: null,
    });
    expect(await loadOrder(context, order)).toMatchObject([
      { grant: { step: 1, salary: 260_000 } },
    ]);
  });

  test("a letter skips anyone appointed after it", async () => {
    const change = await addLetterToAll(
      await storeWith(staff()),
      ["a", "b"],
      withRecords("x").letters[0],
    );
    expect(change.map(({ profileId }) => profileId)).toEqual(["a"]);
    await expect(
      addLetterToAll(
        await storeWith(staff()),
        ["b"],
        withRecords("x").letters[0],
      ),
    ).rejects.toMatchObject({ reason: "everyoneLeftOut" });
  });

  test.each([
    [
      "an order",
      (context) =>
        recordOrder(context, increments, { ...order, effectiveDate: null }),
    ],
    [
      "a letter",
      (context) =>
        addLetterToAll(context, ["a", "b"], withRecords("x").letters[0]),
    ],
    [
      "a change of rule set",
      (context) => assignRuleSet(context, ["a", "b"], IRAQI_RULES),
    ],
  ])("%s is undone in one step", async (_, act) => {
    const context = await storeWith(staff());
    const before = await everyRow(context);
    const change = await act(context);
    expect(await everyRow(context)).not.toEqual(before);
    await undoChange(context, change);
    expect(await everyRow(context)).toEqual(before);
  });
});

test("the 10,001st profile is refused", async () => {
  const context = await storeWith(
    Array.from({ length: 10_000 }, (_, index) => careerOf({ id: `p${index}` })),
  );
  await expect(
    saveProfile(context, careerOf({ id: "extra" }).profile),
  ).rejects.toMatchObject({ reason: "tooManyProfiles" });
  expect(await loadCareer(context, "extra")).toBeNull();
});
