import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { Position, Track } from "../types/scale";
import { compareText } from "../utils/collections";
import { later } from "../utils/days";
import { baselineOf } from "./baseline";
import { recordedMoves } from "./history";
import { isBehind, positionOf, salaryAt, startOf } from "./position";
import { horizonOf, projectCareer } from "./projection";

export interface Rung extends Position {
  date: Day;
  /** "standing" is the profile's grade and step where no record leads to them. */
  kind: Track | "appointment" | "standing";
  salary: number;
  projected: boolean;
  /** How many increments one day brought. */
  count: number;
  /** Grants between the rung before and this one were never recorded. */
  afterGap: boolean;
}

const rungOf = (
  { rules }: Career,
  kind: Rung["kind"],
  date: Day,
  { grade, step }: Position,
  more?: Partial<Rung>,
): Rung => ({
  date,
  kind,
  grade,
  step,
  salary: salaryAt(rules, { grade, step }),
  projected: false,
  count: 1,
  afterGap: false,
  ...more,
});

/** The records, with what the profile itself says before and after them. */
const pastRungs = (career: Career) => {
  const { profile } = career;
  const { lastPromotionDate, currentGrade } = profile;
  const rungs: Rung[] = [];
  const isNew = (position: Position) =>
    rungs.every((past) => isBehind(past, position));

  // A starting grade that has outlasted a promotion only stands in for one that is not known.
  if (!lastPromotionDate || profile.startGrade !== currentGrade)
    rungs.push(
      rungOf(career, "appointment", profile.appointmentDate, startOf(profile)),
    );
  for (const { record, moved, from, to } of recordedMoves(career))
    if (moved)
      rungs.push(
        rungOf(career, record.kind, record.date, to, { afterGap: isNew(from) }),
      );

  const entry = { grade: currentGrade, step: 1 };
  if (lastPromotionDate && isNew(entry))
    rungs.push(
      rungOf(career, "promotion", lastPromotionDate, entry, { afterGap: true }),
    );
  const since = later(
    baselineOf(career, "increment"),
    baselineOf(career, "promotion"),
  );
  if (isNew(positionOf(profile)))
    rungs.push(
      rungOf(career, "standing", since, positionOf(profile), {
        afterGap: true,
      }),
    );
  return rungs;
};

const mergeIncrements = (rungs: Rung[]) => {
  const merged: Rung[] = [];
  for (const rung of rungs) {
    const last = merged.at(-1);
    const sameDay =
      rung.kind === "increment" &&
      last?.kind === rung.kind &&
      last.date === rung.date &&
      last.projected === rung.projected;
    if (sameDay)
      merged[merged.length - 1] = {
        ...rung,
        count: last.count + 1,
        afterGap: last.afterGap,
      };
    else merged.push(rung);
  }
  return merged;
};

/** The recorded history and the projection as one list by date. */
export const buildLadder = (career: Career, today: Day) => {
  const grants = projectCareer(career, today);
  const projected = grants
    .filter((grant) => isBehind(grant.from, grant))
    .map((grant) =>
      rungOf(career, grant.kind, grant.date, grant, { projected: true }),
    );
  const reached: Position = grants.at(-1) ?? positionOf(career.profile);
  return {
    rungs: mergeIncrements(
      [...pastRungs(career), ...projected].sort((a, b) =>
        compareText(a.date, b.date),
      ),
    ),
    horizon: horizonOf(career, today),
    reached,
  };
};
