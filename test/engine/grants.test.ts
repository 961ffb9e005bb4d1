import * as fc from "fast-check";
import { runCycle } from "../../src/engine/cycle";
import { removeGrant, saveGrant } from "../../src/engine/grantUndo";
import { periodsToReach } from "../../src/engine/officeDate";
import { grantUnderOrder } from "../../src/engine/order";
import { previewGrant } from "../../src/engine/outcome";
import { catchUp } from "../../src/engine/projection";
import { proposeGrant } from "../../src/engine/proposal";
import { reviseProfile } from "../../src/engine/revision";
import { shift } from "../../src/utils/days";
import { anyCase } from "../support/arbitraries";
import { careerOf, countingIds, TODAY } from "../support/careers";

const newId = countingIds();
const profile = {
  currentGrade: 7,
  currentStep: 3,
  lastIncrementDate: "2025-03-01",
  lastPromotionDate: "2023-03-01",
};
const due = (career, track = "increment") => runCycle(career, track).dueDate;
const grant = (
  career,
  kind,
  { date = due(career, kind), id = newId(), ...options } = {},
) =>
  saveGrant(career, proposeGrant(career, kind, date, id), {
    newId,
    proposed: true,
    ...options,
  });
const edit = (career, id, change) =>
  saveGrant(
    career,
    { ...career.promotions.find((record) => record.id === id), ...change },
    { newId },
  );

test("a grant uses a period once, on its own track", () => {
  const after = grant(
    careerOf({ profile, periods: [{ effect: "subtract", months: 2 }] }),
    "increment",
  );
  expect(after.profile).toMatchObject({
    currentStep: 4,
    lastIncrementDate: "2026-05-01",
  });
  expect([due(after), due(after, "promotion")]).toEqual([
    "2027-05-01",
    "2027-05-01",
  ]);
});

test("an unticked period goes on counting, and none of it is carried over as well", () => {
  const after = grant(
    careerOf({ profile, periods: [{ effect: "add", months: 18 }] }),
    "increment",
    { keptIds: new Set(["p-period0"]) },
  );
  expect(after.servicePeriods).toMatchObject([{ usedForIncrementOn: null }]);
});

test("a promotion clears the profile's own years in grade, and deleting it brings them back", () => {
  const start = careerOf({ profile: { ...profile, gradeYearsOverride: 1 } });
  const after = grant(start, "promotion", { id: "g" });
  expect(after.profile).toMatchObject({
    currentGrade: 6,
    currentStep: 2,
    gradeYearsOverride: null,
  });
  expect(removeGrant(after, "g")).toEqual(start);
});

test("a typed record that is behind the profile sets the last date alone", () => {
  const career = careerOf({ profile: { currentGrade: 5, currentStep: 4 } });
  const record = {
    id: "g",
    kind: "promotion",
    date: "2023-05-13",
    fromGrade: 6,
    fromStep: 4,
    toGrade: 5,
    toStep: 1,
  };
  expect(saveGrant(career, record, { newId }).profile).toMatchObject({
    currentGrade: 5,
    currentStep: 4,
    lastPromotionDate: "2023-05-13",
  });
});

test("editing the last-saved grant moves the profile, and editing an earlier one does not", () => {
  const career = grant(
    grant(careerOf({ profile }), "increment", { id: "first" }),
    "increment",
    { id: "last" },
  );
  expect(edit(career, "last", { date: "2027-02-01" }).profile).toMatchObject({
    currentStep: 5,
    lastIncrementDate: "2027-02-01",
  });
  expect(edit(career, "first", { date: "2026-02-01" }).profile).toEqual(
    career.profile,
  );
});

test("editing a grant does not use up a period that was added after it", () => {
  const granted = grant(careerOf({ profile }), "increment", { id: "g" });
  const career = {
    ...granted,
    servicePeriods: careerOf({ periods: [{ effect: "add", months: 2 }] })
      .servicePeriods,
  };
  expect(due(edit(career, "g", { date: "2026-04-01" }))).toBe("2027-02-01");
});

test("the form can name the letters that a late date would spend", () => {
  const career = careerOf({
    profile,
    letters: ["2026-04-01", "2026-09-01"].map((date) => ({
      kind: "thanks",
      months: 1,
      date,
    })),
  });
  const { lostLetters } = previewGrant(
    career,
    proposeGrant(career, "increment", "2026-06-01", "g"),
    true,
  );
  expect(lostLetters.map(({ date }) => date)).toEqual(["2026-04-01"]);
});

test("moving a last date forward by hand stamps as a grant does", () => {
  const career = careerOf({
    profile,
    periods: [{ effect: "subtract", months: 2 }],
  });
  const after = reviseProfile(career, {
    ...career.profile,
    lastIncrementDate: "2026-05-01",
  });
  expect(after.servicePeriods).toMatchObject([
    { usedForIncrementOn: "2026-05-01", usedForPromotionOn: null },
  ]);
});

test("a last date entered by hand does not use up a leave that began after it", () => {
  const career = careerOf({
    profile,
    periods: [
      { effect: "subtract", startDate: "2025-01-01", endDate: "2025-12-31" },
    ],
  });
  expect(
    due(
      reviseProfile(career, {
        ...career.profile,
        lastPromotionDate: "2023-03-02",
      }),
      "promotion",
    ),
  ).toBe("2028-03-02");
});

test.each([
  [
    "a corrected last date keeps a period used",
    { lastIncrementDate: "2025-02-15" },
    "2026-02-15",
  ],
  [
    "going back a step makes it count again",
    { lastIncrementDate: "2024-05-01", currentStep: 2 },
    "2025-03-01",
  ],
])("%s", (_, change, expected) => {
  const career = careerOf({
    profile,
    periods: [{ effect: "add", months: 2, usedForIncrementOn: "2025-03-01" }],
  });
  expect(due(reviseProfile(career, { ...career.profile, ...change }))).toBe(
    expected,
  );
});

test("deleting a grant that the profile has since passed does not pull the profile back", () => {
  const granted = grant(careerOf({ profile }), "increment", { id: "g" });
  const moved = reviseProfile(granted, {
    ...granted.profile,
    currentStep: 5,
    lastIncrementDate: "2027-03-01",
  });
  expect(removeGrant(moved, "g").profile).toEqual(moved.profile);
});

test("correcting a last date leaves the last-saved grant undoable", () => {
  const granted = grant(
    grant(careerOf({ profile }), "increment"),
    "promotion",
    { id: "g" },
  );
  const corrected = reviseProfile(granted, {
    ...granted.profile,
    lastIncrementDate: "2026-03-02",
  });
  expect(removeGrant(corrected, "g").profile).toMatchObject({
    currentGrade: 7,
    currentStep: 4,
  });
});

test("catching up without a promotion keeps the later increments in the old grade", () => {
  const { career, grants } = catchUp(careerOf({ rules: "iraq" }), TODAY, {
    promotion: 0,
  });
  expect(grants.filter(({ received }) => !received)).toMatchObject([
    { kind: "promotion", date: "2024-03-01" },
  ]);
  expect(career.profile).toMatchObject({
    currentGrade: 8,
    currentStep: 7,
    lastIncrementDate: "2026-03-01",
  });
});

test.each([
  ["replaced", { lastIncrementDate: "2026-03-01" }, null],
  ["blocked", { currentStep: 11 }, null],
  ["retired", { birthDate: "1965-01-01" }, null],
  [
    "missingLastDate",
    { lastIncrementDate: null, lastPromotionDate: null },
    null,
  ],
  ["beforeBaseline", {}, "2024-01-01"],
  ["missingLastDate", { lastIncrementDate: null, startStep: 1 }, null],
])(
  "an order leaves out an increment that is %s",
  (leftOut, change, effectiveDate) => {
    const career = careerOf({
      rules: "iraq",
      profile: { ...profile, ...change },
    });
    const { lines } = grantUnderOrder(
      career,
      ["increment", "promotion"],
      { effectiveDate, orderRef: "1", orderDate: TODAY },
      TODAY,
      newId,
    );
    expect(lines).toContainEqual({ kind: "increment", leftOut });
  },
);

test("a carried-over period reaches any office date from the baseline on", () => {
  fc.assert(
    fc.property(
      anyCase,
      fc.constantFrom("increment", "promotion"),
      fc.nat(2500),
      ({ profile: given, periods }, track, days) => {
        const career = careerOf({
          profile: given,
          periods: periods.map((period) => ({ ...period, countsFrom: null })),
        });
        const { baseline, dueDate } = runCycle(career, track);
        const target = shift(baseline, 0, days);
        fc.pre(dueDate !== null && dueDate !== target);
        const added = periodsToReach(career, track, target, newId);
        expect(
          due(
            { ...career, servicePeriods: [...career.servicePeriods, ...added] },
            track,
          ),
        ).toBe(target);
      },
    ),
    { numRuns: 1000 },
  );
});
