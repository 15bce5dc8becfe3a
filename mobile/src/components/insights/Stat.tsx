import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { colors, grid, radii, space, TIGHT_FONT_SCALE, typography } from '#/theme';

interface Props {
  testID: string;
  value: string;
  label: string;
  onPress: () => void;
}

/** Of the font's size. */
const DIGIT_WIDTH = 0.62;

/** Room for the value's longest word. Without it, a large price would break between its digits. */
function useLeastWidth(value: string) {
  const { width, fontScale } = useWindowDimensions();
  const characters = Math.max(...value.split(' ').map(word => word.length));
  const fontSize = typography.title.fontSize * Math.min(fontScale, TIGHT_FONT_SCALE);
  return Math.min(characters * fontSize * DIGIT_WIDTH + 2 * space.md, width - 2 * space.lg);
}

/** A figure, what it means, and a way to what lies behind it. */
export function Stat({ testID, value, label, onPress }: Props) {
  const minWidth = useLeastWidth(value);
  return (
    <Tappable
      testID={testID}
      label={`${value} ${label}`}
      onPress={onPress}
      style={[styles.stat, { minWidth }]}
    >
      <Text variant="title" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {value}
      </Text>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: grid.gap },
  stat: { flex: 1, padding: space.md, borderRadius: radii.tile, backgroundColor: colors.surface },
});
