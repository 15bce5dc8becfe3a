import { type CalendarDate, windowStart } from '../dates';
import { bitsOfTags } from '../looks/facets';
import type { LookTags } from '../looks/tags';
import { dayNumber } from '../wears/day-numbers';
import type { WornLook } from '../wears/worn-look';
import { countWearsSince } from './period';

const SEASON_DAYS = 30;
/** With fewer wears of Looks that name a temperature, nothing is called out of season. */
const ENOUGH_WEARS = 5;
/** Less than this is one odd day, or the far end of a Look that suits most weather. */
const LEAST_SHARE = 0.15;

const RAINY = bitsOfTags(['rainy']);

type Tagged = Pick<LookTags, 'weatherTags'>;

const temperaturesOf = (look: Tagged) => look.weatherTags.filter(tag => tag !== 'rainy');

/**
 * Tells whether a Look suits the weather that its owner has dressed for lately. It never reads the
 * month, so it holds in any climate. Rain falls in every season, and decides only for a Look that
 * names no temperature.
 */
export function inSeason(looks: readonly WornLook[], today: CalendarDate) {
  const start = dayNumber(seasonStart(today));
  return seasonOf(looks, look => countWearsSince(look, start));
}

export const seasonStart = (today: CalendarDate) => windowStart(today, SEASON_DAYS);

/** The same, from each Look's number of wears since `seasonStart`. */
export function seasonOf<L extends Tagged>(
  looks: readonly L[],
  wearsOf: (look: L) => number,
): (look: Tagged) => boolean {
  const votes = new Map<string, number>();
  let [wearCount, rained] = [0, false];
  for (let at = 0; at < looks.length; at++) {
    const look = looks[at]!;
    const wears = wearsOf(look);
    if (!wears) continue;
    const temperatures = temperaturesOf(look);
    rained ||= temperatures.length < look.weatherTags.length;
    if (temperatures.length) wearCount += wears;
    for (const tag of temperatures)
      votes.set(tag, (votes.get(tag) ?? 0) + wears / temperatures.length);
  }
  if (wearCount < ENOUGH_WEARS) return () => true;

  const current = bitsOfTags(
    [...votes.keys()].filter(tag => votes.get(tag)! >= LEAST_SHARE * wearCount),
  );
  return ({ weatherTags }) => {
    const weather = bitsOfTags(weatherTags);
    return weather === 0 || (weather & current) !== 0 || (rained && weather === RAINY);
  };
}
