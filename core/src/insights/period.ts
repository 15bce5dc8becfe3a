import { type CalendarDate, windowStart } from '../dates';
import type { DayNumber } from '../wears/day-numbers';
import type { WornLook } from '../wears/worn-look';

export const PERIODS = ['30d', '90d', '1y', 'all'] as const;
export type Period = (typeof PERIODS)[number];

/** What "lately" means wherever no period is chosen. */
export const RECENT = '90d' satisfies Period;

/** With fewer wears than this in a period, shares and gaps are chance and nothing is claimed. */
export const ENOUGH_WEARS = 10;

const DAYS = { '30d': 30, '90d': 90, '1y': 365 } as const;

/**
 * The period's first day; for all time, text that sorts before every date. A period has no last
 * day, because after a flight west a wear can lie on a day that has not begun here yet.
 */
export const periodStart = (period: Period, today: CalendarDate): CalendarDate =>
  period === 'all' ? '' : windowStart(today, DAYS[period]);

/** Wears are newest first, so this reads no further than the period reaches. */
export function countWearsSince({ wornDays }: WornLook, start: DayNumber): number {
  let count = 0;
  while (count < wornDays.length && wornDays[count]! >= start) count++;
  return count;
}

export const wornSince = (look: Pick<WornLook, 'lastWornAt'>, start: CalendarDate): boolean =>
  look.lastWornAt !== null && look.lastWornAt >= start;

export const shareOf = (part: number, whole: number): number => (whole ? part / whole : 0);
