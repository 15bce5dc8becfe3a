import { foldName } from '../text';
import type { WornLook } from '../wears/worn-look';
import { bitsOf, type Facet, FIXED_FACETS, placeOf } from './facets';
import {
  activeParts,
  type FilterPart,
  type LookFilter,
  type Obstacle,
  obstacleUnder,
} from './filter';

export interface FilterCounts {
  /** How many of the Looks that the other facets leave have this choice. */
  countWith: (facet: Facet, choice: string) => number;
  /** How many Looks there would be with `archived` on. */
  archivedCount: number;
  /** With no match: the one part whose removal brings most Looks back, if any does. */
  bestToDrop: { part: FilterPart; count: number } | null;
}

const unfiltered = new WeakMap<readonly WornLook[], FilterCounts>();

/** A list is counted once without a filter, as the chips' order, choice and counts all ask for it. */
export function countChoices(all: readonly WornLook[], filter: LookFilter): FilterCounts {
  if (activeParts(filter).length > 0) return countUnder(all, filter);
  const counts = unfiltered.get(all) ?? countUnder(all, filter);
  unfiltered.set(all, counts);
  return counts;
}

/**
 * Counts for every chip in one pass. A Look matters to a count only when it fails no part of the
 * filter, or fails just the part that the chip would change.
 */
function countUnder(all: readonly WornLook[], filter: LookFilter): FilterCounts {
  const obstacleOf = obstacleUnder(filter);
  const countedBits = new Map<Obstacle, number>();
  for (const facet of FIXED_FACETS) {
    increase(countedBits, null, bitsOf(facet));
    countedBits.set(facet, bitsOf(facet));
  }

  const tallyByObstacle = new Map<Obstacle, number>();
  const tallyByPlace = new Array<number>(32).fill(0);
  const tallyByTag = new Map<string, number>();
  for (let index = 0; index < all.length; index++) {
    const look = all[index]!;
    const obstacle = obstacleOf(look);
    if (obstacle === 'several') continue;
    const { choices, customTags } = look;
    increase(tallyByObstacle, obstacle);
    countBits(choices & (countedBits.get(obstacle) ?? 0), tallyByPlace);
    if (obstacle !== null && obstacle !== 'custom') continue;
    for (let at = 0; at < customTags.length; at++) increase(tallyByTag, foldName(customTags[at]!));
  }

  const tallyOf = (facet: Facet, choice: string) =>
    (facet === 'custom' ? tallyByTag.get(choice) : tallyByPlace[placeOf(facet, choice)]) ?? 0;
  const countOf = (obstacle: Obstacle) => tallyByObstacle.get(obstacle) ?? 0;
  const matches = countOf(null);
  const [best] = activeParts(filter).sort((a, b) => countOf(b) - countOf(a));
  return {
    countWith: tallyOf,
    archivedCount: filter.archived ? matches : countOf('archived'),
    bestToDrop:
      matches === 0 && best && countOf(best) > 0 ? { part: best, count: countOf(best) } : null,
  };
}

function countBits(bits: number, tally: number[]) {
  for (let left = bits; left !== 0;) {
    const place = 31 - Math.clz32(left);
    tally[place] = (tally[place] ?? 0) + 1;
    left ^= 1 << place;
  }
}

function increase<Key>(counts: Map<Key, number>, key: Key, by = 1) {
  counts.set(key, (counts.get(key) ?? 0) + by);
}
