import type { Look } from '../api/looks';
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

/** Adds items to a list that is in order already, with far fewer comparisons than a sort. */
export function mergeInOrder<Item>(
  ordered: readonly Item[],
  added: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Item[] {
  const merged: Item[] = [];
  let taken = 0;
  for (const item of [...added].sort(compare)) {
    let low = taken;
    let high = ordered.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compare(item, ordered[middle] as Item) < 0) high = middle;
      else low = middle + 1;
    }
    while (taken < low) merged.push(ordered[taken++] as Item);
    merged.push(item);
  }
  return merged.concat(ordered.slice(taken));
}
