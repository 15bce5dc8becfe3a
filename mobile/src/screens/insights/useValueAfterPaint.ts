import { useEffect, useState } from 'react';

/**
 * The value, from the frame after it changed, so that a tap or a keystroke is painted first.
 * `useLookbookAfterPaint` says why this is not `useDeferredValue`.
 */
export function useValueAfterPaint<Value>(value: Value): Value {
  const [shown, setShown] = useState(() => value);
  useEffect(() => {
    // Never cancelled, or a steady stream of changes would show none of them.
    requestAnimationFrame(() => setTimeout(() => setShown(() => value)));
  }, [value]);
  return shown;
}
