import { blankPeriod } from "../../src/engine/periods";
import { catchUp } from "../../src/engine/projection";
import { startCareer } from "../../src/engine/revision";
import type { Career } from "../../src/types/career";
import { daySchema } from "../../src/types/fields";
import type { LetterKind } from "../../src/types/letter";
import { profileSchema } from "../../src/types/profile";
import { ratingSchema } from "../../src/types/rating";
import { IRAQI_RULES, STANDARD_RULES } from "../../src/types/ruleSet";
import type { Language } from "../../src/types/settings";
import { sampleCareers, sampleLetter } from "./careers";
import { seededRandom } from "./random";

export const SHOWCASE_NOW = "2027-01-07T09:00:00.000Z";

const day = (text: string) => daySchema.parse(text);
const SHOWCASE_TODAY = day(SHOWCASE_NOW.slice(0, 10));

const LETTERS: [LetterKind, string][] = [
  ["thanks", "2024-03-10"],
  ["notice", "2026-06-02"],
  ["thanks", "2026-07-20"],
  ["thanks", "2026-11-02"],
];

/** Made-up employees that between them show every state of the screens. Search for one by its number. */
export const showcase = (language: Language): Career[] => {
  const random = seededRandom(7);
  const career = (
    employeeNumber: string,
    names: Record<Language, string>,
    fields: object,
    rules = IRAQI_RULES,
  ) => {
    const position = {
      startGrade: 7,
      startStep: 1,
      currentGrade: 7,
      currentStep: 1,
    };
    const stamps = { createdAt: SHOWCASE_NOW, updatedAt: SHOWCASE_NOW };
    return startCareer(
      profileSchema.parse({
        id: employeeNumber,
        employeeNumber,
        name: names[language],
        ruleSetId: rules.id,
        ...position,
        ...stamps,
        ...fields,
      }),
      rules,
    );
  };
  const upToDate = (start: Career) =>
    catchUp(start, SHOWCASE_TODAY, {}, random.uuid).career;

  const engineer = upToDate({
    ...career(
      "900001",
      { ar: "زينب كاظم جواد", en: "Zainab Kadhim Jawad" },
      {
        appointmentDate: "2015-09-13",
        birthDate: "1990-04-09",
        jobTitle: { ar: "مهندس أقدم", en: "Senior engineer" }[language],
      },
    ),
    servicePeriods: [
      { ...blankPeriod(random.uuid(), "900001"), months: 5 },
      {
        ...blankPeriod(random.uuid(), "900001"),
        type: "unpaid_leave",
        effect: "subtract",
        startDate: day("2026-08-01"),
        endDate: day("2026-09-30"),
      },
    ],
    ratings: [2024, 2025, 2026].map((year) =>
      ratingSchema.parse({
        id: random.uuid(),
        profileId: "900001",
        year,
        value: "very_good",
      }),
    ),
    letters: LETTERS.map(([kind, date]) =>
      sampleLetter(random, "900001", kind, day(date)),
    ),
  });
  return [
    engineer,
    career(
      "900002",
      { ar: "نور صالح مهدي", en: "Noor Salih Mahdi" },
      { appointmentDate: "2026-10-01" },
    ),
    upToDate(
      career(
        "900003",
        { ar: "خليل ناصر جاسم", en: "Khalil Nasir Jasim" },
        {
          appointmentDate: "1996-09-01",
          birthDate: "1972-07-01",
          startGrade: 8,
          currentGrade: 8,
        },
      ),
    ),
    career(
      "900004",
      { ar: "رشيد سلمان عباس", en: "Rashid Salman Abbas" },
      {
        appointmentDate: "1988-02-01",
        birthDate: "1966-07-01",
        currentGrade: 1,
        currentStep: 11,
        lastIncrementDate: "2026-02-01",
        lastPromotionDate: "2016-02-01",
      },
    ),
    career(
      "900005",
      {
        ar: "عبد الرحمن عبد الرزاق إبراهيم عبد الكريم الحسيني الموسوي",
        en: "Abdulrahman Abdulrazzaq Ibrahim Abdulkarim al-Husseini al-Mousawi",
      },
      { appointmentDate: "2010-09-15", currentGrade: 5, currentStep: 3 },
      STANDARD_RULES,
    ),
    career(
      "900006",
      { ar: "عمر سليم", en: "Omar Salim" },
      { appointmentDate: "2020-03-01" },
    ),
    ...sampleCareers(60, SHOWCASE_TODAY),
  ];
};
