import type { CalcResult, Cycle, Due, Status } from "../types/calculation";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { Track } from "../types/scale";
import { runCycle } from "./cycle";
import { letterItems } from "./letters";

export const statusOn = ({ dueDate, capped }: Due, today: Day): Status => {
  if (!dueDate) return "blocked";
  if (capped) return "capped";
  return dueDate <= today ? "due" : "upcoming";
};

export const runCycles = (career: Career): Record<Track, Cycle> => {
  const letters = letterItems(career);
  return {
    increment: runCycle(career, "increment", letters),
    promotion: runCycle(career, "promotion", letters),
  };
};

const withStatus = (cycle: Cycle, today: Day) =>
  Object.assign(cycle, { status: statusOn(cycle, today) });

/** Both due dates, each with its status and its steps. */
export const calculate = (
  career: Career,
  today: Day,
): Record<Track, CalcResult> => {
  const { increment, promotion } = runCycles(career);
  return {
    increment: withStatus(increment, today),
    promotion: withStatus(promotion, today),
  };
};
