import { BOARD } from '@lookbook/core/boards/board';
import { type Crop, cropInPixels, type Size } from '@lookbook/core/crop';
import sharp, { type Sharp } from 'sharp';
import { clearSpecks } from './specks';

export interface Source {
  photo: Buffer;
  size: Size;
  /** White on the person, to be stretched over the photo. */
  mask: Buffer | null;
}

/** In board widths. A blur is a standard deviation. */
const LOOK = { smoothing: 0.006, edge: 0.006, corner: 0.028, shadowBlur: 0.012, shadowDrop: 0.008 };
const SHADOW = { colour: '#5B5550', opacity: 0.3 };
/** With less of a crop on the person, it shows something else. With more, there is no outline. */
const ON_PERSON = { least: 0.15, most: 0.97 };
/** The mask runs a little wide, so its outline is drawn where it is this sure, of 255. */
const SURE = 160;

const grey = (pixels: Buffer, { width, height }: Size) =>
  sharp(pixels, { raw: { width, height, channels: 1 } });
const pixelsOf = (image: Sharp) => image.toColourspace('b-w').raw().toBuffer();

function partOf(image: Buffer, whole: Size, crop: Crop) {
  const { x: left, y: top, ...size } = cropInPixels(crop, whole);
  return { part: sharp(image).extract({ left, top, ...size }), size };
}

const stretched = (image: Sharp, { width, height }: Size) =>
  image.resize(width, height, { fit: 'fill' });

async function personIn(mask: Buffer, crop: Crop, wanted: Size): Promise<Buffer | undefined> {
  const { part, size } = partOf(mask, await sharp(mask).metadata(), crop);
  const pixels = await pixelsOf(part);
  clearSpecks(pixels, size.width, SURE);
  const share = pixels.reduce((sum, value) => sum + value, 0) / pixels.length / 255;
  if (share < ON_PERSON.least || share > ON_PERSON.most) return undefined;
  return pixelsOf(stretched(grey(pixels, size), wanted));
}

function card({ width, height }: Size, corner: number): Promise<Buffer> {
  const radius = Math.min(corner, width / 2, height / 2);
  const shape = `<rect width="${width}" height="${height}" rx="${radius}"/>`;
  const svg = `<svg width="${width}" height="${height}">${shape}</svg>`;
  return pixelsOf(sharp(Buffer.from(svg)).extractChannel('alpha'));
}

/** Blurs a shape and draws its outline again where the blur is at that level, over about a pixel. */
async function redrawn(shape: Buffer, size: Size, blur: number, level: number, slope: number) {
  const blurred = await pixelsOf(grey(shape, size).blur({ sigma: blur, minAmplitude: 0.02 }));
  return pixelsOf(grey(blurred, size).linear(slope * blur, 128 - slope * blur * level));
}

/**
 * A part of a photo at that size, with `halo` pixels around it for its white edge and shadow: cut
 * along the person's outline where there is one, and otherwise as a rounded card.
 */
export async function drawGarment(source: Source, crop: Crop, size: Size, boardWidth: number) {
  const halo = Math.round(BOARD.halo * boardWidth);
  const around = { top: halo, bottom: halo, left: halo, right: halo, background: 'black' };
  const outer = { width: size.width + 2 * halo, height: size.height + 2 * halo };
  const person = source.mask && (await personIn(source.mask, crop, size));
  const rough = person ?? (await card(size, LOOK.corner * boardWidth));
  const padded = await pixelsOf(grey(rough, size).extend(around));
  const shape = person
    ? await redrawn(padded, outer, LOOK.smoothing * boardWidth, SURE, 2)
    : padded;
  const edge = await redrawn(shape, outer, LOOK.edge * boardWidth, 30, 4);
  const drop = Math.round(LOOK.shadowDrop * boardWidth);
  const lowered = Buffer.concat([Buffer.alloc(drop * outer.width), edge], edge.length);
  const shadow = await pixelsOf(
    grey(lowered, outer)
      .blur({ sigma: LOOK.shadowBlur * boardWidth, minAmplitude: 0.02 })
      .linear(SHADOW.opacity),
  );

  const raw = { ...outer, channels: 4 } as const;
  const through = (alpha: Buffer, colours: Sharp) =>
    colours
      .joinChannel(alpha, { raw: { ...outer, channels: 1 } })
      .raw()
      .toBuffer();
  const plain = (background: string) => sharp({ create: { ...outer, channels: 3, background } });
  const photo = await stretched(partOf(source.photo, source.size, crop).part, size)
    .extend({ ...around, extendWith: 'copy' })
    .raw()
    .toBuffer();
  const layers = [
    await through(edge, plain('white')),
    await through(shape, sharp(photo, { raw: { ...outer, channels: 3 } })),
  ];
  const pixels = await sharp(await through(shadow, plain(SHADOW.colour)), { raw })
    .composite(layers.map(input => ({ input, raw })))
    .raw()
    .toBuffer();
  return { pixels, raw, halo, isCutOut: !!person };
}
