import { type CalendarDate, monthOf } from '../dates';
import { compareText } from '../text';
import { newestWearFirst, type WornLook } from '../wears/worn-look';
import { wornSince } from './period';

export interface DiaryEntry<L extends WornLook> {
  look: L;
  wear: L['wears'][number];
}

export interface MonthCount {
  /** `YYYY-MM` */
  month: string;
  count: number;
}

/** A lookbook's wears by date. Only days are sorted; a day's entries are made when asked for. */
export class Diary<L extends WornLook> {
  /** The days with a wear, newest first. */
  readonly days: readonly CalendarDate[];
  /** Newest first. */
  readonly wearsByMonth = new Map<string, number>();
  private readonly looksByDay = new Map<CalendarDate, L[]>();

  /** It leaves out what lies before `start`, a day or a month, and never reads that far. */
  constructor(looks: readonly L[], start = '') {
    for (const look of looks) {
      if (!wornSince(look, start)) continue;
      for (const { wornOn } of look.wears) {
        if (wornOn < start) break;
        const thatDay = this.looksByDay.get(wornOn);
        if (thatDay) thatDay.push(look);
        else this.looksByDay.set(wornOn, [look]);
      }
    }
    this.days = [...this.looksByDay.keys()].sort((a, b) => compareText(b, a));
    for (const day of this.days) {
      const month = monthOf(day);
      this.wearsByMonth.set(month, (this.wearsByMonth.get(month) ?? 0) + this.countOn(day));
    }
  }

  /** The last one logged comes first. */
  on(day: CalendarDate): DiaryEntry<L>[] {
    return (this.looksByDay.get(day) ?? [])
      .map(look => ({ look, wear: look.wears.find(wear => wear.wornOn === day)! }))
      .sort((a, b) => newestWearFirst(a.wear, b.wear));
  }

  /** A stretch of all the entries, newest first, that ends before `to`. */
  slice(from: number, to: number): DiaryEntry<L>[] {
    const entries: DiaryEntry<L>[] = [];
    let passed = 0;
    for (const day of this.days) {
      if (passed >= to) break;
      const count = this.countOn(day);
      if (passed + count > from) {
        entries.push(...this.on(day).slice(Math.max(0, from - passed), to - passed));
      }
      passed += count;
    }
    return entries;
  }

  private countOn(day: CalendarDate): number {
    return this.looksByDay.get(day)?.length ?? 0;
  }
}

/**
 * The latest whole months that hold at least `count` wears, or all there are. `looks` come least
 * recently worn first, as a lookbook has them, so its last `count` show how far back to read.
 */
export const latestDiary = <L extends WornLook>(looks: readonly L[], count: number): Diary<L> =>
  new Diary(looks, monthOf(looks[looks.length - count]?.lastWornAt ?? ''));
