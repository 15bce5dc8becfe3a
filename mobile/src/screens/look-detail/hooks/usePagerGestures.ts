import { useEffect, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '#/theme';
import { swipeReach } from './swipe-reach';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
/** How far a finger moves before it counts as a swipe or a scroll. */
const SLOP = 12;
/** A swipe turns the page when it would cover this share of the width, momentum included. */
const TURN_SHARE = 0.3;
const MOMENTUM_SECONDS = 0.15;
const EDGE_RESISTANCE = 0.25;
const GLIDE = { duration: motion.exit };

export type Step = -1 | 1;

interface Options {
  width: number;
  height: number;
  /** The current page's place on the track. */
  page: number;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: Step) => void;
}

/** Pinch or double-tap zooms; a drag pans a zoomed photo, and otherwise turns the page. */
export function usePagerGestures({ width, height, page, hasPrevious, hasNext, onStep }: Options) {
  const [zoomed, setZoomed] = useState(false);
  const position = useSharedValue(page);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    position.set(withTiming(page, GLIDE));
    scale.set(1);
    x.set(0);
    y.set(0);
    setZoomed(false);
  }, [page, position, scale, x, y]);

  const inside = (offset: number, size: number, zoom: number) => {
    'worklet';
    const room = (size * (zoom - 1)) / 2;
    return clamp(offset, -room, room);
  };

  /** The view at `zoom` that leaves the point under the fingers where it is. */
  const zoomedAt = (zoom: number, focusX: number, focusY: number) => {
    'worklet';
    const change = zoom / scale.get();
    const [dx, dy] = [focusX - width / 2, focusY - height / 2];
    return {
      x: inside(dx + (x.get() - dx) * change, width, zoom),
      y: inside(dy + (y.get() - dy) * change, height, zoom),
    };
  };

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      const zoom = clamp(scale.get() * event.scaleChange, 1, MAX_ZOOM);
      const view = zoomedAt(zoom, event.focalX, event.focalY);
      x.set(view.x);
      y.set(view.y);
      scale.set(zoom);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setZoomed, scale.get() > 1);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: SLOP * 2,
    onActivate: event => {
      'worklet';
      const zoom = scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM;
      const view = zoomedAt(zoom, event.x, event.y);
      x.set(withTiming(view.x, GLIDE));
      y.set(withTiming(view.y, GLIDE));
      scale.set(withTiming(zoom, GLIDE));
      scheduleOnRN(setZoomed, zoom > 1);
    },
  });

  const pan = usePanGesture({
    enabled: zoomed,
    averageTouches: true,
    onUpdate: event => {
      'worklet';
      x.set(inside(x.get() + event.changeX, width, scale.get()));
      y.set(inside(y.get() + event.changeY, height, scale.get()));
    },
  });

  const swipe = usePanGesture({
    enabled: !zoomed,
    maxPointers: 1,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => {
      'worklet';
      const open = translationX > 0 ? hasPrevious : hasNext;
      position.set(page - (translationX / width) * (open ? 1 : EDGE_RESISTANCE));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const reach = swipeReach(translationX, velocityX, MOMENTUM_SECONDS) / width;
      const turns =
        !canceled && Math.abs(reach) > TURN_SHARE && (reach > 0 ? hasPrevious : hasNext);
      if (turns) scheduleOnRN(onStep, reach > 0 ? -1 : 1);
      else position.set(withTiming(page, GLIDE));
    },
  });

  return {
    zoomed,
    gesture: useSimultaneousGestures(pinch, doubleTap, pan, swipe),
    trackStyle: useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
  };
}
