import type { Look } from '../records/look';
import { compareText } from '../text';

export const LOOK_ORDERS = ['leastRecentlyWorn', 'fewestWears', 'newest'] as const;
export type LookOrder = (typeof LOOK_ORDERS)[number];

type Orderable = Pick<Look, 'id' | 'createdAt' | 'lastWornAt' | 'wearCount'>;

const oldestFirst = (a: Orderable, b: Orderable) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

const leastRecentlyWorn = (a: Orderable, b: Orderable) =>
  compareText(a.lastWornAt ?? '', b.lastWornAt ?? '') || oldestFirst(a, b);

export const compareLooks: Record<LookOrder, (a: Orderable, b: Orderable) => number> = {
  leastRecentlyWorn,
  fewestWears: (a, b) => a.wearCount - b.wearCount || leastRecentlyWorn(a, b),
  newest: (a, b) => oldestFirst(b, a),
};

type Compare<Item> = (a: Item, b: Item) => number;

/** The first place whose item comes after this one. */
function placeAfter<Item>(ordered: readonly Item[], item: Item, compare: Compare<Item>): number {
  let [low, high] = [0, ordered.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(item, ordered[middle] as Item) < 0) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Adds items to a list that is in order already, with far fewer comparisons than a sort. */
export function mergeInOrder<Item>(
  ordered: readonly Item[],
  added: readonly Item[],
  compare: Compare<Item>,
): Item[] {
  const sorted = [...added].sort(compare);
  if (ordered.length === 0) return sorted;
  const merged: Item[] = [];
  let taken = 0;
  for (const item of sorted) {
    const place = placeAfter(ordered, item, compare);
    while (taken < place) merged.push(ordered[taken++] as Item);
    merged.push(item);
  }
  return merged.concat(ordered.slice(taken));
}

/** Takes some of its own items out of a list that is in order and has no ties, without reading it all. */
export function removeInOrder<Item>(
  ordered: readonly Item[],
  removed: readonly Item[],
  compare: Compare<Item>,
): Item[] {
  const kept: Item[] = [];
  let passed = 0;
  for (const item of [...removed].sort(compare)) {
    const place = placeAfter(ordered, item, compare) - 1;
    while (passed < place) kept.push(ordered[passed++] as Item);
    passed++;
  }
  return kept.concat(ordered.slice(passed));
}
