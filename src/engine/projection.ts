import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { PromotionRecord } from "../types/promotion";
import { type Position, type Track, TRACKS } from "../types/scale";
import { compareText } from "../utils/collections";
import { earlier, shift } from "../utils/days";
import { runCycles } from "./calculate";
import { addGrant } from "./grant";
import { positionOf, salaryAt } from "./position";
import { proposeGrant, trialIds } from "./proposal";
import { retirementDate } from "./retirement";

export const YEARS_WITHOUT_BIRTH_DATE = 15;

/** One grant, with the grade, step and salary after it. */
export interface Grant extends Position {
  date: Day;
  kind: Track;
  salary: number;
  from: Position;
}

/** The tracks that have a date, in the order in which they are granted. */
export const duesInOrder = (career: Career) => {
  const cycles = runCycles(career);
  // On one day the increment comes first, unless the promotion replaces it.
  const tracks = career.rules.promotionRestartsIncrement
    ? [...TRACKS].reverse()
    : TRACKS;
  return tracks
    .flatMap((kind) => {
      const date = cycles[kind].dueDate;
      return date ? { kind, date } : [];
    })
    .sort((a, b) => compareText(a.date, b.date));
};

/** Grants one track on `date` with the form's presets. */
export const grantOn = (
  career: Career,
  { kind, date }: { kind: Track; date: Day },
  newId: () => string,
  extra: Partial<PromotionRecord> = {},
): { career: Career; grant: Grant } => {
  const record = { ...proposeGrant(career, kind, date, newId()), ...extra };
  const after = addGrant(career, record, { newId, proposed: true });
  const position = positionOf(after.profile);
  const salary = salaryAt(career.rules, position);
  return {
    career: after,
    grant: {
      date,
      kind,
      ...position,
      salary,
      from: positionOf(career.profile),
    },
  };
};

/** How many grants of each track were received. A track that is left out has no limit. */
export type GrantLimits = Partial<Record<Track, number>>;

/**
 * Grants whichever track is due first until `end`, which is left out. The first
 * grant past a track's limit is listed as not received and closes that track.
 */
const grantUntil = (
  start: Career,
  end: Day,
  limits: GrantLimits,
  newId: () => string,
) => {
  const grants: (Grant & { ordinal: number; received: boolean })[] = [];
  const counts = { increment: 0, promotion: 0 };
  let career = start;
  for (;;) {
    const due = duesInOrder(career).find(
      ({ kind }) => counts[kind] <= (limits[kind] ?? Infinity),
    );
    if (!due || due.date >= end) return { career, grants };
    const ordinal = counts[due.kind]++;
    const received = ordinal !== limits[due.kind];
    const granted = grantOn(career, due, newId);
    if (received) career = granted.career;
    grants.push({ ...granted.grant, ordinal, received });
  }
};

export const horizonOf = (career: Career, today: Day) =>
  retirementDate(career) ?? shift(today, 12 * YEARS_WITHOUT_BIRTH_DATE);

/** Every grant up to retirement, in the order granted. */
export const projectCareer = (career: Career, today: Day): Grant[] =>
  grantUntil(career, horizonOf(career, today), {}, trialIds()).grants;

/** The grants that have fallen due by today, and the career after those received. */
export const catchUp = (
  career: Career,
  today: Day,
  limits: GrantLimits = {},
  newId = trialIds(),
) =>
  grantUntil(
    career,
    earlier(shift(today, 0, 1), horizonOf(career, today)),
    limits,
    newId,
  );
