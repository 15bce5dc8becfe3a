import type { CalendarDate } from '../dates';
import {
  BUILT_IN_CATEGORIES,
  BUILT_IN_TAGS,
  type BuiltInCategory,
  type BuiltInTag,
} from '../looks/tags';
import type { WornLook } from '../wears/worn-look';
import { countWearsSince, ENOUGH_WEARS, type Period, periodStart, shareOf } from './period';

/** A smaller difference between the two shares is not worth a sentence. */
const NOTABLE_POINTS = 5;

export interface TagShare {
  category: BuiltInCategory;
  tag: BuiltInTag;
  wearCount: number;
  lookCount: number;
  /** Of all wears in the period. A Look counts for each of its tags, so shares can add past 1. */
  wearShare: number;
  /** Of all Looks in the lookbook. */
  lookShare: number;
}

export interface RealStyle {
  wearCount: number;
  /** Whether there are enough wears to claim anything. */
  enough: boolean;
  /** The tags in use, most worn first. */
  shares: Record<BuiltInCategory, TagShare[]>;
  standout: TagShare | null;
}

function tallyTags(looks: readonly WornLook[], start: CalendarDate) {
  const everyTag = Object.values(BUILT_IN_TAGS).flat();
  const tallies = new Map(everyTag.map(tag => [tag, { wearCount: 0, lookCount: 0 }]));
  const add = (tags: readonly BuiltInTag[], wears: number, owned: number) => {
    for (let index = 0; index < tags.length; index++) {
      const tally = tallies.get(tags[index]!);
      if (!tally) continue;
      tally.wearCount += wears;
      tally.lookCount += owned;
    }
  };

  let [wearCount, lookCount] = [0, 0];
  for (const look of looks) {
    const wears = countWearsSince(look, start);
    const owned = look.archived ? 0 : 1;
    wearCount += wears;
    lookCount += owned;
    add(look.occasionTags, wears, owned);
    add(look.weatherTags, wears, owned);
    add(look.moodTags, wears, owned);
  }
  return { wearCount, lookCount, tallies };
}

export function realStyle(
  looks: readonly WornLook[],
  period: Period,
  today: CalendarDate,
): RealStyle {
  const { wearCount, lookCount, tallies } = tallyTags(looks, periodStart(period, today));

  const sharesIn = (category: BuiltInCategory): TagShare[] =>
    BUILT_IN_TAGS[category]
      .map(tag => ({ category, tag, ...tallies.get(tag)! }))
      .filter(tally => tally.wearCount || tally.lookCount)
      .sort((a, b) => b.wearCount - a.wearCount || b.lookCount - a.lookCount)
      .map(tally => ({
        ...tally,
        wearShare: shareOf(tally.wearCount, wearCount),
        lookShare: shareOf(tally.lookCount, lookCount),
      }));

  const shares = {
    occasion: sharesIn('occasion'),
    weather: sharesIn('weather'),
    mood: sharesIn('mood'),
  };
  const enough = wearCount >= ENOUGH_WEARS;
  const everyShare = BUILT_IN_CATEGORIES.flatMap(category => shares[category]);
  return { wearCount, enough, shares, standout: enough ? largestDifference(everyShare) : null };
}

export const percent = (share: number): number => Math.round(share * 100);

/** In whole points, as the bars are labelled, so that the sentence agrees with them. */
const pointsApart = (share: TagShare) => percent(share.wearShare) - percent(share.lookShare);

/** Of two equal differences, the tag that is worn more than it is owned. */
export function largestDifference(shares: readonly TagShare[]): TagShare | null {
  const [largest] = [...shares].sort(
    (a, b) =>
      Math.abs(pointsApart(b)) - Math.abs(pointsApart(a)) || pointsApart(b) - pointsApart(a),
  );
  return largest && Math.abs(pointsApart(largest)) >= NOTABLE_POINTS ? largest : null;
}
