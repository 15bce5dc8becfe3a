import { latestDiary } from '@lookbook/core/insights/diary';
import { RECENT } from '@lookbook/core/insights/period';
import { notWorn } from '@lookbook/core/insights/rankings';
import { rotation, wearsPerMonth } from '@lookbook/core/insights/rotation';
import { useCallback } from 'react';
import { useWhenIdle } from '../../components/useWhenIdle';
import { readyDateFormats } from '../../format/dates';
import { useLookbookAfterPaint } from '../../stores/lookbook';
import { readyFirstThumbnails } from '../../stores/photos';
import { useToday } from '../../stores/today';
import { figureOf, topBestLooks, topMostWorn } from '../insights/figures';

const ROWS_IN_VIEW = 8;

/** Draws nothing. When idle, it readies what a lookbook's history and insights open with. */
export function ReadyHistory({ ownerId }: { ownerId: string }) {
  const { looks } = useLookbookAfterPaint(ownerId);
  const today = useToday();
  useWhenIdle(
    useCallback(() => {
      const lately = { looks, period: RECENT, today } as const;
      readyDateFormats(today);
      figureOf(lately, notWorn);
      figureOf(lately, rotation);
      figureOf(lately, wearsPerMonth);
      const firstShown = [
        ...figureOf(lately, topMostWorn),
        ...figureOf(lately, topBestLooks),
        ...latestDiary(looks, ROWS_IN_VIEW).latest(ROWS_IN_VIEW),
      ];
      readyFirstThumbnails(firstShown.map(({ look }) => look));
    }, [looks, today]),
  );
  return null;
}
