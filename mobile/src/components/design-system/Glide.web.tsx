import { View, type ViewStyle } from 'react-native';
import { prefersReducedMotion } from './animation';
import type { GlideProps } from './Glide';

/** A CSS transition, which also keeps moving while the next screen is being drawn. */
export function Glide({ x, duration, style }: GlideProps) {
  const glide = {
    transform: [{ translateX: x }],
    transitionProperty: 'transform',
    transitionDuration: `${prefersReducedMotion() ? 0 : duration}ms`,
    transitionTimingFunction: 'ease-out',
  } as ViewStyle;
  return <View style={[style, glide]} />;
}
