import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { swipeReach } from '../../components/swipe-reach';
import { Text } from '../../components/Text';
import { colors, motion, sizes, space } from '../../theme';

const FAR_ENOUGH = 2 * sizes.target;
/** How far a finger moves before it counts as a swipe or a scroll. */
const SLOP = 10;
const MOMENTUM_SECONDS = 0.05;
const GLIDE = { duration: motion.exit };

interface Props {
  /** Changes when the list gives this row to another item. */
  itemKey: string;
  onRemove: () => Promise<unknown>;
  /** With a mouse a swipe also ends in a click, which the row's controls should ignore. */
  children: (wasSwiped: () => boolean) => ReactNode;
}

/** One pan and one animated style. The library's Swipeable costs several times that for each row. */
export function SwipeToRemove({ itemKey, onRemove, children }: Props) {
  const offset = useSharedValue(0);
  const swiped = useRef(false);
  const [uncovered, setUncovered] = useState(false);
  const mark = (isSwiped: boolean) => {
    swiped.current = isSwiped;
    setUncovered(isSwiped);
  };
  const putBack = () => {
    if (!swiped.current) return;
    offset.set(0);
    mark(false);
  };
  useLayoutEffect(putBack, [itemKey, offset]);
  const remove = () => void onRemove().then(putBack);

  const pan = usePanGesture({
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => {
      'worklet';
      scheduleOnRN(mark, true);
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
        offset.set(withTiming(0, GLIDE, finished => finished && scheduleOnRN(mark, false)));
      }
    },
  });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {uncovered && <Beneath />}
        <Animated.View style={slide}>{children(() => swiped.current)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function Beneath() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.beneath}>
      <Text variant="smallStrong" tone="inverse">
        {t('common.remove')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: sizes.readable, alignSelf: 'center', overflow: 'hidden' },
  beneath: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.danger,
  },
});
