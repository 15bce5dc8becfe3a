import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { motion, opacities } from '../theme';
import { prefersReducedMotion } from './animation';
import type { PressSurfaceProps } from './PressSurface';

/** A CSS transition, because in the browser Animated renders every frame through React. */
export function PressSurface({ style, ...rest }: PressSurfaceProps) {
  const feedback = prefersReducedMotion() ? styles.dimmed : styles.sunk;
  return (
    <Pressable {...rest} style={({ pressed }) => [styles.surface, style, pressed && feedback]} />
  );
}

const styles = StyleSheet.create({
  surface: {
    userSelect: 'none',
    transitionProperty: 'transform',
    transitionDuration: `${motion.quick}ms`,
  } as ViewStyle,
  sunk: { transform: [{ scale: motion.pressScale }] },
  dimmed: { opacity: opacities.pressed },
});
