import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { colors, grid, radii, space, TIGHT_FONT_SCALE } from '../../theme';

interface Props {
  testID: string;
  value: string;
  label: string;
  onPress: () => void;
}

/** A figure, what it means, and a way to what lies behind it. */
export function Stat({ testID, value, label, onPress }: Props) {
  return (
    <Tappable testID={testID} label={`${value} ${label}`} onPress={onPress} style={styles.stat}>
      <Text variant="title">{value}</Text>
      <Text variant="small" tone="muted" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {label}
      </Text>
    </Tappable>
  );
}

export const StatRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: grid.gap },
  stat: { flex: 1, padding: space.md, borderRadius: radii.tile, backgroundColor: colors.surface },
});
