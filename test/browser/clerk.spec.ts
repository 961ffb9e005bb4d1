import { expect } from "@playwright/test";
import readXlsxFile from "read-excel-file/universal";
import { backupOf } from "../../dev/samples/backupFile";
import { careerOf } from "../support/careers";
import { backUp, test } from "./fixtures";

const chip = (app, key) => app.control("radio", app.t(key));
const rowsIn = (html) => html.match(/<tr><td>/g).length;

const actOnAll = async (app, key) => {
  for (const step of ["bulk.select", "bulk.selectAll", "bulk.actions", key])
    await app.press(step);
};

test.describe("in Arabic", () => {
  test.use({ locale: "ar-IQ" });

  test("a clerk's month on 500 employees", async ({ app }) => {
    // One in twelve had the last increment in January.
    const roster = Array.from({ length: 500 }, (_, index) =>
      [
        `موظف ${index}`,
        `00${index}`,
        "السابعة",
        2,
        "1/9/2015",
        `${1 + (index % 28)}/${1 + (index % 12)}/2026`,
        "1/6/2024",
      ].join(";"),
    );
    await app.tab("settings");
    await app.press("roster.title");
    await app.upload(
      "roster.choose",
      Buffer.from(
        [
          "الاسم;رقم الحاسبة;الدرجة;المرحلة;تاريخ المباشرة;تاريخ آخر علاوة;تاريخ آخر ترفيع",
          ...roster,
        ].join("\r\n"),
      ),
    );
    await expect(app.button("roster.ruleSet")).toContainText(
      "الضوابط القانونية العراقية",
    );
    await app.press("roster.import", { total: 500 });

    await app.page.getByRole("button", { name: "42 هذا الشهر" }).click();
    await app.press("dues.output");
    expect(rowsIn(await app.printed("reports.to.printer"))).toBe(42);
    await app.press("dues.output");
    expect(
      (await readXlsxFile(await app.download("reports.to.excel")))[0].data,
    ).toHaveLength(43);

    await actOnAll(app, "orders.record");
    await app.fill({ "orders.number": "٤١٧" });
    await app.press("common.save");
    await app.fill({ "orders.opening": "تقرر ما يأتي" });
    const order = await app.printed("reports.to.printer");
    expect(rowsIn(order)).toBe(42);
    expect(order).toMatch(/تقرر ما يأتي.*302,000.*308,000/s);
    await app.press("common.back");
    await expect(app.text("لا يوجد مستحقون")).toBeVisible();
    await app.press("common.back");

    await app.press("profiles.tools");
    await app.press("orders.title");
    await app.page.getByRole("searchbox").fill("417");
    await app.page.getByRole("button", { name: "٤١٧" }).click();
    expect(await app.printed("reports.to.printer")).toBe(order);
    await app.press("common.back");
    await app.press("common.back");

    await app.press("profiles.tools");
    const exported = await app.download("roster.export");
    await app.press("profiles.tools");
    await app.press("roster.title");
    await app.upload("roster.choose", exported);
    await expect(chip(app, "roster.tabs.unchanged")).toContainText("500");
    await expect(app.button("roster.nothing")).toBeDisabled();
  });
});

test("the preview lists problems, and only the good rows go in", async ({
  app,
}) => {
  await app.tab("settings");
  await app.press("roster.title");
  await app.upload("roster.choose", Buffer.from("d0cf11e0a1b11ae1", "hex"));
  await expect(app.page.getByRole("alert")).toContainText("choose Save As");
  await app.upload("roster.choose", "test/roster/samples/problems.csv");
  await expect(chip(app, "roster.tabs.problems")).toContainText("5");
  await expect(app.text(/31\/02\/2015/)).toContainText("Enter a real date");
  await app.press("roster.import", { total: 2 });
  await expect(app.text("2 in all")).toBeVisible();
});

test("the clerk can match a column by hand", async ({ app }) => {
  await app.tab("settings");
  await app.press("roster.title");
  await app.upload(
    "roster.choose",
    Buffer.from("Name,Rank,Step,Appointment date\nHuda,7,2,2025-01-01"),
  );
  await expect(app.page.getByRole("alert")).toContainText(
    "No single column matches: Grade",
  );
  await app.choose("columns.currentGrade", "B · Rank");
  await app.press("roster.import", { total: 1 });
  await expect(app.control("button", "Huda")).toContainText("Grade 7, step 2");
});

test("the list scrolls to its end, and sorts by date", async ({ app }) => {
  const staff = Array.from({ length: 150 }, (_, index) =>
    careerOf({
      id: String(100 + index),
      profile: { appointmentDate: index === 70 ? "2001-01-01" : "2020-01-01" },
    }),
  );
  await app.restore(backupOf(staff, { activeProfileId: null }));
  await chip(app, "profiles.by.date").click();
  await expect(app.control("button", "Employee 170")).toBeInViewport();
  await chip(app, "profiles.by.name").click();
  await expect(async () => {
    await app.page.mouse.wheel(0, 4000);
    await expect(app.control("button", "Employee 249")).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
});

test("bulk actions apply to the search's matches, and are undone or confirmed", async ({
  app,
}) => {
  const staff = ["Health", "Health", "Water"].map((employer, index) =>
    careerOf({ id: `e${index}`, profile: { employer } }),
  );
  await app.restore(backupOf(staff, { activeProfileId: null }));
  await app.page.getByRole("searchbox").fill("health");

  await actOnAll(app, "records.add.letters");
  await app.fill({ "columns.letterDate": "2026-05-01" });
  await app.press("common.save");
  await expect(app.page.getByRole("status")).toContainText(
    "Letter added to 2 employees",
  );
  await actOnAll(app, "bulk.changeRules");
  await app.press("rules.iraq");
  await expect(app.page.getByRole("status")).toContainText("Rule set changed");
  await app.press("common.undo");
  expect(await backUp(app)).toMatchObject({
    letters: [{ profileId: "e0" }, { profileId: "e1" }],
    profiles: Array(3).fill({ ruleSetId: "standard" }),
  });

  await app.tab("dashboard");
  await actOnAll(app, "common.delete");
  await expect(app.page.getByRole("alertdialog")).toContainText(
    "Delete 2 employees?",
  );
  await app.press("common.delete");
  expect(await backUp(app)).toMatchObject({
    letters: [],
    profiles: [{ id: "e2" }],
  });
});
