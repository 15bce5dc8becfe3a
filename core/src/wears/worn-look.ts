import type { CalendarDate } from '../dates';
import { choicesOf } from '../looks/facets';
import type { Look } from '../records/look';
import type { WearEntry } from '../records/wear';
import { compareText } from '../text';
import { type DayNumber, dayNumber } from './day-numbers';
import { joinWearNotes } from './notes';

/** A Look with its whole history, newest first and one entry a day. Insights start from these. */
export interface WornLook<Wear extends WearEntry = WearEntry> extends Omit<Look, 'imageKey'> {
  wears: readonly Wear[];
  /** The days of those wears, in their order. */
  wornDays: readonly DayNumber[];
  /** The filter's choices that it answers to: see `choicesOf`. */
  choices: number;
}

export const isWornOn = (look: Pick<WornLook, 'wears'>, day: CalendarDate): boolean =>
  look.wears.some(wear => wear.wornOn === day);

export const newestWearFirst = (a: WearEntry, b: WearEntry): number =>
  compareText(b.wornOn, a.wornOn) ||
  compareText(b.createdAt, a.createdAt) ||
  compareText(b.id, a.id);

/** One Look's history. Of two entries on one day, the one given first stands, with both notes. */
export function wearHistory<Wear extends WearEntry>(entries: readonly Wear[]) {
  const wears: Wear[] = [];
  const wornDays: DayNumber[] = [];
  // An insertion sort from the end: this runs for every Look at start-up, and entries come mostly
  // oldest first, so most are only appended.
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index]!;
    const day = dayNumber(entry.wornOn);
    let at = wornDays.length;
    while (at > 0 && wornDays[at - 1]! <= day) at--;
    if (at === wornDays.length) {
      wears[at] = entry;
      wornDays[at] = day;
    } else if (wornDays[at] === day) {
      wears[at] = { ...entry, note: joinWearNotes(entry.note, wears[at]!.note) };
    } else {
      wears.splice(at, 0, entry);
      wornDays.splice(at, 0, day);
    }
  }
  return { wears, wornDays, wearCount: wears.length, lastWornAt: wears[0]?.wornOn ?? null };
}

export const wornLook = <L extends Omit<Look, 'imageKey' | 'wearCount' | 'lastWornAt'>>(
  look: L,
  entries: readonly WearEntry[],
): L & WornLook => ({ ...look, ...wearHistory(entries), choices: choicesOf(look) });
