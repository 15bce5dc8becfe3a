import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { logAndDescribe } from '#/format/errors';
import { t } from '#/translations';

export interface ToastAction {
  testID: string;
  label: string;
  onPress: () => void;
}

type Undo = () => Promise<unknown>;

interface WantedToast {
  message: string;
  actions: ToastAction[];
  lasts?: boolean;
  /** What its Undo puts back. */
  removals?: Undo[];
}

/** The last toast asked for, which the host shows once it is there. Null hides it. */
export const useWantedToast = create<WantedToast | null>(() => null);

function show(toast: WantedToast) {
  useWantedToast.setState(toast, true);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** Shows for four seconds. Beneath a sheet or dialog it cannot be seen, so close that first. */
export const showToast = (message: string, ...actions: ToastAction[]) => show({ message, actions });

export const undoWith = (edit: Undo): ToastAction => ({
  testID: 'toast-undo',
  label: t('common.undo'),
  onPress: () => void attempt(edit()),
});

/** Its Undo also covers the removals whose toast it replaces. */
export function showRemoval(message: string, undo: Undo) {
  const removals = [undo, ...(useWantedToast.getState()?.removals ?? [])];
  show({
    message: removals.length > 1 ? t('common.removedSeveral', { count: removals.length }) : message,
    actions: [undoWith(() => Promise.all(removals.map(putBack => putBack())))],
    removals,
  });
}

/** Shows until it is hidden or replaced. */
export const showLastingToast = (message: string) =>
  useWantedToast.setState({ message, actions: [], lasts: true }, true);

export const hideToast = () => useWantedToast.setState(null, true);

export const showErrorToast = (error: unknown) => showToast(logAndDescribe(error));

/** Resolves with whether the edit was stored; a failure shows as a toast. */
export const attempt = (edit: Promise<unknown>): Promise<boolean> =>
  edit.then(
    () => true,
    (error: unknown) => {
      showErrorToast(error);
      return false;
    },
  );
