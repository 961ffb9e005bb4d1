import type { Duration, Span } from "../types/calculation";
import type { Day } from "../types/fields";
import { IRAQI_RULES, type RuleSet, STANDARD_RULES } from "../types/ruleSet";
import type { Position } from "../types/scale";
import type { DateFormat, Language, Settings } from "../types/settings";
import { isolated, leftToRight } from "../utils/arabic";
import { formatDay } from "./formatDay";
import { groupDigits, translatorFor } from "./translator";

/** A device set to neither language is most likely in Iraq all the same. */
export const resolveLanguage = (
  choice: Settings["language"],
  deviceLanguages: string[],
): Language =>
  choice === "device"
    ? (deviceLanguages.find((code) => code === "ar" || code === "en") ?? "ar")
    : choice;

/** Keeps each number on the same line as the word before it. */
const bindNumbers = (text: string) => text.replace(/ (?=\d)/g, "\u00a0");

const createWording = (language: Language, dateFormat: DateFormat) => {
  const { t } = translatorFor(language);
  const rtl = language === "ar";

  /** A user's own text inside one of our sentences. */
  const own = (text: string) =>
    rtl || /[\u0600-\u06ff]/.test(text) ? isolated(text) : text;

  const duration = (length: Partial<Duration>) =>
    (["years", "months", "days"] as const)
      .filter((unit) => length[unit])
      .map((unit) =>
        t(`units.${unit}`, { count: Math.abs(length[unit] ?? 0) }).replace(
          " ",
          "\u00a0",
        ),
      )
      .join(t("units.and")) || t("units.days", { count: 0 });

  return {
    t,
    language,
    dateFormat,
    rtl,
    own,
    duration,
    number: groupDigits,
    dinars: (amount: number) => t("units.dinars", { amount }),
    position: ({ grade, step }: Position) =>
      bindNumbers(t("units.position", { grade, step })),
    list: (parts: string[]) => parts.join(t("units.comma")),
    day: (day: Day) => {
      const text = formatDay(day, dateFormat, language);
      return rtl && dateFormat !== "long" ? leftToRight(text) : text;
    },
    /** How a signed span moves a date. */
    change: (span: Span) => {
      const sign = span.months || span.days;
      return sign
        ? t(sign < 0 ? "units.earlier" : "units.later", {
            span: duration(span),
          })
        : t("units.noChange");
    },
    move: (from: Position, to: Position) => {
      if (from.grade !== to.grade) return t("units.gradeMove", { from, to });
      return t(from.step === to.step ? "units.position" : "units.stepMove", {
        grade: to.grade,
        step: to.step,
        from: from.step,
        to: to.step,
      });
    },
    /** Short facts on one line. Empty ones are left out. */
    line: (...parts: (string | false | null | undefined)[]) => {
      const text = parts.flatMap((part) => (part ? own(part) : [])).join(" · ");
      // Android takes a line's direction from its first letter outside an isolate, and here there is none.
      return rtl && text ? `\u200f${text}` : text;
    },
    ruleSetName: ({ id, name }: RuleSet) => {
      if (id === STANDARD_RULES.id && name === STANDARD_RULES.name)
        return t("rules.standard");
      return id === IRAQI_RULES.id && name === IRAQI_RULES.name
        ? t("rules.iraq")
        : name;
    },
  };
};

/** Translations and formats for one language and date format. */
export type Wording = ReturnType<typeof createWording>;

const wordings: Record<string, Wording> = {};

export const wordingFor = (
  language: Language,
  dateFormat: DateFormat = "iso",
) =>
  (wordings[`${language} ${dateFormat}`] ??= createWording(
    language,
    dateFormat,
  ));
