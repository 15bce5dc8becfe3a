import { useEffect, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import {
  hideToast,
  type ToastAction,
  useToastClearance,
  useWantedToast,
} from '#/state/session/toasts';
import { colors, motion, radii, sizes, space } from '#/theme';

function Message({ text1, props, hide }: ToastConfigParams<{ actions: ToastAction[] }>) {
  return (
    <View testID="toast" style={styles.toast}>
      <Text role="alert" variant="small" tone="inverse" style={styles.message}>
        {text1}
      </Text>
      <View style={styles.actions}>
        {props.actions.map(({ testID, label, onPress }) => (
          <Tappable
            key={testID}
            testID={testID}
            label={label}
            style={styles.action}
            onPress={() => {
              hide();
              onPress();
            }}
          >
            <Text variant="smallStrong" tone="highlight" centered>
              {label}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const config: ToastConfig = { message: params => params.isVisible && <Message {...params} /> };
/** A toast answers a tap, so it appears at once. */
const animation = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  const bottom = useToastClearance();
  const toast = useWantedToast();
  // From a layout effect the library draws it in the very next frame.
  useLayoutEffect(() => {
    if (!toast) return Toast.hide();
    Toast.show({ text1: toast.message, autoHide: !toast.lasts, props: { actions: toast.actions } });
  }, [toast]);
  useEffect(() => hideToast, []);
  return (
    // The library avoids the keyboard on iOS only.
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.host, { marginBottom: bottom }]}>
        <Toast
          config={config}
          type="message"
          position="bottom"
          bottomOffset={space.sm}
          visibilityTime={motion.toast}
          animationConfig={animation}
          swipeable={false}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  host: {
    flex: 1,
    marginHorizontal: space.md,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.readable,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', flexShrink: 1 },
  action: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: space.sm },
});
