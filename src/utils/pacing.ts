/** Reports the finished share of a long job, from 0 to 1. */
export type Progress = (share: number) => void;

const SLICE_MS = 30;

/** Await the result between chunks of a long job: it lets the screen draw when a slice is used up. */
export const startPacing = () => {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    await nextTurn();
    sliceStart = performance.now();
  };
};

/** As `startPacing`, for a job of `total` items: hand the result each chunk's size, and it reports progress too. */
export const paceThrough = (total: number, onProgress?: Progress) => {
  const pace = startPacing();
  let done = 0;
  return (count: number) => {
    done += count;
    onProgress?.(done / total);
    return pace();
  };
};

export const nextTurn = () =>
  new Promise<void>((resolve) => setTimeout(resolve, 0));

/** Runs the jobs handed to it one at a time, in order. */
export const createQueue = () => {
  let tail: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = tail.then(job);
    tail = result.catch(() => undefined);
    return result;
  };
};
