import { useCallback, useRef, useState } from 'react';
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
export function useAfterClose(onClose: () => void) {
  const waiting = useRef<() => void>(undefined);
  return {
    closeThen: (action: () => void) => {
      waiting.current = action;
      onClose();
    },
    onClosed: () => {
      const action = waiting.current;
      waiting.current = undefined;
      action?.();
    },
  };
}

/** The state of a sheet or dialog: `<Sheet {...overlay.props}>`. */
export function useOverlay() {
  const [visible, setVisible] = useState(false);
  const open = useCallback(() => setVisible(true), []);
  const close = useCallback(() => setVisible(false), []);
  const { closeThen, onClosed } = useAfterClose(close);
  return { open, close, closeThen, props: { visible, onClose: close, onClosed } };
}
