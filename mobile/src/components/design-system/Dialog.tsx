import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '#/theme';
import { t } from '#/translations';
import { Button } from './Button';
import { Text } from './Text';
import { Overlay, type OverlayState } from './useOverlay';

interface Props extends OverlayState {
  /** The buttons get `<testID>-confirm` and `<testID>-cancel`. */
  testID: string;
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  confirmDisabled?: boolean;
  children?: ReactNode;
}

export function Dialog({ testID, title, message, visible, onClose, onClosed, ...props }: Props) {
  // What is under way cannot be called off, so closing must not suggest that it was.
  const close = () => props.busy || onClose();
  return (
    <Overlay {...{ visible, onClosed }} onClose={close} label={title} placement="centre">
      <ScrollView
        testID={testID}
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {!!message && <Text variant="small">{message}</Text>}
        {props.children}
        <View style={styles.buttons}>
          <Button
            testID={`${testID}-cancel`}
            label={props.cancelLabel ?? t('common.cancel')}
            variant="outline"
            compact
            disabled={props.busy}
            onPress={onClose}
            style={styles.button}
          />
          <Button
            testID={`${testID}-confirm`}
            label={props.confirmLabel}
            variant={props.danger ? 'danger' : 'primary'}
            compact
            busy={props.busy}
            disabled={props.confirmDisabled}
            onPress={props.onConfirm}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: sizes.dialog,
    flexGrow: 0,
    marginBottom: space.xl,
    borderRadius: radii.dialog,
    backgroundColor: colors.page,
  },
  content: { gap: space.sm, padding: space.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  button: { flexGrow: 1 },
});
