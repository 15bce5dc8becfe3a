import type { Look } from '../api/looks';
import type { WearEntry } from '../api/wears';
import { compareText } from '../text';

/** A Look with its whole history, newest first and one entry a day. Insights start from these. */
export interface WornLook<Wear extends WearEntry = WearEntry> extends Omit<Look, 'imageKey'> {
  wears: readonly Wear[];
}

export const newestWearFirst = (a: WearEntry, b: WearEntry): number =>
  compareText(b.wornOn, a.wornOn) ||
  compareText(b.createdAt, a.createdAt) ||
  compareText(b.id, a.id);

/** One Look's history. Of two entries on one day, the one given first stands. */
export function wearHistory<Wear extends WearEntry>(entries: readonly Wear[]) {
  const wears = entries.filter(firstOfEachDay()).sort((a, b) => compareText(b.wornOn, a.wornOn));
  return { wears, wearCount: wears.length, lastWornAt: wears[0]?.wornOn ?? null };
}

function firstOfEachDay() {
  const days = new Set<string>();
  return ({ wornOn }: WearEntry) => !days.has(wornOn) && days.add(wornOn);
}
