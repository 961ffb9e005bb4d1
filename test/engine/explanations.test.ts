import { calculate } from "../../src/engine/calculate";
import { buildLadder } from "../../src/engine/ladder";
import { salaryAfterNext } from "../../src/engine/nextSalary";
import {
  estimateLastDates,
  estimateStep,
  presumedMove,
  presumedUsedOn,
} from "../../src/engine/presets";
import { findWarnings } from "../../src/engine/warnings";
import { careerOf, TODAY } from "../support/careers";

const profile = {
  appointmentDate: "2014-01-01",
  currentGrade: 7,
  currentStep: 2,
  lastIncrementDate: "2025-01-01",
  lastPromotionDate: "2022-01-01",
};
const thanks = (date, more) => ({ kind: "thanks", date, months: 1, ...more });
const stepsOf = ({ steps }) =>
  steps.map(({ kind, deltaMonths, date }) => [kind, deltaMonths, date]);
const reasonsOf = ({ skipped }) =>
  Object.fromEntries(
    skipped.map(({ item, reason }) => [item.recordId, reason]),
  );

test("each record that does not count says why", () => {
  const { increment } = calculate(
    careerOf({
      profile,
      periods: [
        { effect: "add", months: 2, usedForIncrementOn: "2025-01-01" },
        { effect: "none", months: 2 },
      ],
      letters: [
        thanks("2024-05-01"),
        { kind: "notice", date: "2025-01-10", months: 3 },
        ...["01-20", "02-01", "02-02", "02-03", "02-04"].map((day) =>
          thanks(`2025-${day}`),
        ),
        thanks("2025-03-01", { annulled: true }),
        thanks("2026-06-01"),
      ],
    }),
    TODAY,
  );
  expect(increment.dueDate).toBe("2025-10-01");
  expect(reasonsOf(increment)).toEqual({
    "p-period0": "used",
    "p-period1": "noEffect",
    "p-letter0": "spent",
    "p-letter1": "cancelled",
    "p-letter6": "overLimit",
    "p-letter7": "annulled",
    "p-letter8": "waits",
  });
});

test("cancelling the longest penalty leaves the next longest", () => {
  const letters = [
    { kind: "salary_cut", date: "2025-02-01", months: 5 },
    { kind: "warning", date: "2025-03-01", months: 6 },
    thanks("2025-04-01"),
    thanks("2025-05-01"),
  ];
  expect(
    stepsOf(calculate(careerOf({ profile, letters }), TODAY).increment).slice(
      2,
    ),
  ).toEqual([
    ["penalty", 5, "2026-06-01"],
    ["penalty", 1, "2026-07-01"],
    ["cancellation", -1, "2026-06-01"],
  ]);
});

test("relief starts with the third letter, is three months a calendar year at most, and spares the increment", () => {
  const letters = [
    { kind: "reprimand", date: "2025-02-01", months: 12 },
    ...["2025-03", "2025-04", "2026-01", "2026-02", "2026-03", "2026-04"].map(
      (month) => thanks(`${month}-01`),
    ),
  ];
  const { increment, promotion } = calculate(
    careerOf({ profile, letters }),
    TODAY,
  );
  expect(stepsOf(promotion).slice(3)).toEqual([
    ["relief", -3, "2026-10-01"],
    ["relief", -1, "2026-09-01"],
    ["relief", -1, "2026-08-01"],
  ]);
  expect(increment.dueDate).toBe("2027-01-01");
});

test.each([
  ["2026-05-31", "cancellation"],
  ["2026-06-01", "thanks"],
])("a notice of 2025-03-01 met by a letter on %s gives a %s", (date, kind) => {
  const letters = [
    { kind: "notice", date: "2025-03-01", months: 3 },
    thanks(date),
  ];
  const { promotion } = calculate(
    careerOf({
      profile: { ...profile, lastPromotionDate: "2024-01-01" },
      letters,
    }),
    TODAY,
  );
  expect(promotion.steps.at(-1).kind).toBe(kind);
});

test("the floor and the cap are steps when they act", () => {
  const career = careerOf({
    profile,
    ruleChanges: { capMode: "monthsAfterBaseline", capMonths: 20 },
    periods: [{ effect: "add", months: 18 }],
  });
  const { increment, promotion } = calculate(career, TODAY);
  expect(stepsOf(increment).at(-1)).toEqual(["floor", 6, "2025-01-01"]);
  expect(stepsOf(promotion).at(-1)).toEqual(["cap", -10, "2023-09-01"]);
});

test("every warning is found", () => {
  const dated = (effect, startDate, endDate) => ({
    effect,
    startDate,
    endDate,
  });
  const career = careerOf({
    profile: {
      ...profile,
      startGrade: 8,
      lastPromotionDate: null,
      lastIncrementDate: "2023-06-01",
    },
    ruleChanges: { capMode: "fixedDate", capDate: "2023-06-01" },
    periods: [
      dated("add", "2010-01-01", "2010-12-31"),
      dated("add", "2010-12-31", "2011-06-01"),
      dated("subtract", "2016-01-01", "2016-01-31"),
      dated("subtract", "2016-02-01", "2016-03-01"),
    ],
    ratings: [{ year: 2024, value: "good" }],
  });
  expect(findWarnings(career, TODAY)).toEqual([
    { kind: "missingLastDate", track: "promotion" },
    { kind: "overlap", effect: "add", periodId: "p-period1" },
    { kind: "missingRatings", years: [2023, 2025, 2026] },
    { kind: "lapsedCap" },
  ]);
});

test("last dates are estimated from the latest anniversary and the step", () => {
  expect(
    estimateLastDates(
      {
        appointmentDate: "2010-09-15",
        currentStep: 3,
        lastIncrementDate: null,
      },
      TODAY,
    ),
  ).toEqual({ increment: "2026-09-15", promotion: "2024-09-15" });
  expect(
    estimateLastDates(
      {
        appointmentDate: "2026-09-15",
        currentStep: 1,
        lastIncrementDate: null,
      },
      TODAY,
    ),
  ).toEqual({ increment: null, promotion: null });
});

test("a past leave is presumed counted only on a track whose last date came after it", () => {
  const leave = { effect: "subtract", endDate: "2023-06-30" };
  expect(presumedUsedOn(careerOf({ profile }), leave, "increment")).toBe(
    "2023-07-01",
  );
  expect(presumedUsedOn(careerOf({ profile }), leave, "promotion")).toBeNull();
});

test("no promotion is estimated for someone still in the starting grade, and a step is estimated from service", () => {
  const known = {
    appointmentDate: "2022-09-15",
    currentStep: 1,
    lastIncrementDate: null,
    inStartingGrade: true,
  };
  expect(estimateLastDates(known, TODAY).promotion).toBeNull();
  expect(estimateStep(careerOf().rules, "2012-09-15", 7, 4, TODAY)).toBe(3);
});

test("a typed record is offered as a further grant only when it is after the last one", () => {
  const moveOn = (date) =>
    presumedMove(careerOf({ profile }), "promotion", date);
  expect(moveOn("2026-01-01")).toMatchObject({ fromGrade: 7, toGrade: 6 });
  expect(moveOn("2022-01-01")).toEqual({ fromGrade: 8, toGrade: 7, toStep: 1 });
  expect(moveOn("2018-01-01")).toEqual({});
});

test("salaries follow the scale", () => {
  const career = careerOf({ profile });
  expect([
    salaryAfterNext(career, "increment"),
    salaryAfterNext(career, "promotion"),
  ]).toEqual([308_000, 362_000]);
});

test("the ladder merges one day's increments and leaves out those that add no step", () => {
  const rungsOf = (given) =>
    buildLadder(careerOf(given), TODAY).rungs.map(
      ({ kind, date, step, count }) => [kind, date, step, count],
    );
  expect(
    rungsOf({
      profile,
      periods: [{ effect: "add", appliesTo: "increment", years: 3 }],
    }).slice(0, 4),
  ).toEqual([
    ["promotion", "2022-01-01", 1, 1],
    ["standing", "2025-01-01", 2, 1],
    ["increment", "2025-01-01", 5, 3],
    ["increment", "2026-01-01", 6, 1],
  ]);
  expect(
    rungsOf({ profile: { ...profile, lastPromotionDate: "2026-06-01" } })[2],
  ).toEqual(["increment", "2027-01-01", 3, 1]);
});
