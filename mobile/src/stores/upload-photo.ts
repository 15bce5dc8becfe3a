import { newId } from '../device/ids';
import { preparePhoto, releasePhoto } from '../device/prepare-photo';
import { PhotoError } from '../device/photo-error';
import type { PickedPhoto } from '../device/types';
import { api } from '../services/http';
import { uploadImage } from '../services/images';
import { session } from './session';

/** Uploads a photo at once, outside the queue, and resolves with its key. */
export async function uploadPickedPhoto(picked: PickedPhoto): Promise<string> {
  const { outbox } = session().space.photoFolders;
  const file = `${newId()}.jpg`;
  const prepared = await preparePhoto(picked);
  try {
    await outbox.keep(file, prepared.uri);
    const form = await outbox.uploadForm(file);
    if (!form) throw new PhotoError('missing');
    return await uploadImage(api(), form);
  } finally {
    releasePhoto(prepared);
    await outbox.remove(file);
  }
}
