import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '#/theme';

interface Props {
  label: string;
  value: number;
  /** 1 unless given, so that `value` is a share. */
  max?: number;
  /** One segment for each of `max` steps. */
  segmented?: boolean;
  testID?: string;
}

export function ProgressBar({ label, value, max = 1, segmented, testID }: Props) {
  const percent = max > 0 ? Math.round(100 * Math.min(value / max, 1)) : 0;
  const fills = segmented
    ? Array.from({ length: max }, (_, step) => (step < value ? 100 : 0))
    : [percent];
  return (
    <View
      testID={testID}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      {fills.map((fill, step) => (
        <View key={step} style={styles.track}>
          <View style={[styles.fill, { width: `${fill}%` }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs },
  track: { flex: 1, borderRadius: radii.full, backgroundColor: colors.chip, overflow: 'hidden' },
  fill: { height: sizes.progress, backgroundColor: colors.control },
});
