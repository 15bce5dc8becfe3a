import type { CalendarDate } from '@lookbook/core/dates';
import { Diary, latestDiary } from '@lookbook/core/insights/diary';
import { type Period, RECENT } from '@lookbook/core/insights/period';
import { mostWornPieces } from '@lookbook/core/insights/pieces';
import { MOST_WORN_SHOWN, mostWorn } from '@lookbook/core/insights/rankings';
import { type Prices, spending } from '@lookbook/core/insights/spending';
import { unwornLooks } from '@lookbook/core/insights/unworn';
import { useMemo } from 'react';
import type { LookView } from '#/state/lookbook/lookbook';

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

export const topMostWorn = (looks: Span['looks'], period: Period, today: CalendarDate) =>
  mostWorn(looks, period, today, MOST_WORN_SHOWN);

/** For the figures that are about now, whichever period is chosen. */
const lately =
  <Result>(figure: Figure<Result>) =>
  ({ looks, today }: Omit<Span, 'period'>) =>
    figureOf({ looks, today, period: RECENT }, figure);

export const unwornOf = lately((looks, _period, today) => unwornLooks(looks, today));

const TOP_PIECES = 6;

export const topPiecesOf = lately((looks, period, today) =>
  mostWornPieces(looks, period, today, TOP_PIECES),
);

export function useSpending({ looks, prices, today }: Span & { prices: Prices }) {
  return useMemo(
    () => spending(looks, prices, unwornOf({ looks, today }).skipped, today),
    [looks, prices, today],
  );
}

/** More than the tallest screen shows, so that there is something to scroll to. */
const FIRST_WEARS = 50;

export const topOfDiary = (looks: Span['looks']) => latestDiary(looks, FIRST_WEARS);

export const wholeDiary = (looks: Span['looks']) => new Diary(looks);

const ROWS_IN_VIEW = 8;

/** The most worn and the last worn, with whose photos the history opens. */
export const historysFirstLooks = (looks: Span['looks'], today: CalendarDate): LookView[] => [
  ...figureOf({ looks, period: RECENT, today }, topMostWorn).map(({ look }) => look),
  ...figureOf({ looks, period: RECENT, today }, topOfDiary)
    .slice(0, ROWS_IN_VIEW)
    .map(({ look }) => look),
];
