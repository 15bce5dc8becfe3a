import { api } from '#/api/http';
import { uploadImage } from '#/api/images';
import { PhotoError } from '#/device/photos/photo-error';
import { withPreparedPhoto } from '#/device/photos/prepare-photo';
import { releasePhoto } from '#/device/photos/temporary-photos';
import { newId } from '#/device/system/ids';
import type { PhotoFolder, PickedPhoto } from '#/device/types';
import { session } from '#/state/session/session';

/** Uploads a photo at once, outside the queue, and resolves with its key. */
export async function uploadStoredPhoto(folder: PhotoFolder, file: string): Promise<string> {
  const form = await folder.uploadForm(file);
  if (!form) throw new PhotoError('missing');
  return uploadImage(api(), form);
}

export async function uploadPickedPhoto(picked: PickedPhoto): Promise<string> {
  const { outbox } = session().space.photoFolders;
  const file = `${newId()}.jpg`;
  try {
    await withPreparedPhoto(picked, uri => outbox.keep(file, uri));
    return await uploadStoredPhoto(outbox, file);
  } finally {
    releasePhoto(picked);
    await outbox.remove(file);
  }
}
