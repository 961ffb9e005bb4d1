import { wordingFor } from "../../src/i18n/wording";
import { listDues } from "../../src/services/dues";
import { recordOrder } from "../../src/services/grants";
import { loadOrder } from "../../src/services/orders";
import { shareCalendar } from "../../src/services/reports/calendar";
import { dueListReport } from "../../src/services/reports/dueReport";
import { orderReport } from "../../src/services/reports/orderReport";
import { printReport } from "../../src/services/reports/page";
import { statementReport } from "../../src/services/reports/statement";
import { careerOf, TODAY } from "../support/careers";
import { storeWith, testHost } from "../support/store";

const MARKUP = `<img src="x"> & {{name}} $t(app.name)`;
const english = wordingFor("en");

test("a user's text stays text in all three printed documents", async () => {
  const career = careerOf({
    profile: { name: MARKUP, jobTitle: MARKUP, employer: MARKUP },
    periods: [{ effect: "add", months: 1, legalRef: MARKUP }],
  });
  const pages = [];
  const context = await storeWith([career], {
    printer: {
      fonts: async () => ({ regular: "UkVH", bold: "Qk9M" }),
      print: async (page) => pages.push(page),
    },
  });
  const dues = listDues(
    await context.index.overview(),
    { from: null, to: null, scope: "both", employer: null },
    TODAY,
  );
  const order = { orderRef: MARKUP, orderDate: TODAY };
  await recordOrder(context, [{ profileId: "p", track: "promotion" }], {
    ...order,
    effectiveDate: "2024-02-01",
  });

  for (const report of [
    statementReport(english, career, TODAY),
    dueListReport(english, dues, MARKUP, TODAY),
    orderReport(english, order, MARKUP, await loadOrder(context, order)),
  ])
    await printReport(context.host, english, report, "printer");

  expect(pages).toHaveLength(3);
  for (const page of pages) {
    expect(page).not.toMatch(/<img|https?:/);
    expect(page).toContain(
      "&#60;img src=&#34;x&#34;&#62; &#38; {{name}} $t(app.name)",
    );
    expect(page).toContain("base64,UkVH");
    expect(page).toContain("2024-02-01");
  }
  expect(pages[2]).toMatch(/260,000.*296,000/s);
});

test("the calendar has both dates, a reminder two months ahead, and the name as text", async () => {
  const host = testHost();
  const name = "زينب, كاظم; \\ جواد عبد الرزاق إبراهيم 😀\nEND:VEVENT";
  await shareCalendar(
    host,
    wordingFor("ar"),
    careerOf({ profile: { name, lastIncrementDate: "2026-09-01" } }),
  );
  const text = host.files.last().toString();
  expect(
    Math.max(...text.split("\r\n").map((line) => Buffer.byteLength(line))),
  ).toBeLessThanOrEqual(75);
  const lines = text.replaceAll("\r\n ", "").split("\r\n");
  expect(
    lines.filter((line) => /^(DTSTART|TRIGGER|END:VEVENT)/.test(line)),
  ).toEqual([
    "DTSTART;VALUE=DATE:20240301",
    "TRIGGER:-P60D",
    "END:VEVENT",
    "DTSTART;VALUE=DATE:20270901",
    "TRIGGER:-P62D",
    "END:VEVENT",
  ]);
  expect(lines).toContain(
    "SUMMARY:العلاوة القادمة: زينب\\, كاظم\\; \\\\ جواد عبد الرزاق إبراهيم 😀 END:VEVENT",
  );
});
