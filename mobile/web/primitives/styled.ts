import type { StyleProp, TextStyle } from 'react-native';
import { StyleSheet } from 'react-native-web';

/** A React Native style as DOM props, on top of a class of `primitives.css`. */
export function styled(baseClass: string, style: StyleProp<TextStyle>) {
  const [classes, inline] = StyleSheet([style]);
  return { className: `${baseClass} ${classes}`, style: inline ?? undefined };
}
