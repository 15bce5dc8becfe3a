import type { ImageSize } from '@lookbook/core/api/images';
import { LIMITS } from '@lookbook/core/limits';
import { JPEG_QUALITIES } from '@lookbook/core/photos';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { tooLarge } from '../refusal';
import { requireAcceptedFormat, unusableImage } from './photo-format';

const THUMB = { width: 360, height: 480, bytes: 30_000 };
const THUMB_ATTEMPTS = [
  { scale: 1, quality: 72 },
  { scale: 1, quality: 45 },
  { scale: 0.75, quality: 40 },
  { scale: 0.5, quality: 30 },
  { scale: 0.1, quality: 30 },
];
/** A progressive JPEG or interlaced PNG is held whole while it decodes, so big ones go singly. */
const LARGE_PIXELS = 8_000_000;
/** The most that one of those may take meanwhile. */
const MOST_HELD_BYTES = 512_000_000;
/** Phones write JPEGs that draw warnings from the decoder and are perfectly good. */
const TOLERANCE = { failOn: 'error' } as const;

const ordinaryTurn = pLimit(2);
const largeTurn = pLimit(1);

sharp.cache(false);
// Uploads are decoded from files, and only as JPEG, PNG or WebP.
sharp.block({
  operation: ['Svg', 'Heif', 'Tiff', 'Nsgif', 'Vips'].map(name => `VipsForeignLoad${name}File`),
});

function damaged(): never {
  throw unusableImage('That photo is damaged or incomplete.');
}

/** Upright, in sRGB and on white. sharp writes no metadata unless it is asked to. */
const upright = (path: string) =>
  sharp(path, TOLERANCE).autoOrient().flatten({ background: 'white' }).toColourspace('srgb');

const fullSize = (path: string, quality: number) =>
  upright(path)
    .resize(LIMITS.photoEdge, LIMITS.photoEdge, { fit: 'inside', withoutEnlargement: true })
    // Tuned Huffman tables would save 2% of the bytes and double the time.
    .jpeg({ quality, optimiseCoding: false });

const toThumbSize = (photo: Sharp, scale = 1) =>
  photo.resize(THUMB.width * scale, THUMB.height * scale, {
    fit: 'outside',
    withoutEnlargement: true,
  });

async function firstWithin<Attempt>(
  maxBytes: number,
  attempts: Attempt[],
  encode: (attempt: Attempt) => Sharp,
): Promise<Buffer> {
  for (const attempt of attempts) {
    const bytes = await encode(attempt).toBuffer().catch(damaged);
    if (bytes.length <= maxBytes) return bytes;
  }
  throw unusableImage('That photo could not be made small enough.');
}

/** The photo is decoded once, however many attempts its thumbnail takes. */
async function thumbnailOf(photo: Sharp): Promise<Buffer> {
  const { data, info } = await toThumbSize(photo)
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return firstWithin(THUMB.bytes, THUMB_ATTEMPTS, ({ scale, quality }) =>
    toThumbSize(sharp(data, { raw }), scale).webp({ quality, effort: 2 }),
  );
}

/** A photo that needs no shrinking, as the app sends it, gets both sizes side by side. */
async function encodeSizes(path: string, longEdge: number) {
  const encoding = firstWithin(LIMITS.photoBytes, JPEG_QUALITIES, each => fullSize(path, each));
  const source = longEdge > LIMITS.photoEdge ? sharp(await encoding) : upright(path);
  const [full, thumb] = await Promise.all([encoding, thumbnailOf(source)]);
  return { full, thumb };
}

/** A JPEG is held as 16-bit coefficients, of which 4:2:0 colour has half as many. */
function bytesHeldWhole(photo: Metadata): number {
  if (!photo.isProgressive) return 0;
  const samples = photo.width * photo.height * photo.channels;
  if (photo.format !== 'jpeg') return samples * (photo.depth === 'ushort' ? 2 : 1);
  return samples * (photo.chromaSubsampling === '4:2:0' ? 1 : 2);
}

/** A picture that the server drew itself, as it is stored. */
export async function prepareDrawing(drawing: Sharp): Promise<Record<ImageSize, Buffer>> {
  const encode = (quality: number) => drawing.clone().jpeg({ quality });
  const full = await firstWithin(LIMITS.photoBytes, JPEG_QUALITIES, encode);
  return { full, thumb: await thumbnailOf(drawing) };
}

/** An uploaded file as it is stored: a JPEG, and a WebP thumbnail of the whole frame. */
export async function preparePhoto(path: string): Promise<Record<ImageSize, Buffer>> {
  await requireAcceptedFormat(path);
  const photo = await sharp(path, { ...TOLERANCE, limitInputPixels: false })
    .metadata()
    .catch(damaged);
  const { width, height } = photo;
  if (width * height > LIMITS.uploadPixels) {
    throw tooLarge(`A photo can have at most ${LIMITS.uploadPixels / 1e6} megapixels.`);
  }
  if (bytesHeldWhole(photo) > MOST_HELD_BYTES) {
    throw tooLarge('That photo is too large for a progressive one. Save it as an ordinary JPEG.');
  }
  const takeTurn = width * height > LARGE_PIXELS ? largeTurn : ordinaryTurn;
  return takeTurn(() => encodeSizes(path, Math.max(width, height)));
}
