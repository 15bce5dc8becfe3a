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
