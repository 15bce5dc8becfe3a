import { useState, type ReactNode } from 'react';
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
  const [feedback, setFeedback] = useState<ReturnType<typeof pressFeedback>>();

  // Made at the first touch: a grid mounts dozens of controls that are never pressed.
  const pressIn = () => {
    const current = feedback ?? pressFeedback();
    setFeedback(current);
    animateTo(current.depth, 1, motion.quick);
  };

  return (
    <AnimatedPressable
      {...rest}
      role={role}
      aria-label={label}
      onPressIn={pressIn}
      onPressOut={() => feedback && animateTo(feedback.depth, 0, motion.quick)}
      style={[styles.target, style, feedback?.style, rest.disabled && styles.disabled]}
    />
  );
}

function pressFeedback() {
  const depth = new Animated.Value(0);
  const towards = (end: number) => depth.interpolate({ inputRange: [0, 1], outputRange: [1, end] });
  const style = prefersReducedMotion()
    ? { opacity: towards(opacities.pressed) }
    : { transform: [{ scale: towards(motion.pressScale) }] };
  return { depth, style };
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  disabled: { opacity: opacities.disabled },
});
