import {
  searchProfileIds,
  searchProfiles,
  sortByNextDate,
} from "../../src/services/directory";
import {
  lacksLastDate,
  listDues,
  listEmployers,
  windowRange,
} from "../../src/services/dues";
import { saveProfile } from "../../src/services/profiles";
import { saveRuleSet } from "../../src/services/ruleSets";
import { IRAQI_RULES } from "../../src/types/ruleSet";
import { careerOf, TODAY } from "../support/careers";
import { storeWith } from "../support/store";

const staff = Object.entries({
  fatima: {
    name: "فاطمة عبد الله",
    employeeNumber: "004512",
    employer: "مديرية التربية",
    lastIncrementDate: "2026-01-03",
  },
  ahmad: {
    name: "أَحمـد مصطفى كريم",
    employer: "مديريه التربيه",
    lastIncrementDate: "2026-01-20",
  },
  alaa: {
    name: "آلاء عبدالرزاق",
    employeeNumber: "٧٧١",
    lastIncrementDate: "2026-04-07",
  },
  omar: { name: "Omar 100% Salim", lastIncrementDate: "2025-06-01" },
  retired: {
    name: "ياسين",
    birthDate: "1967-01-10",
    lastIncrementDate: "2026-01-15",
  },
}).map(([id, profile]) =>
  careerOf({
    id,
    rules: "iraq",
    profile: { lastPromotionDate: "2025-01-01", ...profile },
  }),
);

test.each([
  ["احمد", "ahmad"],
  ["کریم مصطفی", "ahmad"],
  ["مصطفي", "ahmad"],
  ["فاطمه", "fatima"],
  ["عبدالله", "fatima"],
  ["عبد الرزاق", "alaa"],
  ["الاء", "alaa"],
  ["٤٥١٢", "fatima"],
  ["771", "alaa"],
  ["التربية", "ahmad fatima"],
  ["  sALIM ", "omar"],
  ["%", "omar"],
  ["_", ""],
  ["' OR 1=1 --", ""],
  ["", "omar ahmad alaa fatima retired"],
])("searching for %p finds %p", async (query, found) => {
  expect(
    (await searchProfileIds(await storeWith(staff), query)).join(" "),
  ).toBe(found);
});

test("a page holds the first matches, with their next dates", async () => {
  const rows = await searchProfiles(await storeWith(staff), "", 2);
  expect(rows.map(({ dues }) => dues[0].dueDate)).toEqual([
    "2026-06-01",
    "2027-01-20",
  ]);
});

test.each([
  ["overdue", "omar fatima", ""],
  ["thisMonth", "fatima ahmad", "retired"],
  ["threeMonths", "ahmad alaa", "retired"],
])("%s lists %p, and %p apart", async (window, serving, retired) => {
  const overview = await (await storeWith(staff)).index.overview();
  const dues = listDues(
    overview,
    { ...windowRange(window, TODAY), scope: "both", employer: null },
    TODAY,
  );
  expect(
    [dues.serving, dues.retired].map((list) =>
      list.map(({ profile }) => profile.id).join(" "),
    ),
  ).toEqual([serving, retired]);
});

test.each([
  ["2010-01-01", true],
  ["2025-12-01", false],
])(
  "an increment counted from an appointment on %s is marked: %p",
  async (appointmentDate, marked) => {
    const { dues } = await (
      await storeWith([careerOf({ profile: { appointmentDate } })])
    ).index.overview();
    expect(lacksLastDate(dues[0], TODAY)).toBe(marked);
  },
);

test("two spellings of an employer are one filter", async () => {
  const overview = await (await storeWith(staff)).index.overview();
  const employers = listEmployers(overview);
  expect(employers).toHaveLength(1);
  expect(
    listDues(
      overview,
      { from: null, to: null, scope: "promotion", employer: employers[0] },
      TODAY,
    ).serving,
  ).toHaveLength(2);
});

test("the index follows a profile's change and a rule edit, even one made while it builds", async () => {
  const context = await storeWith(staff);
  const first = async () =>
    sortByNextDate(await context.index.overview(), TODAY)[0].dues[0].dueDate;
  expect(await first()).toBe("2026-06-01");
  await saveProfile(context, {
    ...staff[3].profile,
    lastIncrementDate: "2026-06-01",
  });
  const [, soonest] = await Promise.all([
    first(),
    saveRuleSet(context, { ...IRAQI_RULES, incrementMonths: 6 }).then(first),
  ]);
  expect(soonest).toBe("2026-07-03");
});
