import { LIMITS } from '@lookbook/core/limits';
import { JPEG_QUALITIES } from '@lookbook/core/photos';
import pLimit from 'p-limit';
import type { PickedPhoto, PreparedPhoto } from '#/device/types';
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

/** A decoded photo can take 200 MB, so they go one at a time however many are asked for. */
const inTurn = pLimit(1);

/**
 * Makes an upright JPEG on white, without metadata and within the limits, or throws a
 * `PhotoError`. Release the result once it has been kept.
 */
export const preparePhoto = (picked: PickedPhoto): Promise<PreparedPhoto> =>
  inTurn(() => encodeWithinLimit(picked));

/** Lends `keep` the prepared photo's address, which is released afterwards. */
export async function withPreparedPhoto(picked: PickedPhoto, keep: (uri: string) => Promise<void>) {
  const prepared = await preparePhoto(picked);
  await keep(prepared.uri).finally(() => releasePhoto(prepared));
}
