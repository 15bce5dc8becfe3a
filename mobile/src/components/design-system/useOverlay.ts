import { useCallback, useEffect, useRef, useState } from 'react';
import { lazyOverlay } from './lazy-component';

/** What Sheet and Dialog are built on. */
export const Overlay = lazyOverlay(async () => (await import('./ModalLayer')).ModalLayer);

export interface OverlayState {
  visible: boolean;
  /** The user asks to close it: the scrim, Back, Escape or Cancel. */
  onClose: () => void;
  /** It has left the screen. */
  onClosed?: () => void;
}

/**
 * Defers an action until a sheet or dialog has gone. iOS cannot present a picker, a screen or
 * another modal while one is still leaving, and a toast would lie beneath it.
 */
export function useAfterClose({ visible, onClose, onClosed }: OverlayState) {
  const waiting = useRef<() => void>(undefined);
  const isOnScreen = useRef(false);
  useEffect(() => {
    if (visible) isOnScreen.current = true;
  });
  function finishClosing() {
    const action = waiting.current;
    waiting.current = undefined;
    isOnScreen.current = visible;
    action?.();
    onClosed?.();
  }
  return {
    closeThen(action: () => void) {
      // The user may have closed it during the slow call that leads here.
      if (!isOnScreen.current) return action();
      waiting.current = action;
      onClose();
    },
    props: { visible, onClose, onClosed: finishClosing },
  };
}

export type OverlayControl = ReturnType<typeof useOverlay>;

/** The state of a sheet or dialog: `<Sheet {...overlay.props}>`. */
export function useOverlay() {
  const [visible, setVisible] = useState(false);
  const open = useCallback(() => setVisible(true), []);
  const close = useCallback(() => setVisible(false), []);
  return { open, close, ...useAfterClose({ visible, onClose: close }) };
}
