import { addDays, type CalendarDate } from '../dates';
import { wornSince } from '../insights/period';
import { isWornOn, type WornLook } from './worn-look';

/** How far from the first day a round of filling in reaches, and the longest step that it takes. */
const [REACH, LONGEST_STEP] = [14, 3];

export const isLogged = (looks: readonly WornLook[], day: CalendarDate): boolean =>
  looks.some(look => wornSince(look, day) && isWornOn(look, day));

/**
 * The days to ask about, starting with `first`: the empty ones after it up to yesterday, and then
 * those before it, back to when the history began. Three logged days in a row end the gap.
 */
export function daysToFill(
  looks: readonly WornLook[],
  first: CalendarDate,
  today: CalendarDate,
): CalendarDate[] {
  if (first >= today || isLogged(looks, first)) return [first];
  let began = first;
  for (const { wears, createdAt } of looks) {
    const since = wears[wears.length - 1]?.wornOn ?? createdAt.slice(0, 10);
    if (since < began) began = since;
  }
  const gap = (direction: 1 | -1) => {
    const days: CalendarDate[] = [];
    for (let away = 1, last = 0; away < REACH && away - last <= LONGEST_STEP; away++) {
      const day = addDays(first, direction * away);
      if (day >= today || day < began) break;
      if (isLogged(looks, day)) continue;
      days.push(day);
      last = away;
    }
    return days;
  };
  return [first, ...gap(1), ...gap(-1)];
}
