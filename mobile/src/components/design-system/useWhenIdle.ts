import { useEffect } from 'react';

const IDLE_AFTER_MS = 1000;

/** Does the work once it has stayed the same for a moment, so give it through `useCallback`. */
export function useWhenIdle(work: () => void): void {
  useEffect(() => {
    const timer = setTimeout(work, IDLE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [work]);
}
