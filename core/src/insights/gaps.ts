import type { CalendarDate } from '../dates';
import { BUILT_IN_TAGS, type BuiltInTag } from '../looks/tags';
import type { WornLook } from '../wears/worn-look';
import { ENOUGH_WEARS, type Period, periodStart } from './period';
import { type Tally, tallyTags } from './tag-tally';

const OFTEN = 4;
const WEARS_PER_LOOK = 2;
/** With more than a working week of Looks, nobody is short, however hard they are worn. */
export const FEW_LOOKS = 5;

/** The Looks with both tags, and their wears. */
export interface Gap extends Tally {
  occasion: BuiltInTag<'occasion'>;
  weather: BuiltInTag<'weather'>;
}

/** Occasion and weather pairs that are worn often and have few Looks, the hardest worn first. */
export function findGaps(looks: readonly WornLook[], period: Period, today: CalendarDate): Gap[] {
  const tallyOf = tallyTags(looks, periodStart(period, today));
  if (tallyOf().wearCount < ENOUGH_WEARS) return [];

  return BUILT_IN_TAGS.occasion
    .flatMap(occasion =>
      BUILT_IN_TAGS.weather.map(weather => ({
        occasion,
        weather,
        ...tallyOf(occasion, weather),
      })),
    )
    .filter(
      ({ lookCount, wearCount }) =>
        lookCount <= FEW_LOOKS && wearCount >= Math.max(OFTEN, WEARS_PER_LOOK * lookCount),
    )
    .sort(
      (a, b) => b.wearCount / b.lookCount - a.wearCount / a.lookCount || b.wearCount - a.wearCount,
    );
}
