import type { CalendarDate } from '@lookbook/core/dates';
import type { Figure } from '@lookbook/core/insights/looks-behind';
import { type Period, RECENT } from '@lookbook/core/insights/period';
import { useMemo } from 'react';
import { useAppNavigation } from '#/navigation/types';
import { type LookView, useLookbook, useOwner } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';

/** Whose history a card tells, over what time, and where its figures lead. */
export type Scope = ReturnType<typeof useScope>;

export function useScope(givenOwnerId: string | undefined, period: Period = RECENT) {
  const navigation = useAppNavigation();
  const { ownerId, isOwn } = useOwner(givenOwnerId);
  const { looks, prices, pieces, status } = useLookbook(ownerId);
  const today = useToday();

  const links = useMemo(() => {
    const owner = isOwn ? {} : { ownerId };
    return {
      /** The params that keep another screen on this lookbook. */
      owner,
      openLook: (look: LookView) => navigation.push('LookDetail', { lookId: look.id, ...owner }),
      openWear: (look: LookView, day: CalendarDate) =>
        navigation.push('LookDetail', { lookId: look.id, day, ...owner }),
      openPiece: (name: string) => navigation.navigate('Piece', { name, ...owner }),
      openFigure: (figure: Figure) =>
        navigation.navigate('FigureLooks', { period, ...figure, ...owner }),
    };
  }, [navigation, ownerId, isOwn, period]);

  return useMemo(
    () => ({
      ...links,
      ...{ ownerId, isOwn, looks, prices, pieces, status, today, period },
      /** The translation context that turns "you" into "they" for a stylist. */
      voice: isOwn ? undefined : ('their' as const),
    }),
    [links, ownerId, isOwn, looks, prices, pieces, status, today, period],
  );
}
