import ImageEditor from '@react-native-community/image-editor';
import BlobUtil from 'react-native-blob-util';
import { toFilePath, toFileUri } from '#/device/storage/file-uris';
import { newId } from '#/device/system/ids';
import type { PhotoCut } from '#/device/types';
import { releasePhoto } from './temporary-photos';

const { fs } = BlobUtil;

/** By clockwise quarter turns. */
const ORIENTATIONS = [1, 6, 3, 8];
const [EXIF_MARKER, SCAN_MARKER] = [0xe1, 0xda];

/** An EXIF segment that holds one tag, the orientation. */
const exifSegment = (orientation: number) =>
  '\xff\xe1\0\x22Exif\0\0MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01' +
  `\0${String.fromCharCode(orientation)}\0\0\0\0\0\0`;

/** `jpeg` has a character for each byte. */
function withOrientation(jpeg: string, orientation: number): string {
  let [head, at] = [jpeg.slice(0, 2) + exifSegment(orientation), 2];
  while (at < jpeg.length && jpeg.charCodeAt(at + 1) !== SCAN_MARKER) {
    const end = at + 2 + jpeg.charCodeAt(at + 2) * 256 + jpeg.charCodeAt(at + 3);
    if (jpeg.charCodeAt(at + 1) !== EXIF_MARKER) head += jpeg.slice(at, end);
    at = end;
  }
  return head + jpeg.slice(at);
}

/**
 * A temporary file with that part of a stored photo, still to be prepared. The iOS editor cannot
 * turn a photo, but it crops one upright, so it is given a copy that is marked as lying turned.
 */
export async function cutPhoto(uri: string, { turns, x, y, ...size }: PhotoCut): Promise<string> {
  const jpeg = atob(await fs.readFile(toFilePath(uri), 'base64'));
  const copy = `${fs.dirs.CacheDir}/${newId()}.jpg`;
  try {
    await fs.writeFile(copy, btoa(withOrientation(jpeg, ORIENTATIONS[turns] ?? 1)), 'base64');
    const cut = { offset: { x, y }, size, format: 'jpeg', quality: 1 } as const;
    return (await ImageEditor.cropImage(toFileUri(copy), cut)).uri;
  } finally {
    releasePhoto({ uri: copy });
  }
}
