import type { CalendarDate } from '../dates';
import type { Look } from '../records/look';
import type { WearEntry } from '../records/wear';
import { compareText } from '../text';

/** A Look with its whole history, newest first and one entry a day. Insights start from these. */
export interface WornLook<Wear extends WearEntry = WearEntry> extends Omit<Look, 'imageKey'> {
  wears: readonly Wear[];
}

export const isWornOn = (look: Pick<WornLook, 'wears'>, day: CalendarDate): boolean =>
  look.wears.some(wear => wear.wornOn === day);

export const newestWearFirst = (a: WearEntry, b: WearEntry): number =>
  compareText(b.wornOn, a.wornOn) ||
  compareText(b.createdAt, a.createdAt) ||
  compareText(b.id, a.id);

const latestDayFirst = (a: WearEntry, b: WearEntry) => compareText(b.wornOn, a.wornOn);

const startsItsDay = (wear: WearEntry, index: number, wears: readonly WearEntry[]) =>
  index === 0 || wear.wornOn !== wears[index - 1]?.wornOn;

/** One Look's history. Of two entries on one day, the one given first stands. */
export function wearHistory<Wear extends WearEntry>(entries: readonly Wear[]) {
  const wears =
    entries.length < 2 ? entries : entries.slice().sort(latestDayFirst).filter(startsItsDay);
  return { wears, wearCount: wears.length, lastWornAt: wears[0]?.wornOn ?? null };
}
