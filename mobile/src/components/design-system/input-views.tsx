import type { ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

/** The app's outermost view, which follows gestures and the keyboard. */
export const InputRoot = ({ children, ...view }: ViewProps) => (
  <GestureHandlerRootView {...view}>
    <KeyboardProvider preload={false}>{children}</KeyboardProvider>
  </GestureHandlerRootView>
);

/** Keeps its content above the keyboard, and moves with it. */
export const AboveKeyboard = (view: ViewProps) => (
  <KeyboardAvoidingView {...view} behavior="padding" />
);
