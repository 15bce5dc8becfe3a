import type { Place } from '@lookbook/core/boards/board';
import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** A finger that moves less than this is tapping. */
const SLOP = 4;

export interface Dragging {
  /** Shows a place while the finger is down. */
  show: (place: Place) => void;
  settle: (place: Place) => void;
}

/** Handlers that take a moving finger from any button inside the view. Distances are in points. */
export function useDrag(
  place: Place,
  placeAfter: (from: Place, dx: number, dy: number) => Place,
  { show, settle }: Dragging,
): ViewProps {
  const drag = useRef({ x: 0, y: 0, from: place, now: place });
  const way = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
    [pageX - drag.current.x, pageY - drag.current.y] as const;
  const end = () => settle(drag.current.now);
  return {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX: x, pageY: y } }) {
      drag.current = { x, y, from: place, now: place };
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: event => Math.hypot(...way(event)) > SLOP,
    onResponderTerminationRequest: () => false,
    onResponderMove(event) {
      drag.current.now = placeAfter(drag.current.from, ...way(event));
      show(drag.current.now);
    },
    onResponderRelease: end,
    onResponderTerminate: end,
  };
}
