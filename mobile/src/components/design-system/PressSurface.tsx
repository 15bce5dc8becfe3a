import { type ReactNode, useRef, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion, opacities } from '#/theme';
import { animateTo, prefersReducedMotion } from './animation';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressSurfaceProps extends Pick<
  PressableProps,
  'testID' | 'role' | `aria-${'label' | 'checked' | 'selected' | 'busy'}`
> {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Shows that it is being pressed. Use Tappable. */
export function PressSurface({ style, ...rest }: PressSurfaceProps) {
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
      onPressIn={() => press(1)}
      onPressOut={() => press(0)}
      style={[style, feedback]}
    />
  );
}

function feedbackFor(depth: Animated.Value) {
  const towards = (end: number) => depth.interpolate({ inputRange: [0, 1], outputRange: [1, end] });
  return prefersReducedMotion()
    ? { opacity: towards(opacities.pressed) }
    : { transform: [{ scale: towards(motion.pressScale) }] };
}
