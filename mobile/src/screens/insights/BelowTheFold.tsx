import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Draws its children after the first frame, in slices that let photos and taps through. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    // The first callback comes just before this frame is drawn, and the second after it.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setShown(true)));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return shown ? children : null;
}
