import { realStyle } from '@lookbook/core/insights/style';
import { readyFirstThumbnails } from '../../../stores/photos';
import { figureOf, topMostWorn, type Span } from '../../insights/figures';
import { useLatelyWhenIdle } from '../../insights/useLatelyWhenIdle';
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
