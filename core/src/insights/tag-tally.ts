import type { CalendarDate } from '../dates';
import { bitsOf, bitsOfTags } from '../looks/facets';
import type { BuiltInTag } from '../looks/tags';
import { dayNumber } from '../wears/day-numbers';
import type { WornLook } from '../wears/worn-look';
import { countWearsSince } from './period';

export interface Tally {
  lookCount: number;
  /** The wears of those Looks. */
  wearCount: number;
}

/** Of the Looks that have all of these tags: any of occasion and weather, or moods alone. */
export type TallyOf = (...tags: BuiltInTag[]) => Tally;

type ByBits = Map<number, Tally & { bits: number }>;

const MOODS = bitsOf('mood');
const SETTINGS = bitsOf('occasion') | bitsOf('weather');

function add(tallies: ByBits, bits: number, wears: number) {
  const tally = tallies.get(bits);
  if (!tally) return void tallies.set(bits, { bits, lookCount: 1, wearCount: wears });
  tally.lookCount++;
  tally.wearCount += wears;
}

/** One pass sorts thousands of Looks into a few hundred sets of tags, which every figure then reads. */
function count(looks: readonly WornLook[], start: CalendarDate): TallyOf {
  const settings: ByBits = new Map();
  const moods: ByBits = new Map();
  const from = dayNumber(start);
  for (let at = 0; at < looks.length; at++) {
    const look = looks[at]!;
    if (look.archived) continue;
    const wears = countWearsSince(look, from);
    add(settings, look.choices & SETTINGS, wears);
    add(moods, look.choices & MOODS, wears);
  }
  const [bySetting, byMood] = [[...settings.values()], [...moods.values()]];

  return (...tags) => {
    const wanted = bitsOfTags(tags);
    const sets = wanted & MOODS ? byMood : bySetting;
    const total = { lookCount: 0, wearCount: 0 };
    for (let at = 0; at < sets.length; at++) {
      if ((sets[at]!.bits & wanted) !== wanted) continue;
      total.lookCount += sets[at]!.lookCount;
      total.wearCount += sets[at]!.wearCount;
    }
    return total;
  };
}

const known = new WeakMap<object, Record<CalendarDate, TallyOf>>();

/**
 * Counts the lookbook's Looks and their wears since `start`. An archived Look is left out with its
 * wears, so that both halves of a figure are about the same Looks.
 */
export function tallyTags(looks: readonly WornLook[], start: CalendarDate): TallyOf {
  const byStart = known.get(looks) ?? {};
  known.set(looks, byStart);
  return (byStart[start] ??= count(looks, start));
}
