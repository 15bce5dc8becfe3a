import { type CalendarDate, DAY_MS } from '../dates';
import { remembered } from '../remembered';

/** Days since 1970. Figures that read every wear count with these, as text is slow to compare. */
export type DayNumber = number;

const BEFORE_ANY_DAY = -1e9;

/** Of empty text, the start of all time. */
export const dayNumber: (date: CalendarDate) => DayNumber = remembered(date =>
  date ? Math.round(Date.parse(date) / DAY_MS) : BEFORE_ANY_DAY,
);
