// What the app's own code gets for `react-native` in the browser. Most of its views and texts only
// lay out, yet react-native-web readies each for touches and measuring, which doubles a render.
export * from 'react-native-web';
export { Text } from './Text';
export { View } from './View';
