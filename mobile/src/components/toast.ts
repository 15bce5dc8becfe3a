import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { describeError } from '../format/errors';

export interface ToastAction {
  testID: string;
  label: string;
  onPress: () => void;
}

/** Shows for four seconds. Beneath a sheet or dialog it cannot be seen, so close that first. */
export function showToast(message: string, ...actions: ToastAction[]) {
  Toast.show({ text1: message, props: { actions } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => Toast.hide();

/** The height of what the focused screen pins to its bottom edge. Toasts stay above it. */
export const useToastClearance = create(() => 0);

export const showErrorToast = (error: unknown) => showToast(describeError(error));

/** Resolves with whether the edit was stored; a failure shows as a toast. */
export const attempt = (edit: Promise<unknown>): Promise<boolean> =>
  edit.then(
    () => true,
    (error: unknown) => {
      showErrorToast(error);
      return false;
    },
  );
