import { exportRequest } from '#/api/account';
import { saveArchive } from '#/device/storage/save-archive';
import { logError } from '#/device/system/log';
import { syncNow } from '#/state/lookbook/lookbook-actions';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { t } from '#/translations';
import { createForSignIn, signInSignal } from './lifetime';
import { showToast } from './toasts';
import { today } from './today';

/** An export goes on after the screen is left, and two at once would share a file. */
export const useIsExporting = createForSignIn(() => false);

/** Resolves with what to tell the user, if anything. */
async function download(signal: AbortSignal): Promise<string | undefined> {
  await syncNow();
  if (signal.aborted) return undefined;
  const count = useReplicaState.getState().writes.length;
  const { outcome, missingPhotos } = await saveArchive(
    `lookbook-${today()}.zip`,
    exportRequest(),
    signal,
  );
  if (outcome === 'cancelled') return undefined;
  if (missingPhotos > 0) return t('settings.export.photosLost', { count: missingPhotos });
  return t(`settings.export.${count > 0 ? 'incomplete' : outcome}`, { count });
}

export async function exportData(): Promise<void> {
  if (useIsExporting.getState()) return;
  const signal = signInSignal();
  useIsExporting.setState(true);
  const message = await download(signal).catch((error: unknown) => {
    if (!signal.aborted) logError(error, 'export');
    return t('settings.export.failed');
  });
  if (signal.aborted) return;
  useIsExporting.setState(false);
  if (message) showToast(message);
}
