import type { CalendarDate } from '../dates';
import { BUILT_IN_TAGS, type BuiltInCategory, type BuiltInTag } from '../looks/tags';
import { percent } from '../numbers';
import type { WornLook } from '../wears/worn-look';
import { ENOUGH_WEARS, type Period, periodStart, shareOf } from './period';
import { type Tally, tallyTags } from './tag-tally';

/** A smaller difference between the two shares is not worth a sentence. */
const NOTABLE_POINTS = 5;

export interface TagShare extends Tally {
  category: BuiltInCategory;
  tag: BuiltInTag;
  /** Of the lookbook's wears in the period. A Look counts for each of its tags, so shares can add past 1. */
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
  /** Never a weather tag, whose share tells the season and not the person. */
  standout: TagShare | null;
}

export function realStyle(
  looks: readonly WornLook[],
  period: Period,
  today: CalendarDate,
): RealStyle {
  const tallyOf = tallyTags(looks, periodStart(period, today));
  const { wearCount, lookCount } = tallyOf();

  const sharesIn = (category: BuiltInCategory): TagShare[] =>
    BUILT_IN_TAGS[category]
      .map(tag => ({ category, tag, ...tallyOf(tag) }))
      .filter(tally => tally.lookCount > 0)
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
  const standout = enough ? largestDifference([...shares.occasion, ...shares.mood]) : null;
  return { wearCount, enough, shares, standout };
}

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
