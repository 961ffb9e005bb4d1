import { letterSchema } from "../../src/types/letter";
import { periodSchema } from "../../src/types/period";
import { profileSchema } from "../../src/types/profile";
import { promotionSchema } from "../../src/types/promotion";
import { ratingSchema } from "../../src/types/rating";
import { IRAQI_RULES, STANDARD_RULES } from "../../src/types/ruleSet";

export const TODAY = "2027-01-07";
export const NOW = "2027-01-07T09:00:00.000Z";

export const countingIds = (prefix = "id") => {
  let count = 0;
  return () => `${prefix}-${++count}`;
};

/** A whole career from the short form that the cases use. */
export const careerOf = ({
  id = "p",
  rules = "standard",
  ruleChanges = {},
  profile = {},
  periods = [],
  ratings = [],
  letters = [],
  promotions = [],
} = {}) => {
  const rows = (schema, name, list) =>
    list.map((row, index) =>
      schema.parse({ id: `${id}-${name}${index}`, profileId: id, ...row }),
    );
  const { currentGrade = 8, currentStep = 1 } = profile;
  return {
    rules: {
      ...(rules === "iraq" ? IRAQI_RULES : STANDARD_RULES),
      ...ruleChanges,
    },
    profile: profileSchema.parse({
      id,
      name: `Employee ${id}`,
      appointmentDate: "2020-03-01",
      startGrade: currentGrade,
      startStep: Math.min(currentStep, 11),
      currentGrade,
      currentStep,
      ruleSetId: rules,
      createdAt: NOW,
      updatedAt: NOW,
      ...profile,
    }),
    servicePeriods: rows(
      periodSchema,
      "period",
      periods.map((period) => ({
        type: "other",
        appliesTo: "both",
        ...period,
      })),
    ),
    ratings: rows(ratingSchema, "rating", ratings),
    letters: rows(letterSchema, "letter", letters),
    promotions: rows(promotionSchema, "promotion", promotions),
  };
};
