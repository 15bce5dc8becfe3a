import { type CalendarDate, DAY_MS, monthOf } from '../dates';
import { median } from '../numbers';
import type { WornLook } from '../wears/worn-look';
import { addMonths } from './months';
import { type Period, periodStart, shareOf, wornSince } from './period';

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
  const start = periodStart(period, today);
  const days: Record<CalendarDate, number> = {};
  const gaps: number[] = [];
  let [lookCount, wornLookCount] = [0, 0];

  for (let index = 0; index < looks.length; index++) {
    const look = looks[index]!;
    if (look.archived) continue;
    lookCount++;
    if (!wornSince(look, start)) continue;
    wornLookCount++;
    const { wears } = look;
    for (let at = 0, later = 0; at < wears.length; at++) {
      const { wornOn } = wears[at]!;
      const day = (days[wornOn] ??= Math.round(Date.parse(wornOn) / DAY_MS));
      if (at > 0) gaps.push(later - day);
      // A repeat in the period counts even when the wear before it lies outside.
      if (wornOn < start) break;
      later = day;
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
  const counts: Record<string, number> = {};
  let beganEarlier = false;
  for (let index = 0; index < looks.length; index++) {
    const { wears, lastWornAt } = looks[index]!;
    if (beganEarlier && (!lastWornAt || lastWornAt < from)) continue;
    let month = '';
    for (let at = 0; at < wears.length; at++) {
      const { wornOn } = wears[at]!;
      if (month && wornOn >= month) continue;
      if (wornOn < from) {
        beganEarlier = true;
        break;
      }
      month = monthOf(wornOn);
      counts[month] = (counts[month] ?? 0) + 1;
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
