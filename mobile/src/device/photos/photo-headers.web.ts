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

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
/** Baseline, extended and progressive. The sixth byte of each counts the channels. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const EXIF_LABEL = 'Exif\0';
/** Two bytes that number the parts follow it. */
const PROFILE_LABEL = 'ICC_PROFILE\0';

/** What precedes a JPEG's pixels. Any other file has no segments. */
function* jpegSegments(bytes: ArrayBuffer): Generator<{ marker: number; body: ArrayBuffer }> {
  const view = new DataView(bytes);
  if (bytes.byteLength < 2 || view.getUint16(0) !== START_OF_IMAGE) return;
  for (let at = 2; at + 4 <= bytes.byteLength && view.getUint16(at) !== START_OF_SCAN;) {
    const end = at + 2 + view.getUint16(at + 2);
    yield { marker: view.getUint16(at), body: bytes.slice(at + 4, end) };
    at = end;
  }
}

export interface CmykHeader {
  orientation: number;
  /** The ICC profile, which is empty where the file has none. */
  profile: Blob;
}

/** Null unless the file is a JPEG in four inks. */
export async function readCmykHeader(file: Blob): Promise<CmykHeader | null> {
  const segments = [...jpegSegments(await file.arrayBuffer())];
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame || new Uint8Array(frame.body)[5] !== 4) return null;
  const labelled = (label: string) =>
    segments.map(({ body }) => body).filter(body => asText(body.slice(0, label.length)) === label);
  const [exif] = labelled(EXIF_LABEL);
  return {
    orientation: exif ? exifOrientation(exif) : 1,
    profile: new Blob(labelled(PROFILE_LABEL).map(part => part.slice(PROFILE_LABEL.length + 2))),
  };
}
