import { calculate } from "../../src/engine/calculate";
import { countedService } from "../../src/engine/countedService";
import { projectCareer } from "../../src/engine/projection";
import { findWarnings } from "../../src/engine/warnings";
import { describeStep, describeWarning } from "../../src/i18n/explain";
import { wordingFor } from "../../src/i18n/wording";
import type { CalcResult } from "../../src/types/calculation";
import type { Career } from "../../src/types/career";
import type { Day } from "../../src/types/fields";

const english = wordingFor("en");

const trackReport = (career: Career, result: CalcResult) => ({
  dueDate: result.dueDate,
  status: result.status,
  steps: result.steps.map((step) => {
    const { kind, deltaMonths, deltaDays, date } = step;
    const { title, detail } = describeStep(english, career, result, step);
    return { kind, label: title, detail, deltaMonths, deltaDays, date };
  }),
});

/** One profile's dates and their reasons, without ids or timestamps. */
export const profileReport = (
  career: Career,
  today: Day,
  withTimeline: boolean,
) => {
  const {
    name,
    employeeNumber,
    jobTitle,
    currentGrade,
    currentStep,
    appointmentDate,
    lastIncrementDate,
    lastPromotionDate,
  } = career.profile;
  const { increment, promotion } = calculate(career, today);
  return {
    name,
    employeeNumber,
    jobTitle,
    grade: currentGrade,
    step: currentStep,
    appointmentDate,
    lastIncrementDate,
    lastPromotionDate,
    increment: trackReport(career, increment),
    promotion: trackReport(career, promotion),
    service: countedService(career, today),
    warnings: findWarnings(career, today).map((warning) =>
      describeWarning(english, warning),
    ),
    ...(withTimeline && {
      timeline: projectCareer(career, today).map(
        ({ date, kind, grade, step, salary }) => ({
          date,
          kind,
          grade,
          step,
          salary,
        }),
      ),
    }),
  };
};
