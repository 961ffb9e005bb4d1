import { useCallback, useState } from "react";
import type { Progress } from "../utils/pacing";

const NOTCHES = 20;

/** A long job's progress, in notches, so that reporting it costs few renders. */
export const useProgress = (): [number, Progress] => {
  const [progress, setProgress] = useState(0);
  return [
    progress,
    useCallback(
      (share) => setProgress(Math.floor(share * NOTCHES) / NOTCHES),
      [],
    ),
  ];
};
