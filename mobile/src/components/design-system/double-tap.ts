import type { GestureResponderEvent } from 'react-native';

/** From one lift of the finger to the next. A person's double tap takes 120 to 250 ms. */
const DOUBLE_TAP_MS = { least: 100, most: 320 };
const SAME_SPOT = 20;

interface Tap {
  meaning: string;
  x: number;
  y: number;
  time: number;
}

let previous: Tap | undefined;

/** Nothing for a press from the keyboard or a screen reader, which has no place or no count. */
function tapOf(meaning: string, event?: GestureResponderEvent): Tap | undefined {
  if (event?.nativeEvent?.pageX === undefined) return;
  const { pageX: x, pageY: y, timestamp } = event.nativeEvent;
  if ('detail' in event.nativeEvent && event.nativeEvent.detail === 0) return;
  // When the finger lifted, which on a busy device is well before the app hears of it.
  return { meaning, x, y, time: timestamp ?? event.timeStamp };
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  const gap = second.time - first.time;
  const isSameSpot = Math.hypot(second.x - first.x, second.y - first.y) <= SAME_SPOT;
  return isSameSpot && gap >= DOUBLE_TAP_MS.least && gap <= DOUBLE_TAP_MS.most;
}

/**
 * False for the second half of a double tap that finds something new under the finger: another
 * control, or the same one with another meaning. Call it once for every press.
 */
export function wasMeant(meaning: string, event?: GestureResponderEvent): boolean {
  const [first, tap] = [previous, tapOf(meaning, event)];
  const meant = first && tap && isDoubleTap(first, tap) ? first.meaning : meaning;
  previous = tap && { ...tap, meaning: meant };
  return meant === meaning;
}
