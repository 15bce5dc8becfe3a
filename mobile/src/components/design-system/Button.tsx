import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radii, sizes, space, type Tone, tones } from '#/theme';
import { type Glyph, Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = {
  primary: 'inverse',
  outline: 'default',
  text: 'default',
  danger: 'inverse',
  dangerText: 'danger',
} as const satisfies Record<string, Tone>;

export interface ButtonProps {
  testID: string;
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  icon?: Glyph;
  /** 44 tall in place of 56. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  variant = 'primary',
  icon,
  compact,
  busy,
  onPress,
  style,
  ...control
}: ButtonProps) {
  const tone = TONES[variant];
  return (
    <Tappable
      {...control}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={tones[tone]} />}
      {!busy && icon && <Icon glyph={icon} tone={tone} small={compact} />}
      <Text
        variant={compact ? 'smallStrong' : 'bodyStrong'}
        tone={tone}
        centered
        style={styles.label}
      >
        {control.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.md, borderRadius: radii.tile },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.control },
  outline: { borderWidth: sizes.border, borderColor: colors.control },
  text: { minHeight: sizes.target },
  danger: { backgroundColor: colors.danger },
  dangerText: { minHeight: sizes.target },
});
