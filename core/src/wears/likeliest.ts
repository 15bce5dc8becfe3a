import { addDays, type CalendarDate } from '../dates';
import { inSeason } from '../insights/season';
import type { WornLook } from './worn-look';

const DAYS_READ = 180;
/** A wear this many days from the day asked about counts half. */
const HALF_LIFE = 60;
const SAME_WEEKDAY = 2;

function weightsAround(day: CalendarDate): Map<CalendarDate, number> {
  const weights = new Map<CalendarDate, number>();
  for (let away = -DAYS_READ; away <= DAYS_READ; away++) {
    const nearness = 0.5 ** (Math.abs(away) / HALF_LIFE);
    weights.set(addDays(day, away), away % 7 === 0 ? nearness * SAME_WEEKDAY : nearness);
  }
  return weights;
}

/** Keeps the order within each half. */
export function inSeasonFirst<L extends WornLook>(
  looks: readonly L[],
  history: readonly WornLook[],
  day: CalendarDate,
): L[] {
  const suits = inSeason(history, day);
  return [...looks.filter(suits), ...looks.filter(look => !suits(look))];
}

/**
 * The Looks in use, by how likely each was worn that day: in season first, then the more often
 * worn around it, above all on that weekday. `looks` come least recently worn first.
 */
export function likeliestOn<L extends WornLook>(looks: readonly L[], day: CalendarDate): L[] {
  const weights = weightsAround(day);
  const start = addDays(day, -DAYS_READ);
  const scored: { look: L; score: number }[] = [];
  const others: L[] = [];
  for (let at = looks.length - 1; at >= 0; at--) {
    const look = looks[at]!;
    if (look.archived) continue;
    let score = 0;
    for (const { wornOn } of look.wears) {
      if (wornOn < start) break;
      score += weights.get(wornOn) ?? 0;
    }
    if (score > 0) scored.push({ look, score });
    else others.push(look);
  }
  const ranked = scored.sort((a, b) => b.score - a.score).map(({ look }) => look);
  return inSeasonFirst([...ranked, ...others], looks, day);
}
