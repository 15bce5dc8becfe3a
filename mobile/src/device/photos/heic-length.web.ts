import { isHeic } from '@lookbook/core/photos';
import { asText } from './photo-headers.web';

const HEADER_BYTES = 8;
/** In place of a box's length: that it is in the eight bytes after the header. */
const LONG_LENGTH = 1;

/** The decoder paints what such a file lacks in green, and reports no fault. */
export async function isHeicCutShort(file: Blob): Promise<boolean> {
  if (!isHeic(asText(await file.slice(0, 12).arrayBuffer()))) return false;
  let hasPixels = false;
  for (let at = 0; at + 2 * HEADER_BYTES <= file.size;) {
    const header = await file.slice(at, at + 2 * HEADER_BYTES).arrayBuffer();
    const view = new DataView(header);
    const length =
      view.getUint32(0) === LONG_LENGTH ? Number(view.getBigUint64(8)) : view.getUint32(0);
    // A box of length 0 runs to the end of the file, wherever that is.
    if (length < HEADER_BYTES) return false;
    at += length;
    if (asText(header.slice(4, HEADER_BYTES)) !== 'mdat') continue;
    if (at > file.size) return true;
    hasPixels = true;
  }
  // Some phones append data of their own after the pixels, which need not be a box.
  return !hasPixels;
}
