import type { CalendarDate } from '@lookbook/core/dates';
import { useSyncExternalStore } from 'react';
import { deviceDate } from '#/device/system/calendar';
import { watchForeground } from '#/device/system/connectivity';

const MINUTE_MS = 60_000;

/** The device's calendar date at this moment. Use it at the tap, when logging a wear. */
export const today = (): CalendarDate => deviceDate(new Date());

// Checking on every minute catches midnight, and also a change of time zone or of the clock.
export function watchDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    onChange();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const stopWatching = watchForeground(onChange);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** Rolls over at local midnight. Call it once in a screen and pass the date to its rows. */
export const useToday = (): CalendarDate => useSyncExternalStore(watchDate, today);
