import { session } from '#/state/session/session';
import { showErrorToast, showToast } from '#/state/session/toasts';
import type { Editor, QueuedWrite } from '#/sync/records';
import { t } from '#/translations';

/**
 * Every change to a lookbook, online or not: `edits().logWear(lookId, today)`. A call resolves once
 * the change is stored and shown, and rejects only when the device cannot store it.
 */
export const edits = (): Editor => session().replica.editor;

/** For pull-to-refresh and Retry. */
export const syncNow = (): Promise<void> => session().replica.sync();

/** Gives up a write that waits, and says so if it is too late for that. */
export async function discardWrite(write: QueuedWrite): Promise<void> {
  const outcome = await edits().discard(write).catch(showErrorToast);
  if (outcome === 'alreadySent') showToast(t('sync.discard.alreadySent'));
}
