import BlobUtil from 'react-native-blob-util';
import { toFilePath } from '#/device/storage/file-uris';

export function photoExists({ uri }: { uri: string }): Promise<boolean> {
  return BlobUtil.fs.exists(toFilePath(uri));
}

/** Deletes the temporary file of a picked or prepared photo. */
export function releasePhoto({ uri }: { uri: string }): void {
  // The OS sweeps these folders too, so a failure here costs nothing.
  BlobUtil.fs.unlink(toFilePath(uri)).catch(() => undefined);
}
