import { useEffect } from 'react';
import { useValueAfterPaint } from '#/components/design-system/useValueAfterPaint';
import type { FilteredLooks } from '#/state/lookbook/filters';
import { readyFirstThumbnails } from '#/state/lookbook/photos';

const IDLE_AFTER_MS = 1000;

/**
 * What makes a filter tap quick. The thumbnails that it may uncover are readied beforehand, and
 * whatever draws the returned value, such as the chips' counts, follows once the tiles are painted.
 */
export function useTilesFirst(shown: FilteredLooks): FilteredLooks {
  const { looks } = shown;
  useEffect(() => {
    const timer = setTimeout(() => readyFirstThumbnails(looks), IDLE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [looks]);
  return useValueAfterPaint(shown);
}
