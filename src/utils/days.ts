import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import type { Duration, Span } from "../types/calculation";
import type { Day } from "../types/fields";

const DAY_MS = 86_400_000;
const DAYS_IN_MONTH = 30;
/** A month's worth of slots in the number that `slotOf` makes of a day. */
const MONTH_SLOTS = 32;

const pad = (value: number, length: number) =>
  String(value).padStart(length, "0");

export const dayFromParts = (year: number, month: number, day: number) =>
  `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}` as Day;

export const yearOf = (day: Day) => Number(day.slice(0, 4));
export const monthOf = (day: Day) => Number(day.slice(5, 7));
export const dayOfMonth = (day: Day) => Number(day.slice(8));

/** The day that a clock in the device's time zone shows. */
export const localDay = (date: Date) =>
  dayFromParts(date.getFullYear(), date.getMonth() + 1, date.getDate());

export const utcDay = (date: Date) =>
  dayFromParts(
    date.getUTCFullYear(),
    date.getUTCMonth() + 1,
    date.getUTCDate(),
  );

/** Noon, because some days in Baghdad had no midnight. */
export const localNoon = (day: Day) =>
  new Date(yearOf(day), monthOf(day) - 1, dayOfMonth(day), 12);

const monthIndex = (day: Day) => yearOf(day) * 12 + monthOf(day) - 1;
const slotOf = (day: Day) => monthIndex(day) * MONTH_SLOTS + dayOfMonth(day);

// A sum of months depends only on the month it lands in and the day of the
// month it starts from, so date-fns is asked once for each such pair.
const landings = new Map<number, Day>();

const land = (slot: number) => {
  // Days compare as strings, so the year must keep four digits.
  const month = Math.min(
    Math.max(Math.floor(slot / MONTH_SLOTS), 1000 * 12),
    9000 * 12,
  );
  const january = new UTCDateMini(2000, 0, slot & (MONTH_SLOTS - 1));
  const day = utcDay(addMonths(january, month - 2000 * 12));
  landings.set(slot, day);
  return day;
};

/** `shift` with its start fixed, for many sums from one baseline. */
export const shifterFrom = (start: Day) => {
  const origin = slotOf(start);
  return (months: number, days: number): Day => {
    const slot = origin + months * MONTH_SLOTS;
    const day = landings.get(slot) ?? land(slot);
    return days === 0 ? day : utcDay(addDays(new UTCDateMini(day), days));
  };
};

/** Adds calendar months, clamped to the month's end, and then days. */
export const shift = (start: Day, months: number, days = 0) =>
  shifterFrom(start)(months, days);

export const daysBetween = (from: Day, to: Day) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The most whole months that fit from `from` to a later `to`, then the days left. */
export const spanBetween = (from: Day, to: Day): Span => {
  let months = monthIndex(to) - monthIndex(from);
  if (shift(from, months) > to) months -= 1;
  return { months, days: daysBetween(shift(from, months), to) };
};

export const negated = ({ months, days }: Span): Span => ({
  months: 0 - months,
  days: 0 - days,
});

export const spanToDays = ({ months, days }: Span) =>
  months * DAYS_IN_MONTH + days;

export const spanFromDays = (days: number): Span => ({
  months: Math.floor(days / DAYS_IN_MONTH),
  days: days % DAYS_IN_MONTH,
});

export const toDuration = ({ months, days }: Span): Duration => ({
  years: Math.floor(months / 12),
  months: months % 12,
  days,
});

export const monthStart = (day: Day) =>
  dayFromParts(yearOf(day), monthOf(day), 1);

export const monthEnd = (day: Day) => shift(monthStart(day), 1, -1);

/** True once `day` has reached `mark`. A null mark never comes. */
export const hasCome = (mark: Day | null, day: Day) =>
  mark !== null && mark <= day;

export const later = (a: Day, b: Day) => (a > b ? a : b);
export const earlier = (a: Day, b: Day) => (a < b ? a : b);
