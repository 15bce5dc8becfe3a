import type { CalendarDate } from '@lookbook/core/dates';
import { getTimeZone } from 'react-native-localize';

const DIGITS = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;

let current: { zone: string; format: Intl.DateTimeFormat } | undefined;

/**
 * The date that the device's calendar shows at that moment. After a flight Hermes's `Date` keeps
 * the old zone until the app restarts, whereas a new formatter asks the system.
 */
export function deviceDate(moment: Date): CalendarDate {
  const zone = getTimeZone();
  // The zone is not passed on: on iOS, Hermes refuses some of the system's own names for one.
  if (current?.zone !== zone) current = { zone, format: new Intl.DateTimeFormat('en-US', DIGITS) };
  const [month, day, year] = current.format.format(moment).split('/');
  return `${year}-${month}-${day}`;
}
