import { api } from '#/api/http';
import { uploadImage } from '#/api/images';
import { PhotoError } from '#/device/photos/photo-error';
import { keepPreparedPhoto } from '#/device/photos/prepare-photo';
import { releasePhoto } from '#/device/photos/temporary-photos';
import { newId } from '#/device/system/ids';
import type { PickedPhoto } from '#/device/types';
import { session } from '#/state/session/session';

/** Uploads a photo at once, outside the queue, and resolves with its key. */
export async function uploadPickedPhoto(picked: PickedPhoto): Promise<string> {
  const { outbox } = session().space.photoFolders;
  const file = `${newId()}.jpg`;
  try {
    await keepPreparedPhoto(outbox, file, picked);
    const form = await outbox.uploadForm(file);
    if (!form) throw new PhotoError('missing');
    return await uploadImage(api(), form);
  } finally {
    releasePhoto(picked);
    await outbox.remove(file);
  }
}
