import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space, TIGHT_FONT_SCALE } from '#/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  /** Each segment gets `<testID>-<value>`. */
  testID: string;
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>(props: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Tappable
            key={value}
            testID={`${props.testID}-${value}`}
            label={label}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant="smallStrong"
              tone={chosen ? 'default' : 'muted'}
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              centered
            >
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radii.button,
    backgroundColor: colors.tile,
  },
  segment: {
    // A longer word takes a wider segment, where even ones would break it.
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.tile,
  },
  chosen: { backgroundColor: colors.page, ...shadows.thumb },
});
