import type { CalendarDate } from '../dates';
import type { WornLook } from '../wears/worn-look';
import { countWearsSince } from './period';

export interface Tally {
  lookCount: number;
  /** The wears of those Looks. */
  wearCount: number;
}

export const emptyTally = (): Tally => ({ lookCount: 0, wearCount: 0 });

/**
 * Hands over each Look in the lookbook with its wears since `start`, and returns the totals. An
 * archived Look is left out with its wears, so that both halves of a figure are about the same Looks.
 */
export function tallyLooks(
  looks: readonly WornLook[],
  start: CalendarDate,
  add: (look: WornLook, wears: number) => void,
): Tally {
  const total = emptyTally();
  for (let at = 0; at < looks.length; at++) {
    const look = looks[at]!;
    if (look.archived) continue;
    const wears = countWearsSince(look, start);
    total.lookCount++;
    total.wearCount += wears;
    add(look, wears);
  }
  return total;
}

/** Counts one Look under each of its tags. Without a JIT, an iterator would cost more than this. */
export function addUnder(tallies: Record<string, Tally>, tags: readonly string[], wears: number) {
  for (let at = 0; at < tags.length; at++) {
    const tally = (tallies[tags[at]!] ??= emptyTally());
    tally.lookCount++;
    tally.wearCount += wears;
  }
}
