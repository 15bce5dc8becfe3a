import { LIMITS } from '@lookbook/core/limits';
import { encodeJpeg } from './jpeg-encoder';
import { PhotoError } from './photo-error';
import { JPEG_QUALITIES } from './photo-fit';
import { photoExists, releasePhoto } from './temporary-photos';
import type { PickedPhoto, PreparedPhoto } from './types';

export { PhotoError, type PhotoProblem } from './photo-error';
export { releasePhoto };

async function encodeWithinLimit(picked: PickedPhoto): Promise<PreparedPhoto> {
  if (!(await photoExists(picked))) throw new PhotoError('missing');
  for (const quality of JPEG_QUALITIES) {
    const { uri, bytes } = await encodeJpeg(picked, quality).catch((error: unknown) => {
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
