import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, type Tone } from '#/theme';
import { type Glyph, Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: Glyph;
  /** `raised` is the header's white square, `primary` the dark floating button. */
  variant?: 'plain' | 'raised' | 'primary';
  tone?: Tone;
  filled?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  tone,
  filled,
  style,
  children,
  ...control
}: Props) {
  return (
    <Tappable {...control} style={[styles.plain, styles[variant], style]}>
      <Icon glyph={icon} tone={variant === 'primary' ? 'inverse' : tone} filled={filled} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  raised: { backgroundColor: colors.page, ...shadows.raised },
  primary: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.button,
    backgroundColor: colors.control,
  },
});
