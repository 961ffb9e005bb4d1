import { loadCareer } from "../../src/services/careers";
import { careerOf } from "../support/careers";
import { storeWith } from "../support/store";
import { importAll, planOf, workbookOf } from "./support";

const HEADER =
  "الاسم,الرقم الوظيفي,الدرجة,المرحلة,تاريخ التعيين,تاريخ آخر علاوة";
const MOHAMMED = "محمد علي,100,7,3,1/3/2020,1/3/2026";
const mohammed = (more) =>
  careerOf({
    profile: {
      name: "محمد علي",
      employeeNumber: "100",
      currentGrade: 7,
      currentStep: 3,
      lastIncrementDate: "2026-03-01",
    },
    ...more,
  });

const planLines = async (lines, stored = []) =>
  planOf(await storeWith(stored), lines.join("\n"));
const sheetOf = (...lines) => lines.map((line) => line.split(","));

test("a header of two rows is read as one", async () => {
  const plan = await planLines([
    "الاسم,الدرجة,,المرحلة,,آخر ترفيع,,التواريخ,",
    ",السابقة,الحالية,السابقة,الحالية,رقم الأمر,التاريخ,تاريخ التعيين,تاريخ آخر علاوة",
    "هدى,6,4,5,2,41250,1/3/2025,1/9/2010,1/3/2026",
  ]);
  const profile = {
    currentGrade: 4,
    currentStep: 2,
    appointmentDate: "2010-09-01",
    lastPromotionDate: "2025-03-01",
    lastIncrementDate: "2026-03-01",
  };
  expect(plan).toMatchObject({ problems: [], rows: [{ row: 3, profile }] });
});

test("a hint in brackets is ignored, and a qualifier is not", async () => {
  const plan = await planLines([
    "الاسم,الدرجة الوظيفية (السابقة),الدرجة,المرحلة (1-11),تاريخ المباشرة (بعد الإجازة),تاريخ التعيين (يوم/شهر/سنة),القدم (سنة)",
    "هدى,8,7,2,1/1/2024,1/9/2010,2",
  ]);
  expect(plan.rows).toMatchObject([
    {
      profile: { currentGrade: 7, appointmentDate: "2010-09-01" },
      disagreements: [],
    },
  ]);
});

test("captions are skipped, and an employee who looks like one is not", async () => {
  const plan = await planLines([
    HEADER,
    "الملاك الدائم",
    "وحدة محمود,11,7,3,43891",
    "وحدة فهد,12,7,3,",
    ",مديرية التربية,7,3,43891",
    "مسؤول الأفراد,,,المدير العام",
    "المجموع,,14,6",
  ]);
  expect(plan).toMatchObject({
    rows: [{ row: 3 }],
    problems: [{ row: 4 }, { row: 5 }],
  });
});

test("one slip does not turn a long file month first", async () => {
  const rows = Array.from(
    { length: 60 },
    (_, index) => `موظف ${index},,7,3,1/${index === 9 ? 13 : 9}/2020`,
  );
  expect((await planLines([HEADER, ...rows])).dateOrder).toBe("mixed");
});

test.each([
  [["محمد علي,200,9,5,1/3/2020"], "otherNumber"],
  [["زينب كريم,100,7,3,1/9/2015"], "otherPerson"],
  [["هدى,0042,7,3,1/9/2015", "هدى,42,7,3,1/9/2015"], "repeatedNumber"],
])("%p neither overwrites nor duplicates anyone", async (rows, fault) => {
  expect(
    (await planLines([HEADER, ...rows], [mohammed()])).problems,
  ).toMatchObject([{ fault }]);
});

test("a corrected number updates the employee, and a placeholder is no number", async () => {
  const plan = await planLines(
    [
      HEADER,
      MOHAMMED.replace("100", "200"),
      "هدى,0,7,3,1/9/2015",
      "نور,بدون,7,3,1/9/2015",
    ],
    [mohammed()],
  );
  expect(
    plan.rows.map(({ profile }) => [
      profile.id === "p",
      profile.employeeNumber,
    ]),
  ).toEqual([
    [true, "200"],
    [false, null],
    [false, null],
  ]);
});

test.each([
  [
    "a letter entered since",
    "1/3/2027",
    { letters: [{ kind: "special_thanks", date: "2026-05-01", months: 6 }] },
  ],
  ["the grant just made", "1/3/2026", {}],
])("a stale office date does not by default undo %s", async (_, next, more) => {
  const plan = await importAll(
    await storeWith([mohammed(more)]),
    `${HEADER},تاريخ العلاوة القادمة\n${MOHAMMED},${next}`,
  );
  expect(plan).toMatchObject({
    rows: [{ disagreements: [{ advised: false }] }],
    change: [],
  });
});

test("every letters sheet is read, and no letter goes to a doubtful owner or counts twice", async () => {
  const letters =
    "الرقم الوظيفي,الاسم,نوع الكتاب,تاريخ الكتاب,رقم الكتاب,الأشهر";
  const context = await storeWith([
    mohammed({
      letters: [{ kind: "salary_cut", date: "2026-06-01", months: 5 }],
    }),
  ]);
  const workbook = await workbookOf({
    الملاك: sheetOf(HEADER, MOHAMMED, "محمد علي,101,7,3,31/2/2020"),
    الشكر: sheetOf(
      letters,
      "100,,شكر,1/5/2026,77",
      "100,,شكر,1/5/2026,77",
      "100,زينب,شكر,2/5/2026",
    ),
    العقوبات: sheetOf(
      letters,
      ",محمد علي,توبيخ,1/6/2026",
      "100,,قطع الراتب,1/6/2026,,10",
    ),
  });
  expect(
    (await importAll(context, workbook)).problems.map(({ fault }) => fault),
  ).toEqual(["date", "otherPerson", "ambiguousPerson"]);
  expect((await loadCareer(context, "p")).letters).toMatchObject([
    { kind: "salary_cut", months: 10 },
    { kind: "thanks" },
  ]);
});
