import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { colors, grid, radii, space } from '../../theme';

interface Props {
  testID: string;
  value: string;
  label: string;
  onPress?: () => void;
}

/** One number and what it counts. */
export function FigureTile({ testID, value, label, onPress }: Props) {
  const content = (
    <>
      <Text variant="title">{value}</Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable testID={testID} label={`${label}: ${value}`} onPress={onPress} style={styles.tile}>
      {content}
    </Tappable>
  ) : (
    <View testID={testID} style={styles.tile}>
      {content}
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: grid.gap },
  tile: {
    flex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
});
