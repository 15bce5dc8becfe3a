import { createContext, type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { swipeReach } from '#/components/design-system/swipe-reach';
import { motion, sizes } from '#/theme';

const FAR_ENOUGH = 2 * sizes.target;
/** How far a finger moves before it counts as a swipe or a scroll. */
const SLOP = 10;
const MOMENTUM_SECONDS = 0.05;
const GLIDE = { duration: motion.exit };

export interface Removable {
  itemKey: string;
  onRemove: () => Promise<unknown>;
}

interface Swipe {
  swipedKey?: string;
  offset: SharedValue<number>;
  /** A row says that a finger has come down on it. The answer leaves the touch to its controls. */
  noteTouch: (row?: Removable) => false;
  isUnderWay: () => boolean;
}

export const SwipeContext = createContext<Swipe | null>(null);

/** One pan for all the `SwipeRow`s in it. One for each row would cost a fifth of the list's opening. */
export function SwipeArea({ children }: { children: ReactNode }) {
  const offset = useSharedValue(0);
  const touched = useRef<Removable>(undefined);
  const swiped = useRef<Removable>(undefined);
  const [swipedKey, setSwipedKey] = useState<string>();

  const slide = (row?: Removable) => {
    swiped.current = row;
    setSwipedKey(row?.itemKey);
  };
  const begin = () => slide(touched.current);
  const end = () => slide(undefined);
  // Until after the click that a mouse's swipe ends in, even when there is no way to glide back.
  const endSoon = () => setTimeout(end);
  const remove = () => {
    const row = swiped.current;
    // By then the next row may be on its way out.
    void row?.onRemove().then(() => swiped.current === row && end());
  };

  const pan = usePanGesture({
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => {
      'worklet';
      offset.set(0);
      scheduleOnRN(begin);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      if (!canceled && swipeReach(translationX, velocityX, MOMENTUM_SECONDS) < -FAR_ENOUGH) {
        offset.set(withTiming(-sizes.readable, GLIDE));
        scheduleOnRN(remove);
      } else {
        offset.set(withTiming(0, GLIDE, finished => finished && scheduleOnRN(endSoon)));
      }
    },
  });

  const swipe = useMemo<Swipe>(
    () => ({
      swipedKey,
      offset,
      noteTouch: row => {
        touched.current = row;
        return false;
      },
      isUnderWay: () => swiped.current !== undefined,
    }),
    [swipedKey, offset],
  );

  return (
    <GestureDetector gesture={pan} touchAction="auto">
      <View
        collapsable={false}
        onStartShouldSetResponderCapture={() => swipe.noteTouch()}
        style={styles.area}
      >
        <SwipeContext value={swipe}>{children}</SwipeContext>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
