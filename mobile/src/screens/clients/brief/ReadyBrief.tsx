import { RECENT } from '@lookbook/core/insights/period';
import { realStyle } from '@lookbook/core/insights/style';
import { useCallback } from 'react';
import { useWhenIdle } from '../../../components/useWhenIdle';
import { useLookbookAfterPaint } from '../../../stores/lookbook';
import { readyFirstThumbnails } from '../../../stores/photos';
import { useToday } from '../../../stores/today';
import { figureOf, topMostWorn } from '../../insights/figures';
import { lovedAndUnworn } from './LovedAndUnworn';

/** Draws nothing. When idle, it readies what a client's brief opens with. */
export function ReadyBrief({ ownerId }: { ownerId: string }) {
  const { looks } = useLookbookAfterPaint(ownerId);
  const today = useToday();
  useWhenIdle(
    useCallback(() => {
      const lately = { looks, period: RECENT, today } as const;
      figureOf(lately, realStyle);
      figureOf(lately, lovedAndUnworn);
      readyFirstThumbnails(figureOf(lately, topMostWorn).map(({ look }) => look));
    }, [looks, today]),
  );
  return null;
}
