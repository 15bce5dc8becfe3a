const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;

/** Doubles with each failure in a row. The jitter keeps devices from returning all at once. */
export const backoffDelay = (failures: number): number =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);

/** A call that has had no answer for this long holds up only what depends on it. */
export const PATIENCE_MS = 3000;

/** Ends early once the signal is aborted, and leaves no timer behind. */
export const pause = (ms: number, signal?: AbortSignal) =>
  new Promise<void>(resolve => {
    const timer = setTimeout(resume, signal?.aborted ? 0 : ms);
    signal?.addEventListener('abort', resume);
    function resume() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', resume);
      resolve();
    }
  });
