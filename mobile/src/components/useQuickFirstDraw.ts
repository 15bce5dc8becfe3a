import { useEffect, useState } from 'react';

const DRAW_AHEAD = 250;
/** Time for the first screenful to be painted with its photos. */
const SETTLED_MS = 800;
/** Left alone, the list draws and measures its first screenful two rows at a time. */
const IN_ONE_PASS = { initialDrawBatchSize: 16 };

/** Props for a FlashList that is to draw only what is in view until its screen has opened. */
export function useQuickFirstDraw() {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_AHEAD), SETTLED_MS);
    return () => clearTimeout(timer);
  }, []);
  return { drawDistance, overrideProps: IN_ONE_PASS };
}
