import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '#/device/system/after-paint';

/**
 * The value, a moment after it changed, so that a tap or a keystroke is painted first.
 * `useLookbookAfterPaint` says why this is not `useDeferredValue`.
 */
export function useValueAfterPaint<Value>(value: Value): Value {
  const [shown, setShown] = useState(() => value);
  // Never cancelled, or a steady stream of changes would show none of them.
  useEffect(() => void afterPaint().then(() => setShown(() => value)), [value]);
  return shown;
}

/** False until the first frame is drawn. What waits for it renders in slices that let taps through. */
export function useIsPainted(): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => void afterPaint().then(() => startTransition(() => setPainted(true))), []);
  return isPainted;
}
