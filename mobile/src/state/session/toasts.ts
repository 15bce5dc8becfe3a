import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { describeError } from '#/format/errors';

export interface ToastAction {
  testID: string;
  label: string;
  onPress: () => void;
}

interface WantedToast {
  message: string;
  actions: ToastAction[];
  lasts?: boolean;
}

/** The last toast asked for, which the host shows once it is there. Null hides it. */
export const useWantedToast = create<WantedToast | null>(() => null);

/** Shows for four seconds. Beneath a sheet or dialog it cannot be seen, so close that first. */
export function showToast(message: string, ...actions: ToastAction[]) {
  useWantedToast.setState({ message, actions }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows until it is hidden or replaced. */
export const showLastingToast = (message: string) =>
  useWantedToast.setState({ message, actions: [], lasts: true }, true);

export const hideToast = () => useWantedToast.setState(null, true);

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
