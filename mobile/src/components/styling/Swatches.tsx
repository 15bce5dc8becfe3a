import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '#/theme';
import { swatches } from '#/theme/swatches';

const CLOTHS: Record<string, readonly string[]> = swatches;

/** Overlapping dots of cloth for the quiz's colour options. */
export function Swatches({ palettes }: { palettes: readonly string[] }) {
  return (
    <View aria-hidden style={styles.row}>
      {palettes
        .flatMap(palette => CLOTHS[palette] ?? [])
        .map(backgroundColor => (
          <View key={backgroundColor} style={[styles.dot, { backgroundColor }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingRight: space.sm },
  dot: {
    width: sizes.tileButton,
    height: sizes.tileButton,
    marginRight: -space.sm,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.chip,
  },
});
