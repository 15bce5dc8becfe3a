import { useEffect, useRef, useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { animateTo } from './animation';

interface Props {
  x: number;
  duration: number;
  style: StyleProp<ViewStyle>;
}

/** A thumb that starts `x` to the right of its place, and glides whenever that changes. */
export function Glide({ x, duration, style }: Props) {
  const [translateX] = useState(() => new Animated.Value(x));
  const goal = useRef(x);
  useEffect(() => {
    if (goal.current !== x) animateTo(translateX, x, duration);
    goal.current = x;
  }, [translateX, x, duration]);
  return <Animated.View style={[style, { transform: [{ translateX }] }]} />;
}
