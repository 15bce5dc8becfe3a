import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, motion, radii, shadows, sizes, space } from '#/theme';
import { Glide } from './Glide';
import { ListRow } from './ListRow';

const TRAVEL = 20;

interface Props {
  testID: string;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  last?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch, so that its target is more than the track. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <Glide x={value ? TRAVEL : 0} duration={motion.quick} style={styles.knob} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.icon + TRAVEL + 2 * space.xs,
    padding: space.xs,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: colors.positive },
  knob: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.full,
    backgroundColor: colors.page,
    ...shadows.thumb,
  },
});
