import { LIMITS } from '@lookbook/core/limits';
import { JPEG_QUALITIES } from '@lookbook/core/photos';
import type { PhotoFolder, PickedPhoto, PreparedPhoto } from '#/device/types';
import { encodeJpeg } from './jpeg-encoder';
import { PhotoError } from './photo-error';
import { photoExists, releasePhoto } from './temporary-photos';

async function encodeWithinLimit(picked: PickedPhoto): Promise<PreparedPhoto> {
  if (!(await photoExists(picked))) throw new PhotoError('missing');
  for (const percent of JPEG_QUALITIES) {
    const { uri, bytes } = await encodeJpeg(picked, percent / 100).catch((error: unknown) => {
      throw error instanceof PhotoError ? error : new PhotoError('unreadable', error);
    });
    if (bytes <= LIMITS.photoBytes) return { uri };
    releasePhoto({ uri });
  }
  throw new PhotoError('tooLarge');
}

let previous: Promise<unknown> = Promise.resolve();

/**
 * Makes an upright JPEG on white, without metadata and within the limits, or throws a
 * `PhotoError`. Either way the picked file is used up. Release the result once it has been kept.
 */
export function preparePhoto(picked: PickedPhoto): Promise<PreparedPhoto> {
  // A decoded photo can take 200 MB, so they go one at a time however many are asked for.
  const prepared = previous
    .then(() => encodeWithinLimit(picked))
    .finally(() => releasePhoto(picked));
  previous = prepared.catch(() => undefined);
  return prepared;
}

/** A failure that is no `PhotoError` comes from the device's storage. */
export async function keepPickedPhoto(folder: PhotoFolder, name: string, picked: PickedPhoto) {
  const prepared = await preparePhoto(picked);
  await folder.keep(name, prepared.uri).finally(() => releasePhoto(prepared));
}
