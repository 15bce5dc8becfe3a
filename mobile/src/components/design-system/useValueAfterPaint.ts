import { useEffect, useState } from 'react';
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
