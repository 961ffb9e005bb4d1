import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { Position, Track } from "../types/scale";
import { compareText, sameData } from "../utils/collections";
import { later } from "../utils/days";
import { baselineOf } from "./baseline";
import {
  destinationOf,
  isBehind,
  positionOf,
  salaryAt,
  startOf,
} from "./position";
import { horizonOf, projectCareer } from "./projection";

export interface Rung extends Position {
  date: Day;
  /** "standing" is the profile's grade and step where no record leads to them. */
  kind: Track | "appointment" | "standing";
  salary: number;
  projected: boolean;
  /** How many increments one day brought. */
  count: number;
}

const byDate = (a: Rung, b: Rung) =>
  compareText(a.date, b.date) ||
  Number(isBehind(b, a)) - Number(isBehind(a, b));

const mergeIncrements = (rungs: Rung[]) => {
  const merged: Rung[] = [];
  for (const rung of rungs) {
    const last = merged.at(-1);
    const sameDay =
      rung.kind === "increment" &&
      last?.kind === rung.kind &&
      last.date === rung.date &&
      last.projected === rung.projected;
    if (sameDay) merged[merged.length - 1] = { ...rung, count: last.count + 1 };
    else merged.push(rung);
  }
  return merged;
};

/** The recorded history and the projection as one list by date. */
export const buildLadder = (career: Career, today: Day) => {
  const { profile, rules } = career;
  const rung = (
    kind: Rung["kind"],
    date: Day,
    { grade, step }: Position,
    projected = false,
  ): Rung => ({
    date,
    kind,
    grade,
    step,
    salary: salaryAt(rules, { grade, step }),
    projected,
    count: 1,
  });

  const history = [
    rung("appointment", profile.appointmentDate, startOf(profile)),
    ...career.promotions.map((record) =>
      rung(record.kind, record.date, destinationOf(record)),
    ),
  ];
  const current = positionOf(profile);
  if (history.every((past) => isBehind(past, current))) {
    const since = later(
      baselineOf(career, "increment"),
      baselineOf(career, "promotion"),
    );
    history.push(rung("standing", since, current));
  }

  const grants = projectCareer(career, today);
  const projected = grants
    .filter(({ from, grade, step }) => !sameData(from, { grade, step }))
    .map((grant) => rung(grant.kind, grant.date, grant, true));

  return {
    rungs: mergeIncrements([...history, ...projected].sort(byDate)),
    horizon: horizonOf(career, today),
    reached: (grants.at(-1) ?? current) as Position,
  };
};
