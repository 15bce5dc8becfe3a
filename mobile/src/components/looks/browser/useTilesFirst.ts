import { useEffect } from 'react';
import { useValueAfterPaint } from '#/components/design-system/useValueAfterPaint';
import { logAs } from '#/device/system/log';
import type { FilteredLooks } from '#/state/lookbook/filters';
import { lookbookNow } from '#/state/lookbook/replica-state';
import { today } from '#/state/session/today';

const IDLE_AFTER_MS = 1000;

/**
 * What makes a tap quick. What it may uncover is readied while the user looks at the grid, and
 * whatever draws the returned value, such as the chips' counts, follows the tiles.
 */
export function useTilesFirst(shown: FilteredLooks): FilteredLooks {
  const { ownerId, looks } = shown;
  useEffect(() => {
    const outdated = new AbortController();
    async function ready() {
      const { readyAhead } = await import('#/state/lookbook/ready-ahead');
      const lookbook = lookbookNow(ownerId);
      if (lookbook) await readyAhead(lookbook, looks, today(), outdated.signal);
    }
    const timer = setTimeout(() => ready().catch(logAs('lookbook.ready')), IDLE_AFTER_MS);
    return () => {
      clearTimeout(timer);
      outdated.abort();
    };
  }, [ownerId, looks]);
  return useValueAfterPaint(shown);
}
