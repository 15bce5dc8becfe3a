import { memo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, space, TIGHT_FONT_SCALE, type Tone } from '#/theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: 'default',
  highlight: 'default',
  overPhoto: 'default',
  strong: 'inverse',
  danger: 'danger',
} as const satisfies Record<string, Tone>;

export type BadgeVariant = keyof typeof TONES;

interface Props {
  label: string;
  variant?: BadgeVariant;
  icon?: Glyph;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export const Badge = memo(function Badge(props: Props) {
  const { label, variant = 'neutral', icon, testID, style } = props;
  return (
    <View testID={testID} style={[styles.badge, styles[variant], style]}>
      {icon && <Icon glyph={icon} tone={TONES[variant]} small />}
      <Text
        variant="captionStrong"
        tone={TONES[variant]}
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
  neutral: { backgroundColor: colors.chip },
  highlight: { backgroundColor: colors.highlight },
  overPhoto: { backgroundColor: colors.overPhoto },
  strong: { backgroundColor: colors.control },
  danger: { backgroundColor: colors.dangerSurface },
});
