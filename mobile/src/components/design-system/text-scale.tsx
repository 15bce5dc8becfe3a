import { clamp } from '@lookbook/core/numbers';
import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PINNED_FONT_SCALE, sizes, TIGHT_FONT_SCALE } from '#/theme';

/** How far the texts inside grow with the system setting. A page's own text has no limit. */
export const TextScaleLimit = createContext<number | undefined>(undefined);

/** For texts in a box that cannot widen: a header, or the caption of a tile. */
export const TightText = ({ children }: { children: ReactNode }) => (
  <TextScaleLimit value={TIGHT_FONT_SCALE}>{children}</TextScaleLimit>
);

/** For texts that take their room from the page, or share a line with a photo and a control. */
export const PinnedText = ({ children }: { children: ReactNode }) => (
  <TextScaleLimit value={PINNED_FONT_SCALE}>{children}</TextScaleLimit>
);

/** True when texts that share a line need one each. */
export const useLargeText = () => useWindowDimensions().fontScale > TIGHT_FONT_SCALE;

/** How much a page leaves free at its end, so that a toast need cover nothing. */
export function useToastRoom(): number {
  const scale = clamp(useWindowDimensions().fontScale, 1, PINNED_FONT_SCALE);
  // Larger text is taller and also takes more lines.
  return sizes.toastRoom * scale ** 2;
}
