import { type CalendarDate, daysBetween, yearOf } from '@lookbook/core/dates';
import { remembered } from '@lookbook/core/remembered';
import { deviceDate } from '#/device/system/calendar';
import { t } from '#/translations';

/**
 * A calendar date has no zone, so it is read and written as UTC and never shifts. Months are laid out
 * and counted as Gregorian, so they are named so too, whichever calendar the region prefers.
 */
function calendarFormat(options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return remembered(date => {
    format ??= new Intl.DateTimeFormat(undefined, {
      ...options,
      timeZone: 'UTC',
      calendar: 'gregory',
    });
    return format.format(new Date(date));
  });
}

/** "Jan 6, 2027" */
export const formatDate = calendarFormat({ day: 'numeric', month: 'short', year: 'numeric' });
/** "Wednesday, January 6, 2027" */
export const formatFullDate = calendarFormat({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});
const formatYearless = calendarFormat({ weekday: 'short', day: 'numeric', month: 'short' });
/** "Wed, Jan 6", or with its year if that is not today's. */
export const formatDay = (date: CalendarDate, today: CalendarDate): string =>
  yearOf(date) === yearOf(today) ? formatYearless(date) : formatDate(date);
/** "Wed" */
export const formatWeekday = calendarFormat({ weekday: 'short' });
/** "January 2027", from a date or from `YYYY-MM`. */
export const formatMonth = calendarFormat({ month: 'long', year: 'numeric' });
/** "Jan", from a date or from `YYYY-MM`. */
export const formatShortMonth = calendarFormat({ month: 'short' });

/** The device's date at an ISO 8601 time. */
export const dateOf = (time: string): CalendarDate => deviceDate(new Date(time));

/** "9:41 AM", in the zone that the device is in now. */
export const formatTime = (time: string): string =>
  new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

const formatClock = calendarFormat({ hour: 'numeric', minute: '2-digit' });
/** "8:00 PM" */
export const formatHour = (hour: number): string =>
  formatClock(new Date(Date.UTC(2000, 0, 1, hour)).toISOString());

/** "Today", "Yesterday", "3 days ago", "5 weeks ago" and so on. */
export function formatAgo(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(date, today);
  // After a flight west, a wear can lie on a day that has not begun here yet.
  if (days < 0) return days === -1 ? t('when.tomorrow') : formatDate(date);
  if (days === 0) return t('when.today');
  if (days === 1) return t('when.yesterday');
  if (days < 14) return t('when.daysAgo', { count: days });
  if (days < 61) return t('when.weeksAgo', { count: Math.floor(days / 7) });
  // Months of 30 days, so that what is "not worn in 90 days" was three months ago.
  if (days < 365) return t('when.monthsAgo', { count: Math.min(11, Math.floor(days / 30)) });
  return t('when.yearsAgo', { count: Math.floor(days / 365) });
}

const NEVER_WORN = t('look.neverWorn');

export const formatLastWorn = (lastWornAt: CalendarDate | null, today: CalendarDate): string =>
  lastWornAt ? formatAgo(lastWornAt, today) : NEVER_WORN;
