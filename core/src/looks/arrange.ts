import type { WornLook } from '../wears/worn-look';
import { compareLooks, type LookOrder, mergeInOrder } from './order';

/**
 * Puts Looks that come least recently worn first into `order`. A Look in `held` stays where its
 * earlier self would stand, so that a tile does not leave from under the finger that logged it.
 */
export function arrangeLooks<L extends WornLook>(
  looks: readonly L[],
  order: LookOrder,
  held: ReadonlyMap<string, L>,
): readonly L[] {
  if (order === 'leastRecentlyWorn' && held.size === 0) return looks;
  const compare = compareLooks[order];
  const placeOf = (look: L) => held.get(look.id) ?? look;

  const arranged: L[] = [];
  const staying: L[] = [];
  for (const look of looks) (held.has(look.id) ? staying : arranged).push(look);
  if (order !== 'leastRecentlyWorn') arranged.sort(compare);
  return mergeInOrder(arranged, staying, (a, b) => compare(placeOf(a), placeOf(b)));
}
