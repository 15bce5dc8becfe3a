import { useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion, opacities, sizes } from '../theme';
import { animateTo, prefersReducedMotion } from './animation';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  testID: string;
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Give its state as `aria-checked` and the like; never nest two. */
export function Tappable({ label, role = 'button', style, ...rest }: TappableProps) {
  // Made at the first touch: a grid mounts dozens of controls that are never pressed.
  const depth = useRef<Animated.Value>(undefined);
  const [feedback, setFeedback] = useState<ReturnType<typeof feedbackFor>>();
  const press = (to: 0 | 1) => {
    if (!depth.current) setFeedback(feedbackFor((depth.current = new Animated.Value(0))));
    animateTo(depth.current, to, motion.quick);
  };

  return (
    <AnimatedPressable
      {...rest}
      role={role}
      aria-label={label}
      onPressIn={() => press(1)}
      onPressOut={() => press(0)}
      style={[styles.target, style, feedback, rest.disabled && styles.disabled]}
    />
  );
}

function feedbackFor(depth: Animated.Value) {
  const towards = (end: number) => depth.interpolate({ inputRange: [0, 1], outputRange: [1, end] });
  return prefersReducedMotion()
    ? { opacity: towards(opacities.pressed) }
    : { transform: [{ scale: towards(motion.pressScale) }] };
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  disabled: { opacity: opacities.disabled },
});
