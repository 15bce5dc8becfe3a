import type { CalendarDate } from '../dates';
import { compareLooks } from '../looks/order';
import { compareText } from '../text';
import { dayNumber } from '../wears/day-numbers';
import type { WornLook } from '../wears/worn-look';
import { countWearsSince, type Period, periodStart, wornSince } from './period';

export const MOST_WORN_SHOWN = 5;

export interface CountedLook<L> {
  look: L;
  /** Wears within the period. */
  count: number;
}

export const mostWornFirst = (a: CountedLook<WornLook>, b: CountedLook<WornLook>): number =>
  b.count - a.count ||
  compareText(b.look.lastWornAt ?? '', a.look.lastWornAt ?? '') ||
  compareLooks.newest(b.look, a.look);

function wornInPeriod<L extends WornLook>(looks: readonly L[], start: CalendarDate) {
  const worn: CountedLook<L>[] = [];
  const from = dayNumber(start);
  for (let at = 0; at < looks.length; at++) {
    const count = countWearsSince(looks[at]!, from);
    if (count > 0) worn.push({ look: looks[at]!, count });
  }
  return worn;
}

/** The first `limit` in order, without sorting the thousands behind them. */
function leading<Item>(items: Item[], compare: (a: Item, b: Item) => number, limit: number) {
  if (items.length <= limit) return items.sort(compare);
  const leaders = items.slice(0, limit).sort(compare);
  // A lookbook is kept least recently worn first, so the leaders tend to be at its end.
  for (let index = items.length - 1; index >= limit; index--) {
    if (compare(items[index]!, leaders[limit - 1]!) >= 0) continue;
    leaders[limit - 1] = items[index]!;
    leaders.sort(compare);
  }
  return leaders;
}

/** Ties go to the more recently worn. Archived Looks count, since their history is kept. */
export const mostWorn = <L extends WornLook>(
  looks: readonly L[],
  period: Period,
  today: CalendarDate,
  limit = Infinity,
): CountedLook<L>[] =>
  leading(wornInPeriod(looks, periodStart(period, today)), mostWornFirst, limit);

/** In the order given, as is the list below. */
export function notWorn<L extends WornLook>(
  looks: readonly L[],
  period: Period,
  today: CalendarDate,
): L[] {
  const start = periodStart(period, today);
  return looks.filter(look => !look.archived && !wornSince(look, start));
}

export const lovedLooks = <L extends WornLook>(looks: readonly L[]): L[] =>
  looks.filter(look => look.favourite && !look.archived);
