import * as fc from "fast-check";
import {
  daysBetween,
  localDay,
  localNoon,
  shift,
  spanBetween,
} from "../../src/utils/days";
import { parseDay } from "../../src/utils/parseDay";
import { anyDay } from "../support/arbitraries";

const someDay = anyDay("1940-01-01", "2090-12-31");

test("adding months clamps to the month's end, as plain calendar arithmetic says", () => {
  fc.assert(
    fc.property(
      someDay,
      fc.integer({ min: -400, max: 400 }),
      fc.integer({ min: -99, max: 99 }),
      (start, months, days) => {
        const [year, month, day] = start.split("-").map(Number);
        const lastDay = new Date(
          Date.UTC(year, month + months, 0),
        ).getUTCDate();
        const expected = new Date(
          Date.UTC(year, month - 1 + months, Math.min(day, lastDay) + days),
        );
        expect(shift(start, months, days)).toBe(
          expected.toISOString().slice(0, 10),
        );
      },
    ),
    { numRuns: 3000 },
  );
});

test("a span is the most whole months that fit, and adding it gives the end", () => {
  fc.assert(
    fc.property(someDay, someDay, (a, b) => {
      const [from, to] = [a, b].sort();
      const { months, days } = spanBetween(from, to);
      expect(shift(from, months, days)).toBe(to);
      expect(shift(from, months + 1) > to).toBe(true);
    }),
  );
});

test.each([
  "1982-05-01",
  "1983-03-31",
  "1984-04-01",
  "1985-04-01",
  "2026-03-08",
])("%s, when clocks changed, is one whole day", (day) => {
  expect(localDay(localNoon(day))).toBe(day);
  expect(shift(shift(day, 0, -1), 0, 1)).toBe(day);
  expect(daysBetween(day, shift(day, 0, 1))).toBe(1);
});

test.each([
  "2026-07-05",
  "2026/7/5",
  "5/7/2026",
  "05.07.2026",
  "5-7-2026",
  "5 7 2026",
  "5\\7\\2026",
  "5 / 7 / 2026",
  "5,7,2026",
  "20260705",
  "05072026",
  "٥/٧/٢٠٢٦",
  "۲۰۲۶/۰۷/۰۵",
  "\u200f05\u200f/07\u200f/2026",
  "2026/7/5 م",
  "5 تموز 2026",
  "٥ يوليو، ٢٠٢٦",
  "5-Jul-2026",
  "July 5th, 2026",
  "2026-07-05 00:00:00",
  "2026-07-05T00:00:00.000Z",
  "5/7/2026 1:30 PM",
  "2026–07–05",
])("%s reads as 5 July 2026", (text) =>
  expect(parseDay(text)).toBe("2026-07-05"),
);

test("a month of two words is read", () =>
  expect(parseDay("1 كانون الاول 2020")).toBe("2020-12-01"));

test.each([
  "",
  "2026",
  "5/7/26",
  "31/02/2015",
  "29/2/2023",
  "7/15/2026",
  "5/7/1426",
  "5/7/2026/1",
  "5/7/2026?",
  "soon",
  "2026-07-04T21:00:00Z",
])("%p is not guessed at", (text) => expect(parseDay(text)).toBeNull());
