import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { afterPaint } from '#/device/system/after-paint';

/** Draws its children after the first frame, in slices that let photos and taps through. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const [shown, setShown] = useState(false);
  useEffect(() => void afterPaint().then(() => startTransition(() => setShown(true))), []);
  return shown ? children : null;
}
