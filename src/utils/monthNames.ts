import { foldText } from "./arabic";

export const MONTH_NAMES = {
  ar: "كانون الثاني,شباط,آذار,نيسان,أيار,حزيران,تموز,آب,أيلول,تشرين الأول,تشرين الثاني,كانون الأول".split(
    ",",
  ),
  en: "January,February,March,April,May,June,July,August,September,October,November,December".split(
    ",",
  ),
};

/** What a spreadsheet set to another Arabic locale writes. */
const BORROWED_NAMES =
  "يناير,فبراير,مارس,أبريل,مايو,يونيو,يوليو,أغسطس,سبتمبر,أكتوبر,نوفمبر,ديسمبر".split(
    ",",
  );

const withoutArticle = (name: string) => name.replace(" ال", " ");

const NUMBERS = new Map<string, number>([
  ...[
    MONTH_NAMES.ar,
    BORROWED_NAMES,
    MONTH_NAMES.en,
    MONTH_NAMES.en.map((name) => name.slice(0, 3)),
  ].flatMap((names) =>
    names.map(
      (name, index) => [withoutArticle(foldText(name)), index + 1] as const,
    ),
  ),
  ["sept", 9],
]);

/** The month that a folded name stands for. */
export const monthNumber = (name: string) => NUMBERS.get(withoutArticle(name));
