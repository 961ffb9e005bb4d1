import { useCallback, useEffect, useState } from "react";
import type { Context } from "../services/context";
import { failSession } from "../store/session";
import type { Refusal } from "../types/refusal";
import type { Progress } from "../utils/pacing";
import { toRefusal } from "../utils/refusals";
import { useServices } from "./useApp";
import { useProgress } from "./useProgress";

export interface Query<T> {
  /** Undefined until the first result. The last result stays while the next one loads. */
  data?: T;
  error?: Refusal;
  /** The job has changed and `data` is still the old one's. */
  outdated: boolean;
  progress: number;
  retry(): void;
}

type Job<T> = (
  context: Context,
  onProgress: Progress,
  signal: AbortSignal,
) => Promise<T>;

/** Runs a stable `job` now and again after each commit that touches the data. Null waits. */
export const useLiveJob = <T>(job: Job<T> | null): Query<T> => {
  const context = useServices();
  const [result, setResult] = useState<{
    data?: T;
    error?: Refusal;
    job?: Job<T>;
  }>({});
  const [attempt, setAttempt] = useState(0);
  const [progress, onProgress] = useProgress();

  useEffect(() => {
    if (!job) return;
    let controller: AbortController | undefined;
    const refresh = () => {
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;
      job(context, onProgress, signal).then(
        (data) => signal.aborted || setResult({ data, job }),
        (cause: unknown) => {
          if (signal.aborted) return;
          const error = toRefusal(cause, "loadFailed");
          if (error.reason === "corruptDatabase") void failSession(error);
          else setResult({ error, job });
        },
      );
    };
    refresh();
    // No job reads the settings: screens get those from the session.
    const unsubscribe = context.db.onChange((touched) => {
      if (touched.length > 0) refresh();
    });
    return () => {
      controller?.abort();
      unsubscribe();
    };
  }, [context, job, attempt, onProgress]);

  const { data, error } = result;
  return {
    data,
    error,
    outdated: result.job !== job,
    progress,
    retry: () => setAttempt(attempt + 1),
  };
};

/** Keeps a service's result fresh. Its arguments must be plain JSON. */
export const useQuery = <A extends unknown[], T>(
  service: (context: Context, ...args: A) => Promise<T>,
  ...args: A
) => {
  const key = JSON.stringify(args);
  return useLiveJob(
    useCallback(
      (context: Context) => service(context, ...(JSON.parse(key) as A)),
      [service, key],
    ),
  );
};
