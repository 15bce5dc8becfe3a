import { LIMITS } from '@lookbook/core/limits';
import PhotoEncoder from '#/device/specs/NativePhotoEncoderAndroid';
import { toFilePath } from '#/device/storage/file-uris';
import type { EncodedPhoto, PickedPhoto } from '#/device/types';

/** The app's own module: Android's image editor copies GPS tags and turns transparency black. */
export function encodeJpeg({ uri }: PickedPhoto, quality: number): Promise<EncodedPhoto> {
  return PhotoEncoder.encodeJpeg(toFilePath(uri), LIMITS.photoEdge, quality);
}
