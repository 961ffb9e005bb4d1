import type { Context } from "../../services/context";
import { nextTurn, type Progress } from "../../utils/pacing";
import { useLiveJob } from "../useQuery";

const loadOverview = async (
  { index }: Context,
  onProgress: Progress,
  signal: AbortSignal,
) => {
  // The screen paints first.
  await nextTurn();
  return index.overview(onProgress, signal);
};

/** Everyone's due dates, built in the background. */
export const useOverview = (wanted = true) =>
  useLiveJob(wanted ? loadOverview : null);
