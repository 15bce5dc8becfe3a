import { type CalendarDate, monthOf } from '../dates';
import { median } from '../numbers';
import { dayNumber } from '../wears/day-numbers';
import type { WornLook } from '../wears/worn-look';
import { addMonths } from './months';
import { countWearsSince, type Period, periodStart, shareOf } from './period';

const ENOUGH_REPEATS = 3;
const FEWEST_MONTHS = 6;
const MOST_MONTHS = 60;

/** Of the Looks in the lookbook, so without the archived ones. */
export interface Rotation {
  lookCount: number;
  wornLookCount: number;
  shareWorn: number;
  /** The median days from a wear to the same Look's next; null with too few repeats. */
  usualGapDays: number | null;
}

export function rotation(
  looks: readonly WornLook[],
  period: Period,
  today: CalendarDate,
): Rotation {
  const start = dayNumber(periodStart(period, today));
  const gaps: number[] = [];
  let [lookCount, wornLookCount] = [0, 0];

  for (let index = 0; index < looks.length; index++) {
    const look = looks[index]!;
    if (look.archived) continue;
    lookCount++;
    const count = countWearsSince(look, start);
    if (count > 0) wornLookCount++;
    const { wornDays } = look;
    // A repeat in the period counts even when the wear before it lies outside.
    for (let at = 0; at < count && at + 1 < wornDays.length; at++) {
      gaps.push(wornDays[at]! - wornDays[at + 1]!);
    }
  }
  return {
    lookCount,
    wornLookCount,
    shareWorn: shareOf(wornLookCount, lookCount),
    usualGapDays: gaps.length < ENOUGH_REPEATS ? null : median(gaps),
  };
}

export interface MonthOfLooks {
  /** `YYYY-MM` */
  month: string;
  /** How many different Looks were worn, those archived since too. */
  count: number;
}

/** Whole calendar months, oldest first: those of the period since the first wear, at least six. */
export function looksPerMonth(
  looks: readonly WornLook[],
  period: Period,
  today: CalendarDate,
): MonthOfLooks[] {
  const periodMonth = monthOf(periodStart(period, today));
  const fewestFrom = addMonths(monthOf(today), 1 - FEWEST_MONTHS);
  const from = periodMonth < fewestFrom ? periodMonth : fewestFrom;
  const start = dayNumber(from && `${from}-01`);
  const counts: Record<string, number> = {};
  const monthsByDay = new Map<number, string>();
  let beganEarlier = false;
  for (let index = 0; index < looks.length; index++) {
    const { wears, wornDays } = looks[index]!;
    let later = '';
    for (let at = 0; at < wornDays.length; at++) {
      const day = wornDays[at]!;
      if (day < start) {
        beganEarlier = true;
        break;
      }
      let month = monthsByDay.get(day);
      if (!month) monthsByDay.set(day, (month = monthOf(wears[at]!.wornOn)));
      if (month !== later) counts[month] = (counts[month] ?? 0) + 1;
      later = month;
    }
  }

  const worn = [monthOf(today), ...(beganEarlier ? [from] : []), ...Object.keys(counts)].sort();
  const months: MonthOfLooks[] = [];
  let month = worn[worn.length - 1]!;
  while (months.length < FEWEST_MONTHS || (months.length < MOST_MONTHS && month >= worn[0]!)) {
    months.unshift({ month, count: counts[month] ?? 0 });
    month = addMonths(month, -1);
  }
  return months;
}
