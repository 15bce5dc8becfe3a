import type { CalendarDate } from '../dates';
import {
  BUILT_IN_CATEGORIES,
  BUILT_IN_TAGS,
  TAG_FIELD,
  type BuiltInCategory,
  type BuiltInTag,
} from '../looks/tags';
import type { WornLook } from '../wears/worn-look';
import { countWearsSince, ENOUGH_WEARS, periodStart, shareOf, type Period } from './period';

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

export function realStyle(
  looks: readonly WornLook[],
  period: Period,
  today: CalendarDate,
): RealStyle {
  const start = periodStart(period, today);
  const wears = looks.map(look => countWearsSince(look, start));
  const wearCount = wears.reduce((sum, count) => sum + count, 0);
  const lookCount = looks.reduce((sum, look) => sum + Number(!look.archived), 0);

  const sharesIn = (category: BuiltInCategory): TagShare[] => {
    const tallies = new Map(
      BUILT_IN_TAGS[category].map(tag => [tag, { category, tag, wearCount: 0, lookCount: 0 }]),
    );
    const field = TAG_FIELD[category];
    looks.forEach((look, index) => {
      for (const tag of look[field]) {
        const tally = tallies.get(tag);
        if (!tally) continue;
        tally.wearCount += wears[index]!;
        tally.lookCount += Number(!look.archived);
      }
    });
    return [...tallies.values()]
      .filter(tally => tally.wearCount || tally.lookCount)
      .sort((a, b) => b.wearCount - a.wearCount || b.lookCount - a.lookCount)
      .map(tally => ({
        ...tally,
        wearShare: shareOf(tally.wearCount, wearCount),
        lookShare: shareOf(tally.lookCount, lookCount),
      }));
  };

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
