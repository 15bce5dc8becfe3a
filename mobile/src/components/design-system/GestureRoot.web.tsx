// Gestures need no root in the browser, so their library loads with the screens that use it.
export { View as GestureRoot } from 'react-native';
