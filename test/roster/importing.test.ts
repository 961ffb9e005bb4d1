import { execFileSync } from "node:child_process";
import { buildSync } from "esbuild";
import { strFromU8, unzipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { sampleCareers } from "../../dev/samples/careers";
import { wordingFor } from "../../src/i18n/wording";
import { loadCareer, undoChange } from "../../src/services/careers";
import { recordOrder } from "../../src/services/grants";
import {
  exportRoster,
  exportRosterTemplate,
} from "../../src/services/roster/export";
import { openRoster } from "../../src/services/roster/open";
import { careerOf, TODAY } from "../support/careers";
import { fileOf } from "../support/memoryFiles";
import { everyRow, scratchPath, storeWith } from "../support/store";
import { importAll, sample, workbookOf } from "./support";

const HEADER =
  "Name,Employee number,Grade,Step,Appointment date,Last increment date,Last promotion date";
const zainab = (more) =>
  careerOf({
    rules: "iraq",
    profile: {
      name: "زينب عبد الله",
      employeeNumber: "0042",
      employer: "Health",
      currentGrade: 7,
      currentStep: 2,
      lastIncrementDate: "2026-01-01",
      lastPromotionDate: "2025-01-01",
    },
    ...more,
  });
const ROW = "زينب عبد الله,0042,7,2,2020-03-01,2026-01-01,2025-01-01";
const dueDates = async ({ index }) =>
  (await index.overview()).dues.map(({ profile, track, dueDate }) =>
    [profile.employeeNumber, track, dueDate].join(" "),
  );

test("the same people in another file change nothing, and an import can be undone", async () => {
  const context = await storeWith();
  const empty = await everyRow(context);
  const { change } = await importAll(context, sample("clean.csv"));
  expect(await importAll(context, sample("office.xlsx"))).toMatchObject({
    statuses: Array(6).fill("unchanged"),
    change: [],
  });
  await undoChange(context, change);
  expect(await everyRow(context)).toEqual(empty);
});

test.each([
  [
    "its number",
    "New Name,0042,7,3,2020-03-01,,",
    { name: "New Name", employeeNumber: "0042" },
  ],
  [
    "a number that lost its zeros",
    "New Name,42,7,3,2020-03-01,,",
    { name: "New Name", employeeNumber: "0042" },
  ],
  [
    "name and appointment date",
    "زينب عبدالله,,7,3,2020-03-01,,",
    { employeeNumber: "0042" },
  ],
])(
  "a row updates a profile by %s, and erases nothing",
  async (_, row, expected) => {
    const career = zainab({ ratings: [{ year: 2021, value: "good" }] });
    const context = await storeWith([career]);
    expect((await importAll(context, `${HEADER}\n${row}`)).statuses).toEqual([
      "changed",
    ]);
    expect(await loadCareer(context, "p")).toMatchObject({
      profile: {
        ...expected,
        currentStep: 3,
        employer: "Health",
        lastIncrementDate: "2026-01-01",
      },
      ratings: career.ratings,
    });
  },
);

test("a namesake with another number is a new employee, and one without a number is a problem", async () => {
  const plan = await importAll(
    await storeWith([zainab()]),
    [HEADER, ROW.replace("0042", "0099"), ROW, ROW.replace("0042", "")].join(
      "\n",
    ),
  );
  expect(plan).toMatchObject({
    statuses: ["new", "unchanged"],
    problems: [{ row: 4, fault: "repeatedPerson" }],
  });
});

test("an old roster does not move a profile back behind a grant recorded since", async () => {
  const context = await storeWith([zainab()]);
  await recordOrder(context, [{ profileId: "p", track: "increment" }], {
    orderRef: "1",
    orderDate: TODAY,
    effectiveDate: null,
  });
  const plan = await importAll(
    context,
    `${HEADER},Next increment date\n${ROW},2027-01-01`,
  );
  expect(plan).toMatchObject({
    rows: [{ flags: ["outdated"], disagreements: [] }],
    change: [],
  });
});

test.each([
  ["noLastDates", "Huda,7,7,2,2020-03-01,,"],
  ["staleLastDates", ROW.replace("7,2", "7,3")],
  ["futureLastDate", ROW.replace("2026-01-01", "2027-06-01")],
])("a row is flagged %s", async (flag, row) => {
  expect(
    (await importAll(await storeWith([zainab()]), `${HEADER}\n${row}`)).rows[0]
      .flags,
  ).toEqual([flag]);
});

test("a later last date uses up the periods that counted", async () => {
  const context = await storeWith([
    zainab({ periods: [{ effect: "add", months: 2 }] }),
  ]);
  await importAll(
    context,
    `${HEADER}\n${ROW.replace("2,2020-03-01,2026-01-01", "3,2020-03-01,2026-11-01")}`,
  );
  expect(await dueDates(context)).toEqual([
    "0042 increment 2027-11-01",
    "0042 promotion 2028-11-01",
  ]);
});

test("the office's dates are kept as labelled periods, once, unless declined", async () => {
  const content = `${HEADER},تاريخ العلاوة القادمة,تاريخ الترفيع القادم\n${ROW},2026-11-01,2029-04-11`;
  const context = await storeWith([zainab()]);
  await importAll(context, content, { "2 promotion": false });
  expect(await dueDates(context)).toEqual([
    "0042 increment 2026-11-01",
    "0042 promotion 2029-01-01",
  ]);
  await importAll(context, content);
  expect((await loadCareer(context, "p")).servicePeriods).toMatchObject([
    {
      type: "carried_over",
      appliesTo: "increment",
      effect: "add",
      months: 2,
      days: 0,
      note: "Office date",
    },
    {
      type: "carried_over",
      appliesTo: "promotion",
      effect: "subtract",
      months: 3,
      days: 10,
      note: "Office date",
    },
  ]);
  expect((await importAll(context, content)).statuses).toEqual(["unchanged"]);
});

test("seniority months top up the letters that the app already has", async () => {
  const context = await storeWith([
    zainab({ letters: [{ kind: "thanks", date: "2025-05-01", months: 1 }] }),
  ]);
  const content = `${HEADER},القدم\n${ROW},4 أشهر`;
  await importAll(context, content);
  expect(await dueDates(context)).toEqual([
    "0042 increment 2027-01-01",
    "0042 promotion 2028-09-01",
  ]);
  expect((await importAll(context, content)).statuses).toEqual(["unchanged"]);
});

test("the letters sheet adds each letter once", async () => {
  const workbook = await workbookOf({
    Letters: [
      ["الرقم الوظيفي", "الاسم", "نوع الكتاب", "تاريخ الكتاب"],
      ["0042", null, "كتاب شكر", new Date("2026-02-01")],
      [null, "زينب عبدالله", "شكر", "1/2/2026"],
      ["7", null, "انذار", "1/2/2026"],
    ],
    Roster: [HEADER.split(","), ROW.split(",")],
  });
  const context = await storeWith();
  expect((await importAll(context, workbook)).problems).toMatchObject([
    { sheet: "Letters", row: 4, fault: "unknownPerson" },
  ]);
  expect((await importAll(context, workbook)).statuses).toEqual(["unchanged"]);
  expect(await dueDates(context)).toEqual([
    "0042 increment 2026-11-01",
    "0042 promotion 2028-11-01",
  ]);
});

describe.each(["ar", "en"])("in %s", (language) => {
  const odd = [
    "=1+1",
    "@x <b>&amp;",
    "_x0041_",
    "Total",
    "two  spaces",
    'a "b"',
  ].map((name, index) =>
    careerOf({ id: `odd${index}`, rules: "iraq", profile: { name } }),
  );

  test("an exported roster imports back unchanged, and gives an empty app the same dates", async () => {
    const context = await storeWith([...sampleCareers(150, TODAY), ...odd]);
    await exportRoster(context, wordingFor(language));
    const workbook = context.host.files.last();
    expect(await importAll(context, workbook)).toMatchObject({
      problems: [],
      statuses: Array(156).fill("unchanged"),
      change: [],
    });

    const other = await storeWith();
    await importAll(other, workbook);
    expect(await dueDates(other)).toEqual(await dueDates(context));
  });

  test("the workbook has real dates, its language's direction, and no formula", async () => {
    const context = await storeWith(odd.slice(0, 1));
    await exportRoster(context, wordingFor(language));
    const workbook = new Uint8Array(context.host.files.last());
    const xml = strFromU8(unzipSync(workbook)["xl/worksheets/sheet1.xml"]);
    expect(xml.includes('rightToLeft="1"')).toBe(language === "ar");
    expect(xml).not.toContain("<f>");
    expect((await readXlsxFile(workbook))[0].data[1]).toEqual(
      expect.arrayContaining(["=1+1", new Date("2020-03-01")]),
    );
  });

  test("every column of the template is recognised", async () => {
    const context = await storeWith();
    await exportRosterTemplate(context, wordingFor(language));
    const { tables, letters } = await openRoster(
      fileOf(context.host.files.last()),
    );
    for (const { columns } of [tables[0], letters[0]])
      expect(Object.values(columns)).toEqual(
        Object.keys(columns).map((_, index) => index),
      );
  });
});

test("a 5,000-row workbook is written and imported with no Worker, crypto or Buffer, showing progress", () => {
  const bundle = scratchPath("roster.js");
  const contents = [
    "context",
    "roster/open",
    "roster/plan",
    "roster/commit",
    "roster/export",
  ]
    .map((name) => `export * from "./src/services/${name}";`)
    .join("");
  buildSync({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    platform: "browser",
    globalName: "services",
    outfile: bundle,
  });
  const output = execFileSync(process.execPath, [
    "--import",
    "tsx",
    require.resolve("./bareRuntime"),
    bundle,
  ]);
  const { absent, stored, progress } = JSON.parse(output);
  expect(absent).toEqual(["undefined", "undefined", "undefined"]);
  expect(stored).toBe(5000);
  expect(new Set(progress).size).toBeGreaterThan(10);
});
