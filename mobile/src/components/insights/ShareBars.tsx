import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Text } from '#/components/design-system/Text';
import { colors, space } from '#/theme';

const THICKNESS = space.sm;
const PITCH = space.lg;
const FILLS = [colors.control, colors.chip];

/** Two bars, each from 0 to 1, to be read against each other. The caller gives the figures as text. */
export function ShareBars({ lengths }: { lengths: readonly [number, number] }) {
  return (
    <Svg aria-hidden width="100%" height={2 * PITCH}>
      {lengths.map((length, index) => (
        <Rect
          key={index}
          y={index * PITCH + (PITCH - THICKNESS) / 2}
          width={`${length * 100}%`}
          height={THICKNESS}
          rx={THICKNESS / 2}
          fill={FILLS[index]}
        />
      ))}
    </Svg>
  );
}

export function ShareLegend({ labels }: { labels: readonly [string, string] }) {
  return (
    <View style={styles.legend}>
      {labels.map((label, index) => (
        <View key={label} style={styles.entry}>
          <Svg aria-hidden width={THICKNESS} height={THICKNESS}>
            <Circle cx="50%" cy="50%" r={THICKNESS / 2} fill={FILLS[index]} />
          </Svg>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
