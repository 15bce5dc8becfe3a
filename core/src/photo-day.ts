import { dateField } from './api/fields';
import type { CalendarDate } from './dates';

/** A camera whose clock was never set writes a day before this. */
const EARLIEST = '2000-01-01';

const IN_EXIF = /^\s*(\d{4})([-:/])(\d\d)\2(\d\d)/g;
/** A time of day may follow without a gap. Any other digit beside it makes it a serial number. */
const IN_NAME = /(?<!\d)(20\d\d)([-_.]?)(\d\d)\2(\d\d)(?=(?:\d{6}|\d{9})?(?!\d))/g;
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

const daysIn = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, year, , month, day]) => `${year}-${month}-${day}`);

/**
 * The day on which a photo was taken: as written in its `DateTimeOriginal`, whatever the zone, or
 * else in its file's name.
 */
export function photoDay(
  { dateTimeOriginal = '', fileName }: { dateTimeOriginal?: string; fileName: string },
  today: CalendarDate,
): CalendarDate | undefined {
  const written = [
    ...daysIn(dateTimeOriginal, IN_EXIF),
    ...daysIn(fileName.replace(UUID, ''), IN_NAME),
  ];
  return written.find(day => day >= EARLIEST && day <= today && dateField.safeParse(day).success);
}
