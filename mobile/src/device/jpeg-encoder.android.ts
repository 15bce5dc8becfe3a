import { LIMITS } from '@lookbook/core/limits';
import { toFilePath } from './file-uris';
import PhotoEncoder from './specs/NativePhotoEncoderAndroid';
import type { EncodedPhoto, PickedPhoto } from './types';

/** The app's own module: Android's image editor copies GPS tags and turns transparency black. */
export function encodeJpeg({ uri }: PickedPhoto, quality: number): Promise<EncodedPhoto> {
  return PhotoEncoder.encodeJpeg(toFilePath(uri), LIMITS.photoEdge, quality);
}
