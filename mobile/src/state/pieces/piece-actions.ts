import { withPreparedPhoto } from '#/device/photos/prepare-photo';
import { releasePhoto } from '#/device/photos/temporary-photos';
import type { PickedPhoto } from '#/device/types';
import { edits } from '#/state/lookbook/lookbook-actions';
import { showHeld } from '#/state/session/held-toast';
import { showErrorToast } from '#/state/session/toasts';
import { t } from '#/translations';

/** Rejects if the photo cannot be used. */
export async function photographPiece(name: string, picked: PickedPhoto): Promise<void> {
  // Taken first, so that slow work cannot end in the next person's queue.
  const editor = edits();
  await withPreparedPhoto(picked, uri => editor.editPiece(name, {}, uri)).finally(() =>
    releasePhoto(picked),
  );
}

export async function deletePiece(name: string): Promise<void> {
  const held = await edits().deletePiece(name).catch(showErrorToast);
  if (held) showHeld(t('pieces.deleted', { name }), held);
}

export async function resetPicture(name: string): Promise<void> {
  const held = await edits().resetPicture(name).catch(showErrorToast);
  if (held) showHeld(t('pieces.picture.removed'), held);
}
