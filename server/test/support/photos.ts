import sharp from 'sharp';
import type { Context } from '../../src/context';
import { blobName, IMAGE_SIZES } from '../../src/images/store';

/** A plain picture, to be encoded as the test needs. */
export const canvas = (width = 60, height = 80, background = '#b5651d') =>
  sharp({ create: { width, height, channels: 3, background } });

export const drawPhoto = (width?: number, height?: number, background?: string) =>
  canvas(width, height, background).jpeg().toBuffer();

/** Which sizes of an image the store still holds. */
export async function storedSizes({ context }: { context: Context }, key: string) {
  const blobs = await Promise.all(IMAGE_SIZES.map(size => context.blobs.get(blobName(key, size))));
  return IMAGE_SIZES.filter((_size, index) => blobs[index] !== null);
}
