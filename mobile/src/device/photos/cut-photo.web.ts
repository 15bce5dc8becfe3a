import { heldBlob, holdBlob } from '#/device/storage/blob-urls.web';
import type { PhotoCut } from '#/device/types';
import { PhotoError } from './photo-error';

export async function cutPhoto(uri: string, { turns, x, y, width, height }: PhotoCut) {
  const file = heldBlob(uri);
  if (!file) throw new PhotoError('missing');
  const photo = await createImageBitmap(file);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('The browser gave no canvas.');
  const [across, down] = turns % 2 ? [photo.height, photo.width] : [photo.width, photo.height];
  context.translate(across / 2 - x, down / 2 - y);
  context.rotate((turns * Math.PI) / 2);
  context.drawImage(photo, -photo.width / 2, -photo.height / 2);
  photo.close();
  return holdBlob(await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 1 }));
}
