import { type ReactNode, useId } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { motion, opacities, sizes } from '#/theme';
import { prefersReducedMotion } from './animation';
import { wasMeant } from './double-tap';

export interface TappableProps extends Pick<
  PressableProps,
  'role' | `aria-${'label' | 'checked' | 'selected' | 'busy'}`
> {
  testID: string;
  /** The accessible name. It includes any text that the control shows. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Give its state as `aria-checked` and the like; never nest two. */
export function Tappable({ label, role = 'button', onPress, style, ...rest }: TappableProps) {
  const meaning = `${useId()} ${rest.testID} ${label}`;
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      onPress={event => wasMeant(meaning, event) && onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        rest.disabled && styles.disabled,
        pressed && (prefersReducedMotion() ? styles.dimmed : styles.shrunk),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  disabled: { opacity: opacities.disabled },
  dimmed: { opacity: opacities.pressed },
  shrunk: { transform: [{ scale: motion.pressScale }] },
});
