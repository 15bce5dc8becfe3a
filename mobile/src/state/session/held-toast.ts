import { AppState } from 'react-native';
import type { Undoable } from '#/sync/engine/writer';
import { t } from '#/translations';
import { hideToast, showToast, undoWith, useWantedToast } from './toasts';

/** Offers Undo for a change that the server cannot take back, and sends it when the offer ends. */
export function showHeld(message: string, held: Undoable, onUndone?: () => void): void {
  const undo = async () => {
    if (await held.undo()) onUndone?.();
    else showToast(t('merging.alreadySent'));
  };
  showToast(message, undoWith(undo));
  // Timers stop in the background, and the app may never come back.
  const leaving = AppState.addEventListener('change', state => {
    if (state === 'background') hideToast();
  });
  const stopWatching = useWantedToast.subscribe(() => {
    stopWatching();
    leaving?.remove();
    // A press on Undo hides the toast just before it acts.
    void Promise.resolve().then(held.release);
  });
}
