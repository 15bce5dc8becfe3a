import { latestDiary } from '@lookbook/core/insights/diary';
import { RECENT } from '@lookbook/core/insights/period';
import { bestLooks, MOST_WORN_SHOWN, mostWorn } from '@lookbook/core/insights/rankings';
import { useEffect, useMemo } from 'react';
import { readyDateFormats } from '../../format/dates';
import { useLookbookAfterPaint } from '../../stores/lookbook';
import { useReadyThumbnails } from '../../stores/photos';
import { useToday } from '../../stores/today';
import { grid } from '../../theme';

const ROWS_IN_VIEW = 8;

/** Draws nothing. It readies what a lookbook's history, insights and brief open with. */
export function ReadyHistory({ ownerId }: { ownerId: string }) {
  const { looks } = useLookbookAfterPaint(ownerId);
  const today = useToday();
  const firstShown = useMemo(
    () =>
      [
        ...mostWorn(looks, RECENT, today, MOST_WORN_SHOWN),
        ...bestLooks(looks, RECENT, today, grid.minColumns),
        ...latestDiary(looks, ROWS_IN_VIEW).latest(ROWS_IN_VIEW),
      ].map(({ look }) => look),
    [looks, today],
  );
  useReadyThumbnails(firstShown);
  useEffect(() => readyDateFormats(today), [today]);
  return null;
}
