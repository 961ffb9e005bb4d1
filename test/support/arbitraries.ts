import * as fc from "fast-check";
import { LETTER_KINDS, USUAL_MONTHS } from "../../src/types/letter";
import {
  PERIOD_EFFECTS,
  PERIOD_TYPES,
  TRACK_SCOPES,
} from "../../src/types/period";
import { RATING_VALUES } from "../../src/types/rating";
import { careerOf } from "./careers";

fc.configureGlobal({ seed: 20270107, numRuns: 200 });

const DAY_MS = 86_400_000;
const plusDays = (day, days) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const anyDay = (from, to) =>
  fc
    .noBias(
      fc.integer({ min: 0, max: (Date.parse(to) - Date.parse(from)) / DAY_MS }),
    )
    .map((days) => plusDays(from, days));

const recentDay = anyDay("2021-01-01", "2026-12-31");

const anyPeriod = fc
  .tuple(
    fc.record({
      type: fc.constantFrom(...PERIOD_TYPES),
      effect: fc.constantFrom(...PERIOD_EFFECTS),
      appliesTo: fc.constantFrom(...TRACK_SCOPES),
    }),
    fc.oneof(
      fc.record({
        years: fc.nat(4),
        months: fc.nat(14),
        days: fc.nat(70),
        countsFrom: fc.option(recentDay, { freq: 2 }),
      }),
      fc.tuple(recentDay, fc.nat(800)).map(([startDate, days]) => ({
        startDate,
        endDate: plusDays(startDate, days),
      })),
    ),
  )
  .map(([kind, length]) => ({ ...kind, ...length }));

const anyLetter = fc
  .record({
    kind: fc.oneof(fc.constant("thanks"), fc.constantFrom(...LETTER_KINDS)),
    date: recentDay,
    annulled: fc.nat(9).map((roll) => roll === 5),
  })
  .map((letter) => ({ ...letter, months: USUAL_MONTHS[letter.kind] ?? 36 }));

/** The short form of a career, as `careerOf` takes it. */
export const anyCase = fc.record({
  ruleChanges: fc.record({
    incrementMonths: fc.constantFrom(12, 12, 6, 1),
    promotionRestartsIncrement: fc.boolean(),
    laterEventsWait: fc.boolean(),
    capMode: fc.constantFrom(
      "none",
      "none",
      "fixedDate",
      "monthsAfterBaseline",
    ),
    capDate: anyDay("2022-01-01", "2030-01-01"),
    capMonths: fc.integer({ min: 1, max: 70 }),
  }),
  profile: fc.record({
    appointmentDate: anyDay("2000-01-01", "2020-12-31"),
    birthDate: fc.option(anyDay("1960-01-01", "1980-12-31")),
    currentGrade: fc.integer({ min: 1, max: 10 }),
    currentStep: fc.integer({ min: 1, max: 11 }),
    lastIncrementDate: fc.option(recentDay),
    lastPromotionDate: fc.option(recentDay),
    gradeYearsOverride: fc.option(fc.integer({ min: 1, max: 6 }), { freq: 2 }),
  }),
  periods: fc.array(anyPeriod, { maxLength: 5 }),
  ratings: fc.uniqueArray(
    fc.record({
      year: fc.integer({ min: 2020, max: 2027 }),
      value: fc.constantFrom(...RATING_VALUES),
    }),
    { selector: ({ year }) => year, maxLength: 6 },
  ),
  letters: fc.array(anyLetter, { maxLength: 10 }),
});

export const anyCareer = anyCase.map(careerOf);

/** A shuffle that depends on the generated keys alone. */
export const anyShuffle = fc
  .array(fc.nat(), { minLength: 16, maxLength: 16 })
  .map(
    (keys) => (items) =>
      items
        .map((item, index) => [keys[index % keys.length], item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
  );
