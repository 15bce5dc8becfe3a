import { realStyle } from '@lookbook/core/insights/style';
import { useLatelyWhenIdle } from '#/components/insights/useLatelyWhenIdle';
import { figureOf, type Span, topMostWorn } from '#/state/insights/figures';
import { readyFirstThumbnails } from '#/state/lookbook/photos';
import { lovedAndUnworn } from './LovedAndUnworn';

function ready(lately: Span) {
  figureOf(lately, realStyle);
  figureOf(lately, lovedAndUnworn);
  readyFirstThumbnails(figureOf(lately, topMostWorn).map(({ look }) => look));
}

/** Draws nothing. When idle, it readies what a client's brief opens with. */
export function ReadyBrief({ ownerId }: { ownerId: string }) {
  useLatelyWhenIdle(ownerId, ready);
  return null;
}
