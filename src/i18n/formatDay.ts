import type { Day } from "../types/fields";
import type { DateFormat, Language } from "../types/settings";
import { dayOfMonth, monthOf, yearOf } from "../utils/days";
import { MONTH_NAMES } from "../utils/monthNames";

export const formatDay = (
  day: Day,
  format: DateFormat,
  language: Language,
): string => {
  switch (format) {
    case "iso":
      return day;
    case "ymd":
      return day.replaceAll("-", "/");
    case "dmy":
      return day.split("-").reverse().join("/");
    case "long":
      return `${dayOfMonth(day)} ${MONTH_NAMES[language][monthOf(day) - 1]} ${yearOf(day)}`;
  }
};
