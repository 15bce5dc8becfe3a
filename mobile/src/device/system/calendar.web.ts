// A browser's `Date` follows the system's zone.
export { localDate as deviceDate } from '@lookbook/core/dates';
