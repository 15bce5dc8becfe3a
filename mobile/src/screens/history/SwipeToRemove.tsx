import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text } from '../../components/Text';
import { colors, sizes, space } from '../../theme';

const FAR_ENOUGH = 2 * sizes.target;

interface Props {
  /** Changes when the list gives this row to another item. */
  itemKey: string;
  onRemove: () => Promise<unknown>;
  /** With a mouse a swipe also ends in a click, which the row's controls should ignore. */
  children: (wasSwiped: () => boolean) => ReactNode;
}

export function SwipeToRemove({ itemKey, onRemove, children }: Props) {
  const row = useRef<SwipeableMethods>(null);
  const swiped = useRef(false);
  const putBack = () => {
    if (swiped.current) row.current?.reset();
    swiped.current = false;
  };
  useLayoutEffect(putBack, [itemKey]);

  return (
    <Swipeable
      ref={row}
      rightThreshold={FAR_ENOUGH}
      renderRightActions={() => <Beneath />}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
      onSwipeableWillOpen={() => void onRemove().then(putBack)}
    >
      {children(() => swiped.current)}
    </Swipeable>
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
  beneath: {
    width: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.danger,
  },
});
