// The specification's acceptance checks, under its numbers.
import { expect } from "@playwright/test";
import {
  addProfile,
  addRating,
  backUp,
  expectDue,
  newRecord,
  test,
} from "./fixtures";

const EXAMPLE = "test/cases/backup.json";

const copyStandardRules = async (app, edit) => {
  await app.tab("rules");
  await app.press("rules.standard");
  await expect(app.field("rules.interval")).not.toBeEditable();
  await app.press("rules.copy");
  await app.button("common.save").waitFor();
  await edit();
  await app.press("common.save");
  await app.tab("dashboard");
  await app.press("profile.edit");
  await app.choose("profile.ruleSet", "Copy of Standard rules");
  await app.press("common.save");
};

test("1. Empty install", async ({ app }) => {
  await expect(app.text("No employee yet. Add one to start.")).toBeVisible();
  await expect(app.page.getByRole("button")).toHaveCount(1);
});

test("2. Create profile", async ({ app }) => {
  await addProfile(app);
  await expectDue(app, "increment", "2021-03-01", "due");
  await expectDue(app, "promotion", "2024-03-01", "due");
  const [date, tabs] = [
    await app.text("2024-03-01").boundingBox(),
    await app.page.getByRole("tablist").boundingBox(),
  ];
  expect(date.y + date.height).toBeLessThan(tabs.y);
});

test("3. Added service", async ({ app }) => {
  await addProfile(app, { "columns.lastPromotionDate": "2024-03-01" });
  await newRecord(app, "servicePeriods", { "period.years": "1" });
  await app.press("scopes.promotion");
  await app.press("common.save");
  await expectDue(app, "promotion", "2027-03-01");
  await app.onCard("promotion", "dashboard.showCalculation");
  await expect(app.text("−12 months")).toBeVisible();
  await expect(app.text("Added prior service")).toBeVisible();
});

test("4. Rating delay", async ({ app }) => {
  await addProfile(app, { "columns.lastIncrementDate": "2025-01-15" });
  await expectDue(app, "increment", "2026-01-15");
  await addRating(app, "2025", "weak");
  await expectDue(app, "increment", "2026-07-15");
});

test("5. Cap", async ({ app }) => {
  await addProfile(app, { "columns.lastIncrementDate": "2025-01-15" });
  await addRating(app, "2025", "weak");
  await copyStandardRules(app, async () => {
    await app.choose("rules.cap", "Fixed date");
    await app.fill({ "rules.capDate": "2026-05-01" });
  });
  await expectDue(app, "increment", "2026-05-01", "capped");
});

test("6. Month-end clamp", async ({ app }) => {
  await addProfile(app, { "columns.lastIncrementDate": "2023-01-31" });
  await copyStandardRules(app, () => app.fill({ "rules.interval": "1" }));
  await expectDue(app, "increment", "2023-02-28");
});

test("7. Validation", async ({ app }) => {
  await addProfile(app);
  await newRecord(app, "servicePeriods", {
    "period.startDate": "2022-05-01",
    "period.endDate": "2022-04-01",
  });
  await app.press("common.save");
  await expect(app.page.getByRole("alert")).toHaveText(
    "The end date cannot be before the start date",
  );
  await app.press("common.back");
  await app.press("form.discard");
  expect((await backUp(app)).servicePeriods).toEqual([]);
});

test("8. Duplicate rating", async ({ app }) => {
  await addProfile(app);
  await addRating(app, "2024", "good");
  await addRating(app, "2024", "weak");
  await expect(app.page.getByRole("alert")).toHaveText(
    "A rating for this year already exists",
  );
});

test("9. Backup and restore", async ({ app }) => {
  await app.restore(EXAMPLE);
  await app.tab("settings");
  await app.choose("settings.dateFormat", "31/01/2027");
  const backup = await backUp(app);
  expect(backup).toMatchObject({
    profiles: [{}, {}],
    servicePeriods: [{}, {}],
    letters: [{}],
    settings: { dateFormat: "dmy" },
  });

  await app.press("erase.title");
  await expect(app.button("erase.confirm")).toBeDisabled();
  await app.page.getByRole("textbox").fill("erase");
  await app.press("erase.confirm");
  await expect(app.text("No employee yet. Add one to start.")).toBeVisible();

  await app.tab("settings");
  await app.upload("restore.title", Buffer.from(JSON.stringify(backup)));
  await expect(app.page.getByRole("dialog")).toContainText(
    /Profiles in the file: 2.*2027-01-07.*1\.0\.0.*This replaces all current data/,
  );
  await app.press("restore.confirm");
  await expectDue(app, "increment", "13/06/2027");
  expect(await backUp(app)).toEqual(backup);
});

test("10. Bad backup", async ({ app }) => {
  await app.restore(EXAMPLE);
  const before = await backUp(app);
  await app.upload("restore.title", Buffer.from('{"hello": [1, 2, 3]}'));
  await expect(app.page.getByRole("alert")).toContainText(
    "Not a valid backup file",
  );
  await app.press("common.close");
  expect(await backUp(app)).toEqual(before);
});

test("11. Offline", async ({ app, context }) => {
  await app.button("profile.add").waitFor();
  await context.setOffline(true);
  await addProfile(app);
  await addRating(app, "2020", "average");
  await expectDue(app, "increment", "2021-06-01");
  await app.tab("rules");
  await expect(app.button("rules.standard")).toContainText(
    "Used by 1 employee",
  );
  expect((await backUp(app)).ratings).toHaveLength(1);
});

test("12. Cascade delete", async ({ app }) => {
  await app.restore(EXAMPLE);
  const before = await backUp(app);
  await app.tab("dashboard");
  await app.press("profile.edit");
  await app.press("profile.delete");
  await app.press("common.delete");
  await expect(app.control("button", "Omar Salim")).toBeVisible();
  expect(await backUp(app)).toMatchObject({
    profiles: [before.profiles[1]],
    servicePeriods: [before.servicePeriods[1]],
    ratings: [],
    promotions: [],
    letters: [],
    settings: { activeProfileId: null },
  });
});
