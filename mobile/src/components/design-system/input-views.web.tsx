// A browser makes room for its keyboard itself, and gestures need no root there.
export { View as AboveKeyboard, View as InputRoot } from 'react-native';
