/** A day on the calendar, `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type CalendarDate = string;

export const DAY_MS = 86_400_000;
const EARLIEST_ZONE_OFFSET_MS = 14 * 3_600_000;
const LAST_ZONE_OFFSET_MS = -12 * 3_600_000;

export const utcDate = (epochMs: number): CalendarDate =>
  new Date(epochMs).toISOString().slice(0, 10);

/** The date that the device's own calendar shows at that moment. */
export const localDate = (moment: Date): CalendarDate =>
  utcDate(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()));

/** The latest date that it is anywhere on Earth, which is the date in UTC+14. */
export const latestDateOnEarth = (moment: Date): CalendarDate =>
  utcDate(moment.getTime() + EARLIEST_ZONE_OFFSET_MS);

/** The earliest date that it still is anywhere on Earth, which is the date in UTC-12. */
export const earliestDateOnEarth = (moment: Date): CalendarDate =>
  utcDate(moment.getTime() + LAST_ZONE_OFFSET_MS);

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  utcDate(Date.parse(date) + days * DAY_MS);

/** A time in ISO 8601, as times are stored. */
export const msAfter = (time: Date | string, ms: number): string =>
  new Date(new Date(time).getTime() + ms).toISOString();

export const daysAfter = (time: Date | string, days: number): string =>
  msAfter(time, days * DAY_MS);

export const daysBetween = (earlier: CalendarDate, later: CalendarDate): number =>
  (Date.parse(later) - Date.parse(earlier)) / DAY_MS;

/** The first day of a window that ends today: 90 days are today and the 89 days before it. */
export const windowStart = (today: CalendarDate, days: number): CalendarDate =>
  addDays(today, 1 - days);

/** `YYYY-MM` */
export const monthOf = (date: CalendarDate): string => date.slice(0, 7);

export const yearOf = (dateOrMonth: string): string => dateOrMonth.slice(0, 4);
