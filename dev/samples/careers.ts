import { blankPeriod } from "../../src/engine/periods";
import { catchUp } from "../../src/engine/projection";
import { startCareer } from "../../src/engine/revision";
import type { Career } from "../../src/types/career";
import type { Day } from "../../src/types/fields";
import {
  type Letter,
  type LetterKind,
  USUAL_MONTHS,
} from "../../src/types/letter";
import type { Profile } from "../../src/types/profile";
import { IRAQI_RULES } from "../../src/types/ruleSet";
import { daysBetween, shift, yearOf } from "../../src/utils/days";
import { type Random, seededRandom } from "./random";

const RECORDS_PER_CAREER = 40;

const GIVEN =
  "زينب فاطمة مريم نور هدى آلاء سارة رقية أحمد علي حسين مصطفى يوسف عمر حيدر مرتضى".split(
    " ",
  );
const FATHERS =
  "كاظم,جواد,عبد الله,مهدي,صالح,إبراهيم,خليل,ناصر,كريم,عباس,جاسم,سلمان,رشيد,عبد الرزاق".split(
    ",",
  );
const TITLES = [
  "معلم",
  "مدرس",
  "مهندس",
  "محاسب أقدم",
  "ملاحظ",
  "ممرض فني",
  "مبرمج",
  "مشاور قانوني",
];
const EMPLOYERS = [
  "مديرية التربية",
  "دائرة الصحة",
  "مديرية الموارد المائية",
  "مديرية البلديات",
];

const sampleProfile = (random: Random, index: number, today: Day): Profile => {
  const appointmentDate = shift(
    today,
    -60 - random.below(96),
    -random.below(28),
  );
  const grade = random.pick([9, 8, 7, 7, 7, 6]);
  return {
    id: random.uuid(),
    name: [GIVEN, FATHERS, FATHERS, FATHERS].map(random.pick).join(" "),
    jobTitle: random.pick(TITLES),
    employer: random.pick(EMPLOYERS),
    employeeNumber: String(1001 + index).padStart(6, "0"),
    birthDate: shift(
      appointmentDate,
      -264 - random.below(random.pick([120, 120, 120, 330])),
    ),
    appointmentDate,
    startGrade: grade,
    startStep: 1,
    currentGrade: grade,
    currentStep: 1,
    lastIncrementDate: null,
    lastPromotionDate: null,
    gradeYearsOverride: null,
    ruleSetId: IRAQI_RULES.id,
    createdAt: `${today}T09:00:00.000Z`,
    updatedAt: `${today}T09:00:00.000Z`,
  };
};

export const sampleLetter = (
  random: Random,
  profileId: string,
  kind: LetterKind,
  date: Day,
): Letter => ({
  id: random.uuid(),
  profileId,
  date,
  kind,
  months: USUAL_MONTHS[kind] ?? 0,
  annulled: false,
  orderRef: `${1 + random.below(9)}/${100 + random.below(900)}`,
  note: null,
});

/** A made-up career of 40 records, its grants recorded by the engine up to a few weeks ago. */
const sampleCareer = (random: Random, index: number, today: Day): Career => {
  const profile = sampleProfile(random, index, today);
  const { id: profileId, appointmentDate } = profile;
  const someDay = (from = appointmentDate) =>
    shift(from, 0, random.below(daysBetween(from, today) + 1));
  const leaveStart = someDay();
  const { career } = catchUp(
    {
      ...startCareer(profile, IRAQI_RULES),
      servicePeriods: [
        {
          ...blankPeriod(random.uuid(), profileId),
          months: 1 + random.below(10),
        },
        {
          ...blankPeriod(random.uuid(), profileId),
          type: "unpaid_leave",
          effect: "subtract",
          startDate: leaveStart,
          endDate: shift(leaveStart, 1 + random.below(5), random.below(20)),
        },
      ],
      ratings: Array.from(
        { length: yearOf(today) - yearOf(appointmentDate) },
        (_, offset) => ({
          id: random.uuid(),
          profileId,
          year: yearOf(appointmentDate) + offset,
          value: random.below(12)
            ? random.pick(["excellent", "very_good", "good"] as const)
            : "average",
          usedForIncrementOn: null,
          note: null,
        }),
      ),
      letters: Array.from({ length: 6 }, () =>
        sampleLetter(
          random,
          profileId,
          random.below(8) ? "thanks" : "notice",
          someDay(),
        ),
      ),
    },
    shift(today, 0, -20 - random.below(40)),
    {},
    random.uuid,
  );
  const { servicePeriods, ratings, promotions, letters } = career;
  const missing =
    RECORDS_PER_CAREER -
    servicePeriods.length -
    ratings.length -
    promotions.length -
    letters.length;
  return {
    ...career,
    // As in an office that typed in its history: only the latest grant was made in the app.
    promotions: promotions.map((record, position) =>
      position < promotions.length - 1 ? { ...record, undo: null } : record,
    ),
    letters: [
      ...letters,
      ...Array.from({ length: missing }, () =>
        sampleLetter(random, profileId, "thanks", someDay()),
      ),
    ],
  };
};

export const sampleCareers = (count: number, today: Day, seed = 2027) => {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, index) =>
    sampleCareer(random, index, today),
  );
};

/** Careers with ten letters and a penalty in the current cycle, as fresh from JSON as the database gives them. */
export const busyCareers = (count: number, today: Day, seed: number) => {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, index): Career => {
    const lastIncrementDate = shift(today, -7, -random.below(365));
    const profile = {
      ...sampleProfile(random, index, today),
      lastIncrementDate,
      lastPromotionDate: shift(lastIncrementDate, -12 * random.below(4)),
    };
    const penalty = random.pick(["notice", "warning", "reprimand"] as const);
    const letters = Array.from({ length: 11 }, (__, position) =>
      sampleLetter(
        random,
        profile.id,
        position === 0 ? penalty : "thanks",
        shift(lastIncrementDate, 0, 1 + random.below(210)),
      ),
    );
    return {
      ...startCareer(profile, IRAQI_RULES),
      ...(JSON.parse(JSON.stringify({ profile, letters })) as Partial<Career>),
    };
  });
};
