import type { LetterKind } from "../../types/letter";
import type { SheetField } from "../../types/roster";
import { foldText } from "../../utils/arabic";

/** As loose as search, and blind to spaces, punctuation and the article. */
export const looseKey = (text: string) =>
  foldText(text)
    .replace(/[^a-z0-9ء-ي]+/g, " ")
    .replace(/(^| )(و?)ال(?=\S\S)/g, "$1$2")
    .replace(/ /g, "");

/** Maps each spelling to its meaning. Spellings after a ";" lose to those before it. */
const glossary = <K extends string>(spellings: Record<K, string>) =>
  new Map(
    (Object.entries(spellings) as [K, string][]).flatMap(([meaning, list]) =>
      list
        .split(";")
        .flatMap((tier, rank) =>
          tier
            .split(",")
            .map((word) => [looseKey(word), { meaning, rank }] as const),
        ),
    ),
  );

export const HEADINGS = glossary<SheetField>({
  name: `الاسم الرباعي واللقب, الاسم الرباعي, الاسم الكامل, full name;
    اسم الموظف, اسم الموظف الرباعي, اسم الموظف الثلاثي, الاسم الثلاثي, الاسم الثلاثي واللقب, الاسم واللقب, اسم المنتسب, employee name, staff name;
    الاسم, الأسماء, name; الموظف, employee`,
  employeeNumber: `الرقم الوظيفي, رقم الموظف, employee number, employee no, employee id, emp no, emp id, staff number, staff no, staff id;
    رقم الحاسبة, computer number`,
  jobTitle:
    "العنوان الوظيفي, العنوان الوظيفي الحالي, job title; المسمى الوظيفي; الوظيفة, position, title",
  employer:
    "الدائرة, اسم الدائرة, employer; جهة العمل; مكان العمل, department, workplace",
  currentGrade:
    "الدرجة الحالية, الدرجة الوظيفية الحالية, current grade; الدرجة الوظيفية, job grade; الدرجة, grade",
  currentStep:
    "المرحلة الحالية, current step; المرحلة, المرحلة الوظيفية, step, stage",
  appointmentDate: `تاريخ المباشرة, تاريخ أول مباشرة, المباشرة;
    تاريخ التعيين, تاريخ أول تعيين, تاريخ التعين, التعيين, appointment date, original appointment date, date of appointment, appointment;
    hire date, start date, joining date`,
  lastIncrementDate:
    "تاريخ آخر علاوة, آخر علاوة, تاريخ العلاوة الأخيرة, تاريخ العلاوة السابقة, last increment date, last increment, date of last increment",
  lastPromotionDate: `تاريخ آخر ترفيع, آخر ترفيع, تاريخ الترفيع الأخير, تاريخ الترفيع السابق, last promotion date, last promotion, date of last promotion;
    تاريخ الدرجة الحالية, current grade date`,
  birthDate:
    "تاريخ الميلاد, تاريخ الولادة, تاريخ التولد, birth date, date of birth, dob; المواليد, التولد",
  startGrade: "درجة التعيين, الدرجة عند التعيين, starting grade, start grade",
  startStep: "مرحلة التعيين, المرحلة عند التعيين, starting step, start step",
  nextIncrementDate:
    "تاريخ العلاوة القادمة, العلاوة القادمة, تاريخ استحقاق العلاوة, next increment date, next increment",
  nextPromotionDate:
    "تاريخ الترفيع القادم, الترفيع القادم, تاريخ استحقاق الترفيع, next promotion date, next promotion",
  seniorityMonths:
    "القدم, أشهر القدم, مدة القدم, القدم بالأشهر, seniority months, seniority",
  letterKind: "نوع الكتاب, letter kind, letter type; النوع, kind, type",
  letterDate: "تاريخ الكتاب, letter date; التاريخ, date",
  letterMonths: "عدد الأشهر, الأشهر, months",
  letterRef: "رقم الكتاب, letter number; رقم الأمر, العدد, order number",
});

export const LETTER_WORDS = glossary<LetterKind>({
  thanks:
    "كتاب شكر, شكر, شكر وتقدير, كتاب شكر وتقدير, thanks, letter of thanks",
  special_thanks: `شكر من رئيس الجمهورية أو رئيس الوزراء, شكر من رئيس الجمهورية, شكر من رئيس الوزراء, شكر رئيس الجمهورية, شكر رئيس الوزراء,
    special thanks, thanks from the President or Prime Minister`,
  notice: "لفت نظر, notice",
  warning: "إنذار, warning",
  salary_cut: "قطع الراتب, salary cut",
  reprimand: "توبيخ, reprimand",
  salary_reduction: "إنقاص الراتب, salary reduction",
  demotion: "تنزيل الدرجة, demotion",
});

export const ORDINALS = glossary({
  "1": "الأولى, الأول, first",
  "2": "الثانية, الثاني, second",
  "3": "الثالثة, الثالث, third",
  "4": "الرابعة, الرابع, fourth",
  "5": "الخامسة, الخامس, fifth",
  "6": "السادسة, السادس, sixth",
  "7": "السابعة, السابع, seventh",
  "8": "الثامنة, الثامن, eighth",
  "9": "التاسعة, التاسع, ninth",
  "10": "العاشرة, العاشر, tenth",
  "11": "الحادية عشرة, الحادية عشر, الحادي عشر, الحادي عشرة, eleventh",
});

/** What people type to say that a cell has nothing in it, as loose keys. */
export const BLANK_WORDS = new Set(
  [
    "",
    "لا يوجد",
    "لا توجد",
    "بلا",
    "بدون",
    "لم يرفع",
    "n/a",
    "none",
    "null",
    "nil",
  ].map(looseKey),
);

/** Folded text that begins with one of these words. */
const beginning = (arabic: string, english: string) =>
  new RegExp(`^[\\s#*(-]*(?:(?:ال)?(?:${arabic})|${english})(?![a-zء-ي])`);

export const TOTALS = beginning(
  "مجموع|اجمالي|عدد",
  "(?:grand |sub)?totals?|sum|count|average",
);

/** A section title, a note or a signature line. */
export const CAPTION = beginning(
  "قسم|شعبه|وحده|مديريه|دايره|وزاره|ملاك|جدول|ملاحظه|ملاحظات|توقيع|مدير|مسوول|رييس|معاون|منظم|مدقق|صفحه",
  "notes?|source|page|department|section|generated|exported|printed|prepared|approved|end of",
);

/** Folded text in a heading's brackets that only says how to fill the column in. */
export const HINT =
  /^(?:[dmy\d\s/.–-]+|(?:يوم|day)\W+(?:شهر|month)\W+(?:سنه|year)|(?:بال)?ا?شهر|months?|رقما|كتابه|اختياري|مطلوب|optional|required)$/;
