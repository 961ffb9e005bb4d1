import { destinationOf, isBehind, positionOf } from "../../engine/position";
import type { Career } from "../../types/career";
import {
  LAST_DATE_FIELD,
  type Profile,
  STANDING_FIELDS,
} from "../../types/profile";
import { PROFILE_FIELDS } from "../../types/roster";
import { STEPS_IN_SCALE } from "../../types/scale";
import { tidyText, westernDigits } from "../../utils/arabic";
import type { RosterRow } from "./rows";

type RowValues = RosterRow["values"];

type ProfileField = (typeof PROFILE_FIELDS)[number];

/** Without a starting grade and step, the current ones stand in. */
export const newProfile = (
  values: RowValues,
  id: string,
  ruleSetId: string,
  now: string,
): Profile => ({
  id,
  name: values.name,
  jobTitle: values.jobTitle ?? "",
  employer: values.employer ?? null,
  employeeNumber: values.employeeNumber ?? null,
  birthDate: values.birthDate ?? null,
  appointmentDate: values.appointmentDate,
  startGrade: values.startGrade ?? values.currentGrade,
  startStep:
    values.startStep ??
    Math.max(1, Math.min(Math.round(values.currentStep), STEPS_IN_SCALE)),
  currentGrade: values.currentGrade,
  currentStep: values.currentStep,
  lastIncrementDate: values.lastIncrementDate ?? null,
  lastPromotionDate: values.lastPromotionDate ?? null,
  gradeYearsOverride: null,
  ruleSetId,
  createdAt: now,
  updatedAt: now,
});

/** An empty cell changes nothing, and neither does a number that has only lost its leading zeros. */
export const changedFields = (
  profile: Profile,
  values: Partial<Record<ProfileField, unknown>>,
) =>
  PROFILE_FIELDS.filter((field) => {
    const value = values[field];
    const stored = profile[field];
    if (value === undefined || value === stored) return false;
    if (typeof stored !== "string") return true;
    if (field !== "employeeNumber") return tidyText(stored) !== value;
    const number = westernDigits(tidyText(stored));
    return number !== String(value).padStart(number.length, "0");
  });

const fallsBehindGrant = ({ profile, promotions }: Career, merged: Profile) =>
  promotions.some((record) => {
    const field = LAST_DATE_FIELD[record.kind];
    const date = merged[field] ?? record.date;
    const position = positionOf(merged);
    return (
      (date < record.date && date < (profile[field] ?? date)) ||
      (isBehind(position, destinationOf(record)) &&
        isBehind(position, positionOf(profile)))
    );
  });

/** Lays a row over a stored profile. A row older than a recorded grant leaves the grade, step and last dates alone. */
export const mergeRow = (career: Career, values: RowValues) => {
  const stored = career.profile;
  const changes = Object.fromEntries(
    changedFields(stored, values).map((field) => [field, values[field]]),
  );
  const merged: Profile = { ...stored, ...changes };
  const outdated = fallsBehindGrant(career, merged);
  const standing =
    outdated &&
    Object.fromEntries(STANDING_FIELDS.map((field) => [field, stored[field]]));
  return { profile: { ...merged, ...standing }, outdated };
};
