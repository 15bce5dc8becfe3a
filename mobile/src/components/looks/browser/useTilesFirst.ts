import { useEffect } from 'react';
import { useValueAfterPaint } from '#/components/design-system/useValueAfterPaint';
import { historysFirstLooks } from '#/state/insights/figures';
import type { FilteredLooks } from '#/state/lookbook/filters';
import { readyFirstThumbnails } from '#/state/lookbook/photos';
import { useToday } from '#/state/session/today';

const IDLE_AFTER_MS = 1000;

/**
 * What makes a filter tap quick. The thumbnails that it or the history may uncover are readied
 * beforehand, and whatever draws the returned value, such as the chips' counts, follows the tiles.
 */
export function useTilesFirst(shown: FilteredLooks): FilteredLooks {
  const { looks, all } = shown;
  const today = useToday();
  useEffect(() => {
    const ready = () => readyFirstThumbnails([...historysFirstLooks(all, today), ...looks]);
    const timer = setTimeout(ready, IDLE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [looks, all, today]);
  return useValueAfterPaint(shown);
}
