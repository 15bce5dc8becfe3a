import { RECENT } from '@lookbook/core/insights/period';
import { useCallback } from 'react';
import { useWhenIdle } from '#/components/design-system/useWhenIdle';
import type { Span } from '#/state/insights/figures';
import { useLookbookAfterPaint } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';

/** When idle, hands a lookbook's recent period to `ready`, which must keep its identity. */
export function useLatelyWhenIdle(ownerId: string, ready: (lately: Span) => void): void {
  const { looks } = useLookbookAfterPaint(ownerId);
  const today = useToday();
  useWhenIdle(useCallback(() => ready({ looks, period: RECENT, today }), [ready, looks, today]));
}
