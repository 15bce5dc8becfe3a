import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { AboveKeyboard } from '#/components/design-system/input-views';
import { useToastClearance } from '#/components/design-system/Screen';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { PinnedText, useToastRoom } from '#/components/design-system/text-scale';
import { hideToast, type ToastAction, useWantedToast } from '#/state/session/toasts';
import { colors, motion, radii, sizes, space } from '#/theme';

function Message({ text1, props }: ToastConfigParams<{ actions: ToastAction[] }>) {
  return (
    <View testID="toast" style={styles.toast}>
      <PinnedText>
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
                hideToast();
                onPress();
              }}
            >
              <Text variant="smallStrong" tone="highlight" centered>
                {label}
              </Text>
            </Tappable>
          ))}
        </View>
      </PinnedText>
    </View>
  );
}

const config: ToastConfig = { message: params => params.isVisible && <Message {...params} /> };
/** A toast answers a tap, so it appears at once. */
const animation = { type: 'timing', duration: 0 } as const;

/** Ends a toast in time. For a moment afterwards it is true: a finger may be on its way to Undo. */
function useExpiry(): boolean {
  const toast = useWantedToast();
  const [isGuarding, setGuarding] = useState(false);
  useEffect(() => {
    if (!toast || toast.lasts) return;
    const timer = setTimeout(() => {
      setGuarding(toast.actions.length > 0);
      hideToast();
    }, motion.toast);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setGuarding(false), motion.toastGrace);
    return () => clearTimeout(timer);
  }, [isGuarding]);
  return isGuarding;
}

export function ToastHost() {
  const bottom = useToastClearance();
  const toast = useWantedToast();
  // From a layout effect the library draws it in the very next frame.
  useLayoutEffect(() => {
    if (!toast) return Toast.hide();
    Toast.show({ text1: toast.message, autoHide: false, props: { actions: toast.actions } });
  }, [toast]);
  useEffect(() => hideToast, []);
  const isGuarding = useExpiry();
  const room = useToastRoom();
  return (
    // The library avoids the keyboard on iOS only.
    <AboveKeyboard style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.host, { marginBottom: bottom }]}>
        {isGuarding && (
          <View
            testID="toast-guard"
            onStartShouldSetResponder={() => true}
            style={[styles.guard, { height: room }]}
          />
        )}
        <Toast
          config={config}
          type="message"
          position="bottom"
          bottomOffset={space.sm}
          animationConfig={animation}
          swipeable={false}
          avoidKeyboard={false}
        />
      </View>
    </AboveKeyboard>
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
  guard: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'auto',
  },
  toast: {
    width: '100%',
    minHeight: sizes.target + 2 * space.xs,
    maxWidth: sizes.readable,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  // A long message wraps beside its action, which keeps the toast within `toastRoom`.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', padding: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', flexShrink: 1 },
  action: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: space.sm },
});
