import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, space } from '#/theme';
import { prefersReducedMotion } from './animation';
import { wasMeant } from './double-tap';
import { AboveKeyboard } from './input-views';
import { TextScaleLimit } from './text-scale';
import { useDismissOnBack } from './useDismissOnBack';
import type { OverlayState } from './useOverlay';

interface Props extends OverlayState {
  label: string;
  placement: 'bottom' | 'centre';
  children: ReactNode;
}

const MOTION = {
  bottom: { in: 'slideInUp', out: 'slideOutDown', enter: motion.enter, exit: motion.exit },
  centre: { in: 'fadeIn', out: 'fadeOut', enter: motion.exit, exit: motion.quick },
} as const;

/** iOS is still dismissing the modal when the library calls it hidden. */
const GONE_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/** The only importer of react-native-modal. Use Sheet or Dialog. */
export function ModalLayer(props: Props) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useDismissOnBack(props.visible ? props.onClose : undefined);
  const moves = MOTION[props.placement];
  // The library takes a duration of 0 to mean its default.
  const [enter, exit] = prefersReducedMotion() ? [1, 1] : [moves.enter, moves.exit];
  return (
    <Modal
      aria-label={props.label}
      isVisible={props.visible}
      onBackdropPress={(event?: GestureResponderEvent) =>
        wasMeant('scrim', event) && props.onClose()
      }
      onBackButtonPress={props.onClose}
      onAccessibilityEscape={props.onClose}
      // Keeps VoiceOver off the scrim, which has no name.
      accessibilityViewIsModal
      {...{ [GONE_EVENT]: props.onClosed }}
      animationIn={moves.in}
      animationOut={moves.out}
      animationInTiming={enter}
      animationOutTiming={exit}
      backdropTransitionInTiming={enter}
      backdropTransitionOutTiming={exit}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      useNativeDriver={motion.useNativeDriver}
      useNativeDriverForBackdrop={motion.useNativeDriver}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <AboveKeyboard
        style={[styles.frame, styles[props.placement], { paddingTop: insets.top + space.xl }]}
      >
        {/* It may have been opened from a header or a footer. */}
        <TextScaleLimit value={undefined}>{props.children}</TextScaleLimit>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center' },
});
