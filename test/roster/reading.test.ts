import { randomBytes } from "node:crypto";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { inspectFile } from "../../dev/inspect/inspectFile";
import { BadCell, readRank } from "../../src/services/roster/cells";
import { openRoster } from "../../src/services/roster/open";
import { TODAY } from "../support/careers";
import { fileOf } from "../support/memoryFiles";
import { storeWith } from "../support/store";
import expected from "./samples/expected.json";
import { planOf, sample, workbookOf } from "./support";

const CLEAN = sample("clean.csv").toString().replaceAll("\r\n", "\n");
const HEADER = "Name,Grade,Step,Appointment date";
const read = (content) => inspectFile(fileOf(content), TODAY);
const withDates = (spell) => CLEAN.replace(/(\d{4})-(\d\d)-(\d\d)/g, spell);

test.each(Object.keys(expected))(
  "%s reads as expected.json says",
  async (name) => {
    expect(await read(sample(name))).toMatchObject(expected[name]);
  },
);

test("each problem has its row, column and cause", async () => {
  expect((await read(sample("problems.csv"))).problems).toEqual([
    {
      row: 3,
      column: "تاريخ التعيين",
      reason: "Enter a real date, such as 15/07/2026",
    },
    { row: 4, column: "الدرجة", reason: "This cannot be read as a number" },
    { row: 5, column: "الاسم", reason: "This is required" },
    {
      row: 6,
      column: "تاريخ التعيين",
      reason: "This date cannot be in the future",
    },
    {
      row: 7,
      column: "الرقم الوظيفي",
      reason: "An earlier row has the same employee number",
    },
  ]);
});

test.each([
  ...[";", "\t", "|", "؛", " , "].map((separator) => [
    `the separator ${JSON.stringify(separator)}`,
    `Staff list, 2027\n\n${CLEAN.replaceAll(",", separator)}`,
  ]),
  ["a sep= line", `sep=;\n${CLEAN.replaceAll(",", ";")}`],
  ["CRLF and a byte-order mark", `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`],
  ["CR", CLEAN.replaceAll("\n", "\r")],
  ["capitals", CLEAN.toUpperCase()],
  ["quotes", CLEAN.replace(/[^,\n]+/g, '"$&"')],
  [
    "a repeated header, empty rows and totals",
    `${CLEAN.replace("\nيوسف", `\n,,,\n${CLEAN.split("\n")[0]}\nقسم الحسابات\nيوسف`)}\nالمجموع,6\n`,
  ],
  ["day-first dates", withDates("$3.$2.$1")],
  ["month-first dates", withDates("$2/$3/$1")],
  [
    "dates with direction marks and times",
    withDates("\u200f$3\u200f/$2\u200f/$1 00:00"),
  ],
  ["serial dates", withDates((day) => Date.parse(day) / 86_400_000 + 25_569)],
  ["Eastern digits", CLEAN.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit])],
  ["numbers guarded for Excel", CLEAN.replace(/,(000\d+),/g, ',="$1",')],
])("a roster with %s reads like the clean one", async (_, content) => {
  expect(await read(content)).toMatchObject(expected["clean.csv"]);
});

test.each([
  7,
  "7",
  "07",
  "7.0",
  "٧",
  "۷",
  "الدرجة 7",
  "السابعة",
  "سابعه",
  "الدرجة السابعة",
  "Grade 7",
  "7th",
])("%p is seven", (cell) => {
  expect(readRank(cell)).toBe(7);
});

test.each(["7.5", "7/2", "7أ", "الخاصة", "#N/A"])(
  "%p is not guessed at",
  (cell) => expect(readRank(cell)).toBeInstanceOf(BadCell),
);

test.each([
  [["01/02/2020", "03/04/2020"], "dayFirst", ["2020-02-01", "2020-04-03"]],
  [["01/02/2020", "03/14/2020"], "monthFirst", ["2020-01-02", "2020-03-14"]],
  [
    ["01/02/2020", "03/14/2020", "15/03/2020"],
    "mixed",
    ["2020-03-14", "2020-03-15"],
  ],
  [
    ["01/02/2020", "03/14/2020", "15/03/2020", "16/03/2020"],
    "dayFirst",
    ["2020-02-01", "2020-03-15", "2020-03-16"],
  ],
])("the dates %p are read %s", async (dates, dateOrder, readings) => {
  const plan = await planOf(
    await storeWith(),
    [HEADER, ...dates.map((date, index) => `N${index},7,1,${date}`)].join("\n"),
  );
  expect(plan.dateOrder).toBe(dateOrder);
  expect(plan.rows.map(({ profile }) => profile.appointmentDate)).toEqual(
    readings,
  );
  expect(plan.problems).toHaveLength(dates.length - readings.length);
});

test.each([
  ["A,7,1,2015", ["yearOnly"]],
  ["A,7,1,1/2/15", ["shortYear"]],
  ["A,12,1,2015-01-01", ["range 1 10"]],
  ["A,7,12,2015-01-01", ["range 1 11"]],
  ["سعاد حميد", ["required", "required", "required"]],
  ["???? ???,7,1,2015-01-01", ["garbled"]],
])("the row %p is a problem", async (row, faults) => {
  const plan = await planOf(await storeWith(), `${HEADER}\n${row}`);
  expect([plan.rows, plan.problems.map(({ fault }) => fault)]).toEqual([
    [],
    faults,
  ]);
});

test("a month-first column beside a day-first one is not read day first", async () => {
  const plan = await planOf(
    await storeWith(),
    `${HEADER},Last promotion date\nA,7,1,01/10/2001,26/09/2024\nB,7,1,03/28/2009,20/03/2023`,
  );
  expect(plan).toMatchObject({
    dateOrder: "mixed",
    problems: [{ row: 2, fault: "ambiguousDate" }],
  });
});

test("the roster's sheet is found, the first day of work is preferred, and formatted zeros are kept", async () => {
  const workbook = await workbookOf({
    غلاف: [
      ["وزارة", "دائرة", "قسم"],
      ["أ", "ب", "ج"],
    ],
    ملاك: [
      [
        "اسم الأم",
        "اسم الموظف",
        "رقم الحاسبة",
        "الدرجة",
        "المرحلة",
        "تاريخ التعيين",
        "تأريخ المباشره",
      ],
      [
        "سعاد",
        "زينب",
        { value: 404, format: "000000" },
        7,
        2,
        new Date("2015-01-01"),
        new Date("2015-02-01"),
      ],
    ],
  });
  const { profiles } = await read(workbook);
  expect(profiles).toMatchObject([
    { name: "زينب", employeeNumber: "000404", appointmentDate: "2015-02-01" },
  ]);
  expect(JSON.stringify(profiles)).not.toContain("سعاد");
});

test("a spreadsheet error in a last date is a problem, not an empty cell", async () => {
  const parts = unzipSync(sample("office.xlsx"));
  const sheet = strFromU8(parts["xl/worksheets/sheet1.xml"]).replace(
    /<c r="J9".*?<\/c>/,
    '<c r="J9" t="e"><v>#REF!</v></c>',
  );
  const { problems } = await read(
    zipSync({ ...parts, "xl/worksheets/sheet1.xml": strToU8(sheet) }),
  );
  expect(problems).toMatchObject([{ row: 9, column: "تاريخ الدرجة الحالية" }]);
});

test("two different columns under one heading wait for the clerk's choice", async () => {
  const context = await storeWith();
  const content = "Name,Grade,Grade,Step,Appointment date\nA,8,7,1,2015-01-01";
  await expect(planOf(context, content)).rejects.toMatchObject({
    reason: "unmatchedColumns",
    details: { fields: "currentGrade" },
  });
  const [table] = (await openRoster(fileOf(content))).tables;
  const plan = await planOf(context, content, {
    table: { ...table, columns: { ...table.columns, currentGrade: 2 } },
  });
  expect(plan.rows[0].profile.currentGrade).toBe(7);
});

const manyRows = (count) => [
  HEADER.split(","),
  ...Array.from({ length: count }, (_, index) => [
    `N${index}`,
    7,
    1,
    "2015-01-01",
  ]),
];

const claimingSize = (size) => {
  const zip = Buffer.from(
    zipSync({ "xl/worksheets/sheet1.xml": randomBytes(1 << 20) }),
  );
  zip.writeUInt32LE(size, zip.lastIndexOf("PK\x01\x02") + 24);
  return zip;
};

test.each([
  ["oldExcel", () => Buffer.from("d0cf11e0a1b11ae1", "hex")],
  ["notUtf8", () => Buffer.from(`\ufeff${CLEAN}`, "utf16le")],
  ["notUtf8", () => Buffer.from("c7e1c7d3e32cc7e1cfd1ccc9", "hex")],
  ["notARoster", () => ""],
  ["notARoster", () => sample("office.xlsx").subarray(0, 3000)],
  ["brokenQuotes", () => CLEAN.replace("مرتضى", '"مرتضى')],
  ["fileTooLarge", () => Buffer.alloc(20 * 1024 * 1024 + 1)],
  ["unzippedTooLarge", () => claimingSize(201 * 1024 * 1024)],
  ["tooManyProfiles", () => manyRows(10_001).join("\n")],
  ["tooManyProfiles", () => workbookOf({ Staff: manyRows(13_000) })],
])("a file is refused as %s", async (reason, content) => {
  await expect(openRoster(fileOf(await content()))).rejects.toMatchObject({
    reason,
  });
});
