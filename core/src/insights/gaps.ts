import type { CalendarDate } from '../dates';
import { BUILT_IN_TAGS, type BuiltInTag } from '../looks/tags';
import type { WornLook } from '../wears/worn-look';
import { countWearsSince, ENOUGH_WEARS, type Period, periodStart, shareOf } from './period';

const OFTEN = 4;
const WEARS_PER_LOOK = 2;
const FEW_LOOKS = 3;
/** How much harder than the average Look a pair's Looks work before more of them are too few. */
const STRAIN = 1.5;

export interface Gap {
  occasion: BuiltInTag<'occasion'>;
  weather: BuiltInTag<'weather'>;
  wearCount: number;
  /** Looks in the lookbook with both tags. */
  lookCount: number;
}

export interface Gaps {
  wearCount: number;
  /** Whether there are enough wears to claim anything. */
  enough: boolean;
  /** Whether any worn Look has both an occasion and a weather. */
  paired: boolean;
  /** The most wears for each Look first. */
  gaps: Gap[];
}

/** Occasion and weather pairs that are worn often and have few Looks. */
export function findGaps(looks: readonly WornLook[], period: Period, today: CalendarDate): Gaps {
  const start = periodStart(period, today);
  const pairs = new Map(
    BUILT_IN_TAGS.occasion.map(occasion => [
      occasion,
      new Map(
        BUILT_IN_TAGS.weather.map(weather => [
          weather,
          { occasion, weather, wearCount: 0, lookCount: 0 },
        ]),
      ),
    ]),
  );
  let [wearCount, lookCount] = [0, 0];

  for (const look of looks) {
    const wears = countWearsSince(look, start);
    const owned = Number(!look.archived);
    wearCount += wears;
    lookCount += owned;
    for (const occasion of look.occasionTags) {
      for (const weather of look.weatherTags) {
        const pair = pairs.get(occasion)?.get(weather);
        if (!pair) continue;
        pair.wearCount += wears;
        pair.lookCount += owned;
      }
    }
  }

  const isGap = (pair: Gap) =>
    pair.wearCount >= Math.max(OFTEN, WEARS_PER_LOOK * pair.lookCount) &&
    (pair.lookCount <= FEW_LOOKS ||
      pair.wearCount / pair.lookCount >= STRAIN * shareOf(wearCount, lookCount));
  const worn = [...pairs.values()].flatMap(row => [...row.values()]).filter(pair => pair.wearCount);
  const enough = wearCount >= ENOUGH_WEARS;
  return {
    wearCount,
    enough,
    paired: worn.length > 0,
    // Cross-multiplied, since a pair whose Looks are all archived has none to divide by.
    gaps: (enough ? worn.filter(isGap) : []).sort(
      (a, b) => b.wearCount * a.lookCount - a.wearCount * b.lookCount || b.wearCount - a.wearCount,
    ),
  };
}
