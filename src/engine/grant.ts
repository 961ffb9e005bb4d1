import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { ServicePeriod } from "../types/period";
import {
  LAST_DATE_FIELD,
  type Profile,
  STANDING_FIELDS,
} from "../types/profile";
import type { PromotionRecord, Stamp } from "../types/promotion";
import type { RuleSet } from "../types/ruleSet";
import type { Track } from "../types/scale";
import { withRow } from "../utils/collections";
import { baselineOf } from "./baseline";
import { runCycle } from "./cycle";
import { carriedPeriod } from "./periods";
import { destinationOf, isBehind, positionOf } from "./position";
import { applyStamps, currentStamps, stampsFor } from "./stamps";

export interface GrantOptions {
  newId: () => string;
  /** The app proposed the record, so it is the newest and a grant. */
  proposed?: boolean;
  /** Periods and ratings that the user unticked: they go on counting. */
  keptIds?: ReadonlySet<string>;
}

const isNewest = (
  { profile, promotions }: Career,
  { kind, date }: PromotionRecord,
) =>
  date >= (profile[LAST_DATE_FIELD[kind]] ?? date) &&
  !promotions.some((other) => other.kind === kind && other.date > date);

/** An increment that belongs to the grade before the last promotion adds no step. */
export const incrementAddsStep = (
  rules: RuleSet,
  date: Day,
  promotedOn: Day | null,
) =>
  !promotedOn ||
  date > promotedOn ||
  (date === promotedOn && rules.promotionRestartsIncrement);

const movedProfile = (career: Career, record: PromotionRecord): Profile => {
  const profile = {
    ...career.profile,
    [LAST_DATE_FIELD[record.kind]]: record.date,
  };
  if (isBehind(destinationOf(record), positionOf(profile))) return profile;
  if (record.kind === "increment")
    return incrementAddsStep(
      career.rules,
      record.date,
      profile.lastPromotionDate,
    )
      ? { ...profile, currentStep: record.toStep }
      : profile;
  return {
    ...profile,
    currentGrade: record.toGrade,
    currentStep: record.toStep,
    gradeYearsOverride:
      record.toGrade === profile.currentGrade
        ? profile.gradeYearsOverride
        : null,
  };
};

const tracksClosedBy = (
  career: Career,
  { kind, date }: PromotionRecord,
): Track[] => {
  if (date < baselineOf(career, kind)) return [];
  const restarts =
    kind === "promotion" &&
    career.rules.promotionRestartsIncrement &&
    date >= baselineOf(career, "increment");
  return restarts ? [kind, "increment"] : [kind];
};

/** What a grant uses up, and the credit that it leaves over. */
const closeCycles = (
  career: Career,
  record: PromotionRecord,
  { newId, keptIds }: GrantOptions,
) => {
  // A kept period counts whole next time, so none of it may be carried over as well.
  const counted = keptIds?.size
    ? {
        ...career,
        servicePeriods: career.servicePeriods.filter(
          ({ id }) => !keptIds.has(id),
        ),
        ratings: career.ratings.filter(({ id }) => !keptIds.has(id)),
      }
    : career;
  const stamps: Stamp[] = [];
  const carried: ServicePeriod[] = [];
  for (const track of tracksClosedBy(career, record)) {
    const cycle = runCycle(career, track);
    stamps.push(
      ...stampsFor(cycle, record.date).filter(
        ({ recordId }) => !keptIds?.has(recordId),
      ),
    );
    const { dueDate, unusedCredit } =
      counted === career ? cycle : runCycle(counted, track);
    if (unusedCredit && dueDate && record.date >= dueDate)
      carried.push(carriedPeriod(newId(), career, track, unusedCredit));
  }
  return { stamps, carried };
};

/**
 * Adds an increment or promotion record. The newest one moves the profile on,
 * uses up what counted, and keeps what it replaced; older history changes nothing.
 */
export const addGrant = (
  career: Career,
  record: PromotionRecord,
  options: GrantOptions,
): Career => {
  const proposed =
    options.proposed && record.date >= baselineOf(career, record.kind);
  const profile =
    proposed || isNewest(career, record)
      ? movedProfile(career, record)
      : career.profile;
  const replaced = STANDING_FIELDS.filter(
    (field) => profile[field] !== career.profile[field],
  );
  if (!proposed && replaced.length === 0)
    return {
      ...career,
      promotions: withRow(career.promotions, { ...record, undo: null }),
    };

  const { stamps, carried } = closeCycles(career, record, options);
  const stamped = applyStamps(career, stamps);
  const undo = {
    sequence:
      1 +
      Math.max(
        0,
        ...career.promotions.map((other) => other.undo?.sequence ?? 0),
      ),
    profile: Object.fromEntries(
      replaced.map((field) => [field, career.profile[field]]),
    ),
    stamps: currentStamps(career, stamps),
    carriedIds: carried.map(({ id }) => id),
  };
  return {
    ...stamped,
    profile,
    servicePeriods: [...stamped.servicePeriods, ...carried],
    promotions: withRow(career.promotions, { ...record, undo }),
  };
};
