import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text } from '#/components/design-system/Text';
import { colors, sizes, space } from '#/theme';
import { t } from '#/translations';

const FAR_ENOUGH = 2 * sizes.target;

interface Props {
  /** Resolves with whether the row has gone. */
  onRemove: () => Promise<boolean>;
  /** With a mouse a swipe also ends in a click, which the row's controls should ignore. */
  children: (wasSwiped: () => boolean) => ReactNode;
}

/** A row that a swipe to the left removes. */
export function SwipeRow({ onRemove, children }: Props) {
  const row = useRef<SwipeableMethods>(null);
  const swiped = useRef(false);
  return (
    <View onStartShouldSetResponderCapture={() => (swiped.current = false)} style={styles.row}>
      <Swipeable
        ref={row}
        rightThreshold={FAR_ENOUGH}
        renderRightActions={renderBeneath}
        onSwipeableOpenStartDrag={() => (swiped.current = true)}
        onSwipeableWillOpen={() => void onRemove().then(gone => gone || row.current?.close())}
      >
        {children(() => swiped.current)}
      </Swipeable>
    </View>
  );
}

const renderBeneath = () => <Beneath />;

function Beneath() {
  return (
    <View aria-hidden style={styles.beneath}>
      <Text variant="smallStrong" tone="inverse">
        {t('common.remove')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: sizes.readable, alignSelf: 'center' },
  beneath: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    // Inside the row, so that no red shows along its edges.
    margin: space.xs,
    paddingRight: space.xl,
    backgroundColor: colors.danger,
  },
});
