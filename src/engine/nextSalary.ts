import type { Career } from "../types/career";
import type { Track } from "../types/scale";
import { runCycle } from "./cycle";
import { grantOn } from "./projection";
import { trialIds } from "./proposal";

/** The nominal salary once a track's next grant is recorded on its due date. Null when it is blocked. */
export const salaryAfterNext = (career: Career, kind: Track) => {
  const date = runCycle(career, kind).dueDate;
  return date ? grantOn(career, { kind, date }, trialIds()).grant.salary : null;
};
