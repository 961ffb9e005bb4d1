import { expect } from "@playwright/test";
import { backupOf } from "../../dev/samples/backupFile";
import { careerOf } from "../support/careers";
import {
  addProfile,
  backUp,
  expectDue,
  newRecord,
  openRecords,
  swipeAway,
  test,
} from "./fixtures";

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

test.describe("in Arabic", () => {
  test.use({ locale: "ar-IQ" });

  test("a teacher who knows her appointment and grade reaches both dates in one form, and keeps them", async ({
    app,
  }) => {
    await app.press("profile.add");
    await app.fill({
      "profile.name": "هدى عباس",
      "columns.appointmentDate": "١٥/٩/٢٠١٠",
    });
    await app.choose("profile.certificate", "بكالوريوس");
    await expect(app.field("profile.currentGrade")).toHaveValue("7");
    await app.fill({ "profile.currentGrade": "٥" });
    await expect(app.field("profile.currentStep")).toHaveValue("9");
    await app.fill({ "profile.currentStep": "٣" });
    for (const label of ["تقدير آخر علاوة", "تقدير آخر ترفيع"])
      await app.text(label).click();
    await app.press("common.save");
    await expectDue(app, "increment", "2027-09-15", "upcoming");
    await expectDue(app, "promotion", "2028-09-15");

    await app.text("اعتماد هذه الضوابط").click();
    await expectDue(app, "promotion", "2029-09-15");
    await app.page.reload();
    await expectDue(app, "promotion", "2029-09-15");
  });

  test("a penalty moves the dates, a letter brings them back, and a swipe takes it away", async ({
    app,
  }) => {
    await addProfile(app, {
      "columns.lastIncrementDate": "2026-03-01",
      "columns.lastPromotionDate": "2024-03-01",
    });
    await newRecord(app, "letters", { "columns.letterDate": "1/5/2026" });
    await app.choose("columns.letterKind", "لفت نظر");
    await expect(app.field("letter.delay")).toHaveValue("3");
    await app.press("common.save");
    await expectDue(app, "increment", "2027-06-01");
    await expectDue(app, "promotion", "2028-06-01");

    await newRecord(app, "letters", { "columns.letterDate": "1/8/2026" });
    await expect(app.text("إلغاء عقوبة: لفت نظر")).toHaveCount(2);
    await app.press("common.save");
    await expect(app.text("ألغى عقوبة: لفت نظر")).toBeVisible();
    await expectDue(app, "increment", "2027-03-01");
    await expectDue(app, "promotion", "2028-03-01");

    await app.tab("records");
    await swipeAway(app, app.button("letterKinds.thanks"), true);
    await expectDue(app, "increment", "2027-06-01");
  });
});

test("a grant uses a period once, a double tap saves once, and deleting puts everything back", async ({
  app,
}) => {
  await app.restore(
    backupOf([
      careerOf({
        profile: { lastIncrementDate: "2026-03-01" },
        periods: [{ type: "military_service", effect: "add", months: 18 }],
      }),
    ]),
  );
  const before = await backUp(app);
  await expectDue(app, "increment", "2026-03-01");
  await app.onCard("increment", "dashboard.recordGranted");
  await expect(app.control("checkbox", "Military service")).toBeChecked();
  await app
    .button("common.save")
    .evaluate((button) => [button.click(), button.click()]);
  await expectDue(app, "increment", "2026-09-01");
  expect(await backUp(app)).toMatchObject({
    promotions: [{ toStep: 2 }],
    servicePeriods: [
      { usedForIncrementOn: "2026-03-01" },
      { type: "carried_over", months: 6 },
    ],
  });

  await openRecords(app, "promotions");
  await app.press("tracks.increment");
  await app.press("common.delete");
  expect(await backUp(app)).toEqual(before);
});

test("typing in the last promotion does not promote again, and changing a grant's kind changes its move", async ({
  app,
}) => {
  await addProfile(app, {
    "profile.currentGrade": "7",
    "columns.lastIncrementDate": "2026-03-01",
    "columns.lastPromotionDate": "2024-03-01",
  });
  await newRecord(app, "promotions", {
    "promotion.date": "2024-03-01",
    "promotion.fromStep": "4",
  });
  await app.press("common.save");
  await expectDue(app, "promotion", "2028-03-01");

  await app.onCard("promotion", "dashboard.recordGranted");
  await app.press("common.save");
  await app.tab("records");
  await app.page.getByRole("button", { name: "2028" }).click();
  await app.press("tracks.increment");
  await app.press("common.save");
  expect((await backUp(app)).profiles).toMatchObject([
    { currentGrade: 7, currentStep: 4, lastPromotionDate: "2024-03-01" },
  ]);
});

test("two quick deletes can both be undone, also after a change of profile", async ({
  app,
}) => {
  const ratings = [
    { year: 2021, value: "weak", note: "kept" },
    { year: 2022, value: "good" },
  ];
  await app.restore(
    backupOf([careerOf({ ratings }), careerOf({ id: "other" })]),
  );
  const before = await backUp(app);
  await openRecords(app, "ratings");
  await swipeAway(app, app.control("button", "2021"));
  await swipeAway(app, app.control("button", "2022"));
  await app.tab("dashboard");
  await app.openProfiles();
  await app.control("button", "Employee other").click();
  await app.press("common.undo");
  await app.press("common.undo");
  expect(byId((await backUp(app)).ratings)).toEqual(byId(before.ratings));
});

test("the undo goes away by itself", async ({ app }) => {
  await app.restore(
    backupOf([careerOf({ ratings: [{ year: 2021, value: "weak" }] })]),
  );
  await openRecords(app, "ratings");
  await swipeAway(app, app.control("button", "2021"));
  await expect(app.button("common.undo")).toBeVisible();
  await expect(app.button("common.undo")).toBeHidden();
  await expect(app.text("No ratings")).toBeVisible();
});

test("catching up records the ticked grants with one undo", async ({ app }) => {
  await addProfile(app);
  await app.press("catchUp.offer");
  await app.control("checkbox", "Promotion").click();
  await app.press("catchUp.record", { total: 6 });
  await expectDue(app, "increment", "2027-03-01");
  await expectDue(app, "promotion", "2024-03-01");
  await app.press("common.undo");
  await expectDue(app, "increment", "2021-03-01");
});

test("the ladder asks for a missing last date first, then shows retirement", async ({
  app,
}) => {
  await addProfile(app, { "profile.currentStep": "4" });
  await app.press("ladder.title");
  await app.press("dashboard.addLastDate.increment");
  await expect(app.field("columns.lastIncrementDate")).toBeFocused();
  await app.press("common.more");
  await app.fill({
    "columns.lastIncrementDate": "1.3.2023",
    "columns.birthDate": "1975-07-01",
  });
  await app.press("common.save");
  await expect(app.text("2035-07-01")).toBeVisible();
  await expect(app.text(/^Grade\s5, step\s4$/)).toBeVisible();
});

test("a form says why a fourth letter changes nothing, and asks before leaving", async ({
  app,
}) => {
  const letters = ["04", "05", "06"].map((month) => ({
    kind: "thanks",
    months: 1,
    date: `2026-${month}-01`,
  }));
  await app.restore(
    backupOf([
      careerOf({ profile: { lastIncrementDate: "2026-03-01" }, letters }),
    ]),
  );
  await newRecord(app, "letters", { "columns.letterDate": "2026-07-01" });
  await expect(app.text("Only three letters of thanks").first()).toBeVisible();
  await app.press("common.back");
  await app.press("form.keepEditing");
  await expect(app.field("columns.letterDate")).toHaveValue("2026-07-01");
});

test("a past leave is preset as counted in the increment but not in the promotion", async ({
  app,
}) => {
  await addProfile(app, {
    "columns.lastIncrementDate": "2026-03-01",
    "columns.lastPromotionDate": "2024-03-01",
  });
  await newRecord(app, "servicePeriods", {
    "period.startDate": "2025-01-01",
    "period.endDate": "2025-02-28",
  });
  await app.choose("period.type", "Unpaid leave");
  await expect(
    app.control("checkbox", "Yes, in the last increment"),
  ).toBeChecked();
  await app.press("common.save");
  await expectDue(app, "increment", "2027-03-01");
  await expectDue(app, "promotion", "2028-05-01");
});

test("retyping a saved leave's end date keeps it counted, and moving it past the last date does not", async ({
  app,
}) => {
  const leave = {
    type: "unpaid_leave",
    effect: "subtract",
    startDate: "2025-01-01",
    endDate: "2025-02-28",
    usedForIncrementOn: "2026-03-01",
  };
  await app.restore(
    backupOf([
      careerOf({
        profile: { lastIncrementDate: "2026-03-01" },
        periods: [leave],
      }),
    ]),
  );
  await openRecords(app, "servicePeriods");
  await app.press("periodTypes.unpaid_leave");
  const counted = app.control("checkbox", "Yes, in the last increment");
  await app.fill({ "period.endDate": "2026-06-30" });
  await expect(counted).not.toBeChecked();
  await app.fill({ "period.endDate": "2025-02-28" });
  await expect(counted).toBeChecked();
});

test("errors show beside their fields and clear as they are mended", async ({
  app,
}) => {
  const errors = app.page.getByRole("alert");
  await addProfile(app, {
    "profile.name": "x".repeat(81),
    "columns.appointmentDate": "2031-01-01",
  });
  await expect(errors).toHaveText([
    "Use at most 80 characters",
    "This date cannot be in the future",
  ]);
  await app.fill({
    "profile.name": "Omar",
    "columns.appointmentDate": "2020-03-01",
    "columns.lastIncrementDate": "2019-01-01",
  });
  await expect(errors).toHaveText([
    "This date cannot be before the appointment",
  ]);
  await app.press("form.pickDate", { label: "Last increment date" });
  await app.page.getByLabel("Browser date picker").fill("2021-03-01");
  await app.press("common.done");
  await app.press("common.save");

  await newRecord(app, "servicePeriods");
  await app.press("common.save");
  await expect(errors).toHaveText(["Enter the dates or a duration"]);
  await app.fill({ "period.months": "2" });
  await expect(errors).toHaveCount(0);
  await app.fill({ "period.startDate": "2021-01-01" });
  await expect(errors).toHaveText([
    "Enter either dates or a duration, not both",
  ]);
});

test("a rule set's salaries can be edited, and it cannot be deleted while in use", async ({
  app,
}) => {
  await app.restore(backupOf([careerOf({ rules: "iraq" })]));
  await app.tab("rules");
  await app.press("rules.iraq");
  await app.press("rules.delete");
  await expect(app.page.getByRole("alert")).toContainText(
    "in use and cannot be deleted",
  );
  await app.press("rules.more");
  await app.page.getByLabel("Step 1: Grade 8").fill("300,000");
  await app.press("common.save");
  await app.tab("dashboard");
  await expect(app.text("303,000 IQD")).toBeVisible();
});

test("the language mirrors the layout, and a restore brings its own", async ({
  app,
}) => {
  const firstTab = app.page.getByRole("tab").first();
  await app.tab("settings");
  await app.choose("settings.language", "العربية");
  await expect(firstTab).toContainText("الرئيسية");
  expect((await firstTab.boundingBox()).x).toBeGreaterThan(180);
  await app.control("button", "اللغة").click();
  await app.control("radio", "English").click();
  await app.restore(
    backupOf([careerOf()], { language: "ar", dateFormat: "long" }),
  );
  await expect(app.text("1 آذار 2021")).toBeVisible();
});

test("the statement and the calendar file leave through the platform", async ({
  app,
}) => {
  await addProfile(app);
  await app.press("reports.statement");
  expect(await app.printed("reports.to.pdf")).toMatch(
    /Omar Salim.*2021-03-01.*2024-03-01/s,
  );
  expect(String(await app.download("reports.calendar"))).toContain(
    "DTSTART;VALUE=DATE:20240301",
  );
});
