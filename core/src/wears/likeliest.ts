import type { CalendarDate } from '../dates';
import { inSeason } from '../insights/season';
import { dayNumber } from './day-numbers';
import type { WornLook } from './worn-look';

const DAYS_READ = 180;
/** A wear this many days from the day asked about counts half. */
const HALF_LIFE = 60;
const SAME_WEEKDAY = 2;

/** By how many days away a wear is. */
const WEIGHTS = Array.from(
  { length: DAYS_READ + 1 },
  (_, away) => 0.5 ** (away / HALF_LIFE) * (away % 7 === 0 ? SAME_WEEKDAY : 1),
);

/** Keeps the order within each half. */
export function inSeasonFirst<L extends WornLook>(
  looks: readonly L[],
  history: readonly WornLook[],
  day: CalendarDate,
): L[] {
  const suits = inSeason(history, day);
  const [first, rest]: [L[], L[]] = [[], []];
  looks.forEach(look => (suits(look) ? first : rest).push(look));
  return first.concat(rest);
}

/**
 * The Looks in use, by how likely each was worn that day: in season first, then the more often
 * worn around it, above all on that weekday. `looks` come least recently worn first.
 */
export function likeliestOn<L extends WornLook>(looks: readonly L[], day: CalendarDate): L[] {
  const asked = dayNumber(day);
  const scored: { look: L; score: number }[] = [];
  const others: L[] = [];
  for (let at = looks.length - 1; at >= 0; at--) {
    const look = looks[at]!;
    if (look.archived) continue;
    let score = 0;
    const { wornDays } = look;
    for (let index = 0; index < wornDays.length && wornDays[index]! >= asked - DAYS_READ; index++) {
      score += WEIGHTS[Math.abs(wornDays[index]! - asked)] ?? 0;
    }
    if (score > 0) scored.push({ look, score });
    else others.push(look);
  }
  const ranked = scored.sort((a, b) => b.score - a.score).map(({ look }) => look);
  return inSeasonFirst([...ranked, ...others], looks, day);
}
