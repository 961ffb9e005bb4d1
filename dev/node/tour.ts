import type { ParseKeys } from "i18next";
import { RECORD_LISTS } from "../../src/types/career";
import type { Language } from "../../src/types/settings";
import { backupOf } from "../samples/backupFile";
import { showcase } from "../samples/showcase";
import type { Driver } from "./driver";

/** Called on each screen, with a name for it. */
type Look = (name: string) => Promise<void>;

const ROSTER = `الاسم,الرقم الوظيفي,الدرجة,المرحلة,تاريخ التعيين,تاريخ آخر علاوة,تاريخ العلاوة القادمة,اسم الأم
هدى عباس حسن,71,8,4,1/9/2022,1/9/2026,1/6/2027,سعاد
علي كريم جاسم,72,الخاصة,2,31/2/2015,,,
عمر سليم,900006,7,2,1/3/2020,1/3/2021,,`;

const stepsFor = (app: Driver, look: Look) => {
  const back = () => app.press("common.back");
  return {
    back,
    /** Opens a screen, looks at it, and returns. */
    peek: async (
      key: ParseKeys,
      name: string,
      closeWith: ParseKeys = "common.back",
    ) => {
      await app.press(key);
      await look(name);
      await app.press(closeWith);
    },
    switchTo: async (number: string) => {
      await app.openProfiles();
      await app.page.getByRole("searchbox").fill(number);
      await app.page
        .getByRole("button", { name: /\d{6}/ })
        .nth(1)
        .waitFor({ state: "hidden" });
      await app.page.getByRole("button", { name: number }).click();
    },
  };
};

const firstRun = async (app: Driver, look: Look) => {
  await app.button("profile.add").waitFor();
  await look("profiles-empty");
  await app.tab("records");
  await look("records-no-profile");
  await app.press("profiles.goTo");
  await app.press("profile.add");
  await app.fill({
    "columns.appointmentDate": "15/9/2010",
    "columns.startGrade": "7",
  });
  await app.press("common.more");
  await app.press("common.save");
  await look("profile-edit");
  await app.press("common.back");
  await look("discard");
  await app.press("form.discard");
};

const oneEmployee = async (app: Driver, look: Look) => {
  const { back, peek } = stepsFor(app, look);
  await look("dashboard");
  await app.onCard("increment", "dashboard.showCalculation");
  await look("calculation");
  await back();
  await peek("dashboard.recordGranted", "grant");
  await peek("ladder.title", "ladder");
  await app.tab("records");
  for (const list of RECORD_LISTS) {
    await app.press(`records.segments.${list}`);
    await look(`records-${list}`);
    await app.page.getByRole("button", { name: "2026" }).first().click();
    await app.press("common.more");
    await look(`edit-${list}`);
    await back();
  }
};

const otherCareers = async (app: Driver, look: Look) => {
  const { back, peek, switchTo } = stepsFor(app, look);
  await app.tab("dashboard");
  for (const [index, name] of [
    "new-hire",
    "veteran",
    "blocked",
    "no-dates",
  ].entries()) {
    await switchTo(String(900002 + index));
    await look(`dashboard-${name}`);
    await peek("ladder.title", `ladder-${name}`);
  }
  await switchTo("900006");
  await app.press("catchUp.offer");
  await look("catch-up");
  await back();
  await app.tab("records");
  await look("records-empty");
};

const rulesAndSettings = async (app: Driver, look: Look) => {
  const { back, peek } = stepsFor(app, look);
  await app.tab("rules");
  await look("rules");
  await peek("rules.standard", "rule-set-built-in");
  await app.press("rules.iraq");
  await app.press("rules.more");
  await look("rule-set-edit");
  await back();
  await peek("sources.title", "sources");
  await app.tab("settings");
  await look("settings");
  await peek("settings.dateFormat", "choice-sheet", "common.close");
  await peek("erase.title", "erase");
  await app.upload("restore.title", Buffer.from(JSON.stringify(backupOf([]))));
  await app.button("restore.confirm").waitFor();
  await look("restore");
  await app.press("common.cancel");
};

const clerk = async (app: Driver, look: Look) => {
  const { back, peek } = stepsFor(app, look);
  await app.press("roster.title");
  await look("roster-pick");
  await app.upload("roster.choose", Buffer.from(ROSTER));
  for (const tab of ["problems", "officeDates", "changed"] as const) {
    await app.control("radio", app.t(`roster.tabs.${tab}`)).click();
    await look(`roster-${tab}`);
  }
  await peek("roster.columns", "roster-columns");
  await app.tab("dashboard");
  await app.openProfiles();
  await app.page.getByRole("button", { name: /^\d+ / }).first().waitFor();
  await look("profiles");
  await app.press("profiles.tools");
  await app.press("dues.title");
  await look("due-list");
  await app.press("bulk.select");
  await app.press("bulk.selectAll");
  await look("due-selected");
  await app.press("bulk.actions");
  await look("bulk-actions");
  await peek("records.add.letters", "bulk-letter");
  await app.press("bulk.actions");
  await app.press("orders.record");
  await app.fill({ "orders.number": "417" });
  await look("bulk-grant");
  await app.press("common.save");
  await app.field("orders.opening").waitFor();
  await look("order");
  await back();
  await back();
  await app.press("profiles.tools");
  await peek("orders.title", "orders");
};

/** Walks from an empty install through every screen. */
export const tourScreens = async (
  app: Driver,
  language: Language,
  look: Look,
) => {
  await firstRun(app, look);
  await app.restore(backupOf(showcase(language)));
  await app.page.getByRole("status").waitFor({ state: "hidden" });
  for (const leg of [oneEmployee, otherCareers, rulesAndSettings, clerk])
    await leg(app, look);
};
