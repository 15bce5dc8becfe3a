// The facts about a photo that browsers and the HEIC decoder leave unread.

const ORIENTATION_TAG = 0x0112;
const HEIC_HEADER_BYTES = 64 * 1024;
/** An `nclx` box with primaries 12, or an ICC profile named "Display P3" in ASCII or UTF-16. */
const DISPLAY_P3 = ['colrnclx\0\x0c', 'Display P3', [...'Display P3'].join('\0')];

export const asText = (bytes: ArrayBuffer) => new TextDecoder('latin1').decode(bytes);

/** iPhones record in Display P3, which looks dull when taken for sRGB. */
export async function isDisplayP3(heic: Blob): Promise<boolean> {
  const header = asText(await heic.slice(0, HEIC_HEADER_BYTES).arrayBuffer());
  return DISPLAY_P3.some(mark => header.includes(mark));
}

function readOrientation(exif: ArrayBuffer): number {
  const tiff = new DataView(exif, asText(exif.slice(0, 4)) === 'Exif' ? 6 : 0);
  const littleEndian = tiff.getUint8(0) === 0x49;
  const directory = tiff.getUint32(4, littleEndian);
  for (let index = 0; index < tiff.getUint16(directory, littleEndian); index++) {
    const entry = directory + 2 + index * 12;
    if (tiff.getUint16(entry, littleEndian) === ORIENTATION_TAG) {
      return tiff.getUint16(entry + 8, littleEndian);
    }
  }
  return 1;
}

function exifOrientation(exif: ArrayBuffer): number {
  try {
    return readOrientation(exif);
  } catch {
    // Damaged metadata is no reason to refuse the picture.
    return 1;
  }
}

/**
 * Takes the EXIF orientation out of a WebP, for the caller to apply: Chromium ignores it there,
 * and other browsers may not. Any other file comes back as it is.
 */
export async function takeWebpOrientation(file: Blob): Promise<[Blob, number]> {
  if ((await file.slice(8, 12).text()) !== 'WEBP') return [file, 1];
  const bytes = await file.arrayBuffer();
  for (let at = 12; at + 8 <= bytes.byteLength;) {
    const length = new DataView(bytes).getUint32(at + 4, true);
    if (asText(bytes.slice(at, at + 4)) === 'EXIF') {
      // Decoders skip a chunk whose name they do not know.
      const without = new Blob([file.slice(0, at), 'SKIP', file.slice(at + 4)]);
      return [without, exifOrientation(bytes.slice(at + 8, at + 8 + length))];
    }
    at += 8 + length + (length % 2);
  }
  return [file, 1];
}
