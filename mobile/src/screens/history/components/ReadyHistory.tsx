import { notWorn } from '@lookbook/core/insights/rankings';
import { rotation, wearsPerMonth } from '@lookbook/core/insights/rotation';
import { useLatelyWhenIdle } from '#/components/insights/useLatelyWhenIdle';
import { readyDateFormats } from '#/format/dates';
import {
  figureOf,
  type Span,
  topBestLooks,
  topMostWorn,
  topOfDiary,
} from '#/state/insights/figures';
import { readyFirstThumbnails } from '#/state/lookbook/photos';

const ROWS_IN_VIEW = 8;

function ready(lately: Span) {
  readyDateFormats(lately.today);
  figureOf(lately, notWorn);
  figureOf(lately, rotation);
  figureOf(lately, wearsPerMonth);
  const firstShown = [
    ...figureOf(lately, topMostWorn),
    ...figureOf(lately, topBestLooks),
    ...figureOf(lately, topOfDiary).slice(0, ROWS_IN_VIEW),
  ];
  readyFirstThumbnails(firstShown.map(({ look }) => look));
}

/** Draws nothing. When idle, it readies what a lookbook's history and insights open with. */
export function ReadyHistory({ ownerId }: { ownerId: string }) {
  useLatelyWhenIdle(ownerId, ready);
  return null;
}
