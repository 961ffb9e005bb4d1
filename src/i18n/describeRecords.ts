import type { Item } from "../types/calculation";
import type { Career } from "../types/career";
import type { Letter } from "../types/letter";
import type { ServicePeriod } from "../types/period";
import type { Rating } from "../types/rating";
import type { RuleSet } from "../types/ruleSet";
import type { Wording } from "./wording";

export interface Description {
  title: string;
  detail: string;
}

/** Enough of a note to recognise its record by. */
const excerpt = (text: string | null) => {
  const characters = Array.from(text?.replace(/\s+/g, " ") ?? "");
  return characters.length > 80
    ? `${characters.slice(0, 79).join("")}…`
    : characters.join("");
};

export const describePeriod = (
  { t, day, duration, line }: Wording,
  period: ServicePeriod,
): Description => {
  const { startDate, endDate } = period;
  const length =
    startDate && endDate
      ? t("period.between", { from: day(startDate), to: day(endDate) })
      : t("period.lasting", { span: duration(period) });
  return {
    title: t(`periodTypes.${period.type}`),
    detail: line(length, excerpt(period.legalRef ?? period.note)),
  };
};

export const describeRating = (
  { t, line }: Wording,
  { year, value, note }: Rating,
): Description => ({
  title: t("rating.named", { year, value: t(`ratingValues.${value}`) }),
  detail: line(excerpt(note)),
});

export const describeLetter = (
  { t, day, line }: Wording,
  { kind, date, orderRef }: Letter,
): Description => ({
  title: t(`letterKinds.${kind}`),
  detail: line(day(date), orderRef),
});

/** The record behind an item of the calculation. */
export const describeItem = (
  wording: Wording,
  career: Career,
  { list, recordId }: Pick<Item, "list" | "recordId">,
): Description => {
  const record = career[list].find(({ id }) => id === recordId);
  if (!record) return { title: wording.t(`records.one.${list}`), detail: "" };
  if ("effect" in record) return describePeriod(wording, record);
  return "year" in record
    ? describeRating(wording, record)
    : describeLetter(wording, record);
};

/** A rule set as an option to choose. */
export const describeRuleSet = (
  { t, duration, line, ruleSetName }: Wording,
  rules: RuleSet,
) => ({
  value: rules.id,
  label: ruleSetName(rules),
  detail: line(
    t("rules.summary", { span: duration({ months: rules.incrementMonths }) }),
    rules.promotionRestartsIncrement && t("rules.restarts"),
    rules.capMode !== "none" &&
      `${t("rules.cap")}: ${t(`rules.capModes.${rules.capMode}`)}`,
  ),
});
