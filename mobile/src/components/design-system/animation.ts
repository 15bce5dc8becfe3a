import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { motion } from '#/theme';

let reduceMotion = false;
const follow = (enabled: boolean) => {
  reduceMotion = enabled;
};
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

export const prefersReducedMotion = () => reduceMotion;

export function animateTo(value: Animated.Value, toValue: number, duration: number) {
  Animated.timing(value, {
    toValue,
    duration: reduceMotion ? 0 : duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: motion.useNativeDriver,
  }).start();
}
