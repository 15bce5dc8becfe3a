import { addDays, type CalendarDate } from '../dates';
import { ENOUGH_WEARS } from '../insights/period';
import { pieceOf } from '../insights/pieces';
import { foldName } from '../text';
import type { WornLook } from '../wears/worn-look';

/** How long a piece must have lain unworn for a service to have brought it back. */
export const DAYS_IDLE = 90;

export interface ServiceResults {
  looks: number;
  looksWorn: number;
  wears: number;
  /** By name. */
  piecesBack: string[];
}

const daysOf = (looks: readonly WornLook[]): CalendarDate[] =>
  looks.flatMap(look => look.wears.map(wear => wear.wornOn));

/** What has come of a service's Looks. It reads only what both sides can see. */
export function serviceResults(serviceId: string, lookbook: readonly WornLook[]): ServiceResults {
  const looks = lookbook.filter(look => look.serviceId === serviceId);
  const worn = looks.filter(look => look.wearCount > 0);
  const keys = new Set(worn.flatMap(look => look.pieces.map(foldName)));
  const logged = keys.size > 0 ? daysOf(lookbook) : [];

  function isBack(withPiece: readonly WornLook[]): boolean {
    const [first = ''] = daysOf(withPiece.filter(look => look.serviceId === serviceId)).sort();
    const start = addDays(first, -DAYS_IDLE);
    const isMeanwhile = (day: CalendarDate) => day >= start && day < first;
    const others = withPiece.filter(look => look.serviceId !== serviceId);
    const days = daysOf(others);
    const wasOwned = others.some(look => look.createdAt < start) || days.some(day => day < start);
    if (!wasOwned || days.some(isMeanwhile)) return false;
    // A piece is not idle merely because its owner logged nothing.
    return logged.some(day => day < start) && logged.filter(isMeanwhile).length >= ENOUGH_WEARS;
  }

  const pieces = [...keys].flatMap(key => pieceOf(lookbook, key) ?? []);
  return {
    looks: looks.length,
    looksWorn: worn.length,
    wears: worn.reduce((sum, look) => sum + look.wearCount, 0),
    piecesBack: pieces.filter(piece => isBack(piece.looks)).map(piece => piece.name),
  };
}
