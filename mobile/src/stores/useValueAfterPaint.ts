import { useEffect, useState } from 'react';

/**
 * The value, from the frame after it changed, so that a toast or a keystroke is painted first.
 * Not `useDeferredValue`: FlashList changes its own state as it renders, so after a render that
 * React abandons it asks for items that its data does not have.
 */
export function useValueAfterPaint<Value>(value: Value): Value {
  const [shown, setShown] = useState(() => value);
  useEffect(() => {
    // Never cancelled, or a steady stream of changes would show none of them.
    requestAnimationFrame(() => setTimeout(() => setShown(() => value)));
  }, [value]);
  return shown;
}
