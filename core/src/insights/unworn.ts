import { type CalendarDate, windowStart } from '../dates';
import type { WornLook } from '../wears/worn-look';
import { RECENT } from './period';
import { notWorn } from './rankings';
import { inSeason } from './season';

/** A Look that was added within this time, and never worn, is still waiting its turn. */
export const NEW_DAYS = 30;

export const UNWORN_GROUPS = ['skipped', 'outOfSeason', 'new'] as const;
export type Unworn<L> = Record<(typeof UNWORN_GROUPS)[number], L[]>;

/** The Looks not worn in 90 days, by why. Of the skipped, which are in season, the loved come first. */
export function unwornLooks<L extends WornLook>(
  looks: readonly L[],
  today: CalendarDate,
): Unworn<L> {
  const suitsSeason = inSeason(looks, today);
  const newFrom = windowStart(today, NEW_DAYS);
  const groups: Unworn<L> = { skipped: [], outOfSeason: [], new: [] };
  const loved: L[] = [];
  for (const look of notWorn(looks, RECENT, today)) {
    if (!look.lastWornAt && look.createdAt >= newFrom) groups.new.push(look);
    else if (!suitsSeason(look)) groups.outOfSeason.push(look);
    else (look.favourite ? loved : groups.skipped).push(look);
  }
  return { ...groups, skipped: loved.concat(groups.skipped) };
}

/** What a stylist has just added says nothing about the client. */
export const withoutNewBy = <L extends WornLook>(unworn: Unworn<L>, stylistId?: string) => ({
  ...unworn,
  new: unworn.new.filter(look => look.authorId !== stylistId),
});

export const countUnworn = (unworn: Unworn<unknown>): number =>
  UNWORN_GROUPS.reduce((sum, name) => sum + unworn[name].length, 0);
