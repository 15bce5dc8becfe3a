import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '#/components/design-system/Text';
import { colors, sizes, space } from '#/theme';
import { type Removable, SwipeContext } from './SwipeArea';

interface Props extends Removable {
  /** With a mouse a swipe also ends in a click, which the row's controls should ignore. */
  children: (wasSwiped: () => boolean) => ReactNode;
}

/** A row that a swipe to the left removes. What slides is a copy, so a row at rest stays plain. */
export function SwipeRow({ children, ...row }: Props) {
  const swipe = use(SwipeContext);
  if (!swipe) throw new Error('A SwipeRow belongs in a SwipeArea.');
  const content = children(swipe.isUnderWay);
  return (
    <View onStartShouldSetResponderCapture={() => swipe.noteTouch(row)} style={styles.row}>
      {content}
      {swipe.swipedKey === row.itemKey && <Sliding offset={swipe.offset}>{content}</Sliding>}
    </View>
  );
}

function Sliding({ offset, children }: { offset: SharedValue<number>; children: ReactNode }) {
  const { t } = useTranslation();
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View testID="swiped-row" aria-hidden style={styles.beneath}>
      <Text variant="smallStrong" tone="inverse" style={styles.label}>
        {t('common.remove')}
      </Text>
      <Animated.View style={[StyleSheet.absoluteFill, slide]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    // Read by the browser only, which would otherwise take a sideways touch for itself.
    ...({ touchAction: 'pan-y pinch-zoom' } as ViewStyle),
  },
  beneath: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.danger,
  },
  label: { marginRight: space.xl },
});
