import { type CalendarDate, daysBetween, monthOf } from '../dates';
import { median } from '../median';
import type { WornLook } from '../wears/worn-look';
import { Diary, type MonthCount } from './diary';
import { addMonths } from './months';
import { countWearsSince, type Period, periodStart, shareOf } from './period';

const ENOUGH_REPEATS = 3;
const FEWEST_MONTHS = 6;
const MOST_MONTHS = 60;

export interface Rotation {
  /** Looks in the lookbook, so without the archived ones. */
  lookCount: number;
  wornLookCount: number;
  shareWorn: number;
  /** All wears in the period, those of archived Looks too. */
  wearCount: number;
  /** The median days from a wear to the same Look's next; null with too few repeats. */
  usualGapDays: number | null;
}

export function rotation(
  looks: readonly WornLook[],
  period: Period,
  today: CalendarDate,
): Rotation {
  const start = periodStart(period, today);
  const daysAgo = parsedOnce(today);
  const gaps: number[] = [];
  let [lookCount, wornLookCount, wearCount] = [0, 0, 0];

  for (const look of looks) {
    const count = countWearsSince(look, start);
    wearCount += count;
    if (!look.archived) lookCount++;
    if (!look.archived && count) wornLookCount++;
    // A repeat in the period counts even when the wear before it lies outside.
    for (let index = Math.min(count, look.wears.length - 1); index > 0; index--) {
      gaps.push(daysAgo(look.wears[index]!.wornOn) - daysAgo(look.wears[index - 1]!.wornOn));
    }
  }
  return {
    lookCount,
    wornLookCount,
    shareWorn: shareOf(wornLookCount, lookCount),
    wearCount,
    usualGapDays: gaps.length < ENOUGH_REPEATS ? null : median(gaps),
  };
}

function parsedOnce(today: CalendarDate) {
  const known = new Map<CalendarDate, number>();
  return (date: CalendarDate) => {
    let days = known.get(date);
    if (days === undefined) known.set(date, (days = daysBetween(date, today)));
    return days;
  };
}

export interface MonthOfWears extends MonthCount {
  /** False for the earlier months that a short period is shown beside. */
  inPeriod: boolean;
}

/** Whole calendar months, oldest first: those of the period since the first wear, at least six. */
export function wearsPerMonth(
  looks: readonly WornLook[],
  period: Period,
  today: CalendarDate,
): MonthOfWears[] {
  const periodMonth = monthOf(periodStart(period, today));
  const fewestFrom = addMonths(monthOf(today), 1 - FEWEST_MONTHS);
  const from = periodMonth < fewestFrom ? periodMonth : fewestFrom;
  const { days, wearsByMonth } = new Diary(looks, from);
  const wornEarlier = looks.some(look => countWearsSince(look, from) < look.wears.length);
  const firstWearMonth = wornEarlier ? from : monthOf(days[days.length - 1] ?? today);
  const months: MonthOfWears[] = [];
  let month = monthOf(days[0] && days[0] > today ? days[0] : today);
  while (
    months.length < FEWEST_MONTHS ||
    (months.length < MOST_MONTHS && month >= periodMonth && month >= firstWearMonth)
  ) {
    months.unshift({ month, count: wearsByMonth.get(month) ?? 0, inPeriod: month >= periodMonth });
    month = addMonths(month, -1);
  }
  return months;
}
