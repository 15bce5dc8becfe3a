import ImageEditor from '@react-native-community/image-editor';
import type { EncodedPhoto, PickedPhoto } from '#/device/types';
import { PhotoError } from './photo-error';
import { fittedSize } from './photo-fit';

/** On iOS the editor redraws the photo, which turns it upright and drops its metadata. */
export async function encodeJpeg(
  { uri, size }: PickedPhoto,
  quality: number,
): Promise<EncodedPhoto> {
  // The picker gives no size for a file that it could not decode.
  if (!size?.width || !size.height) throw new PhotoError('unreadable');
  const encoded = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size,
    displaySize: fittedSize(size),
    format: 'jpeg',
    quality,
  });
  return { uri: encoded.uri, bytes: encoded.size };
}
