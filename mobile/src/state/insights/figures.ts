import type { CalendarDate } from '@lookbook/core/dates';
import { latestDiary } from '@lookbook/core/insights/diary';
import type { Period } from '@lookbook/core/insights/period';
import { bestLooks, MOST_WORN_SHOWN, mostWorn } from '@lookbook/core/insights/rankings';
import type { LookView } from '#/state/lookbook/lookbook';
import { grid } from '#/theme';

export interface Span {
  looks: readonly LookView[];
  period: Period;
  today: CalendarDate;
}

type Figure<Result> = (looks: Span['looks'], period: Period, today: CalendarDate) => Result;

const known = new WeakMap<Span['looks'], Map<Figure<unknown>, Record<string, unknown>>>();

/** Worked out once for each state of a lookbook, whichever screen asks first. Do not alter it. */
export function figureOf<Result>({ looks, period, today }: Span, figure: Figure<Result>): Result {
  const figures = known.get(looks) ?? new Map();
  const results = figures.get(figure) ?? {};
  known.set(looks, figures.set(figure, results));
  return (results[`${period} ${today}`] ??= figure(looks, period, today));
}

export const STRIP_PLACES = grid.minColumns;

export const topMostWorn = (looks: Span['looks'], period: Period, today: CalendarDate) =>
  mostWorn(looks, period, today, MOST_WORN_SHOWN);

export const topBestLooks = (looks: Span['looks'], period: Period, today: CalendarDate) =>
  bestLooks(looks, period, today, STRIP_PLACES);

/** More than the tallest screen shows, so that there is something to scroll to. */
const FIRST_WEARS = 50;

export const topOfDiary = (looks: Span['looks']) => latestDiary(looks, FIRST_WEARS);
