import { addDays, type CalendarDate, monthOf } from '../dates';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** Months are written `YYYY-MM`. */
export function addMonths(month: string, count: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
}

export const isMonth = (text: string | undefined): text is string =>
  /^[1-9]\d{3}-(0[1-9]|1[0-2])$/.test(text ?? '');

/** Whole weeks, with the neighbouring months' days at the ends. `firstWeekday` 0 is Sunday. */
export function weeksOf(month: string, firstWeekday: number): CalendarDate[][] {
  const first = `${month}-01`;
  const weeks: CalendarDate[][] = [];
  let start = addDays(first, -((new Date(first).getUTCDay() - firstWeekday + 7) % 7));
  do {
    const weekStart = start;
    weeks.push(WEEK.map(offset => addDays(weekStart, offset)));
    start = addDays(start, WEEK.length);
  } while (monthOf(start) === month);
  return weeks;
}
