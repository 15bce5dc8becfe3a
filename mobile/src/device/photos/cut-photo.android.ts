import PhotoEncoder from '#/device/specs/NativePhotoEncoderAndroid';
import { toFilePath } from '#/device/storage/file-uris';
import type { PhotoCut } from '#/device/types';

export async function cutPhoto(uri: string, { turns, x, y, width, height }: PhotoCut) {
  return (await PhotoEncoder.cutJpeg(toFilePath(uri), turns, x, y, width, height)).uri;
}
