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

const PICKER_PREFIX = 'rn_image_picker_lib_temp_';

/** The addresses of the files that Android's picker has made. */
export async function pickerFiles(): Promise<string[]> {
  const { CacheDir } = BlobUtil.fs.dirs;
  const names = await BlobUtil.fs.ls(CacheDir).catch(() => []);
  return names.filter(name => name.startsWith(PICKER_PREFIX)).map(name => `${CacheDir}/${name}`);
}

const nameOf = (uri: string) => uri.slice(uri.lastIndexOf('/') + 1);

/** Android's picker makes a second full-size copy of each library photo, and never says where. */
export async function sweepPickerFiles(sparedUris: readonly string[]): Promise<void> {
  const spared = new Set(sparedUris.map(nameOf));
  for (const uri of await pickerFiles()) if (!spared.has(nameOf(uri))) releasePhoto({ uri });
}
