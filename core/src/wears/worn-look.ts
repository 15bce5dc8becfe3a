import type { CalendarDate } from '../dates';
import type { Look } from '../records/look';
import type { WearEntry } from '../records/wear';
import { compareText } from '../text';
import { joinWearNotes } from './notes';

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

function oneADay<Wear extends WearEntry>(entries: readonly Wear[]): readonly Wear[] {
  const wears = entries.slice().sort(latestDayFirst).filter(startsItsDay);
  if (wears.length === entries.length) return wears;
  const notesOn = (day: CalendarDate) =>
    entries.filter(entry => entry.wornOn === day).map(entry => entry.note);
  return wears.map(wear => ({ ...wear, note: joinWearNotes(...notesOn(wear.wornOn)) }));
}

/** One Look's history. Of two entries on one day, the one given first stands, with both notes. */
export function wearHistory<Wear extends WearEntry>(entries: readonly Wear[]) {
  const wears = entries.length < 2 ? entries : oneADay(entries);
  return { wears, wearCount: wears.length, lastWornAt: wears[0]?.wornOn ?? null };
}
