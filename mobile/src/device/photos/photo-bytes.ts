import BlobUtil from 'react-native-blob-util';
import { toFilePath } from '#/device/storage/file-uris';
import { newId } from '#/device/system/ids';
import { releasePhoto } from './temporary-photos';

const { fs } = BlobUtil;

async function readFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const text = atob(await fs.readFile(path, 'base64'));
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes;
}

/** The whole file, or at most its first `most` bytes. */
export async function readBytes(uri: string, most?: number): Promise<Uint8Array<ArrayBuffer>> {
  if (most === undefined) return readFile(toFilePath(uri));
  // The library can copy part of a file, but not read part of one.
  const part = `${fs.dirs.CacheDir}/${newId()}.part`;
  try {
    await fs.slice(toFilePath(uri), part, 0, most);
    return await readFile(part);
  } finally {
    releasePhoto({ uri: part });
  }
}

export const sha256Of = (uri: string): Promise<string> => fs.hash(toFilePath(uri), 'sha256');
