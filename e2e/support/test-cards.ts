import sharp, { type Sharp } from 'sharp';
import type { PhotoFile } from './looks';

type Colour = readonly [number, number, number];

/** Top left, top right, bottom left, bottom right: any turn or mirror changes their order. */
export const QUARTERS: Colour[] = [
  [190, 60, 50],
  [70, 150, 90],
  [60, 90, 170],
  [220, 190, 80],
];

export const WHITE: Colour = [255, 255, 255];

/** Four flat colours. With `clearCorner` the first is transparent black. */
export function testCard(width: number, height: number, clearCorner = false): Sharp {
  const pixels = QUARTERS.flatMap((colour, at) =>
    clearCorner && at === 0 ? [0, 0, 0, 0] : [...colour, 255],
  );
  const card = sharp(Buffer.from(pixels), { raw: { width: 2, height: 2, channels: 4 } });
  return card.resize(width, height, { kernel: 'nearest', fit: 'fill' });
}

/** How a camera that writes each EXIF orientation stores an upright scene. */
const AS_STORED: ((scene: Sharp) => Sharp)[] = [
  scene => scene,
  scene => scene.flop(),
  scene => scene.rotate(180),
  scene => scene.flip(),
  scene => scene.flop().rotate(270),
  scene => scene.rotate(270),
  scene => scene.flop().rotate(90),
  scene => scene.rotate(90),
];

const GPS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };

/** A 300 x 400 card once its tag is applied, with a position in its metadata. */
export async function turnedCard(orientation: number): Promise<Sharp> {
  const scene = sharp(await testCard(300, 400).png().toBuffer());
  const stored = await AS_STORED[orientation - 1]?.(scene).toBuffer();
  return sharp(stored).withMetadata({ orientation }).withExifMerge(GPS);
}

export const asFile = async (name: string, image: Sharp): Promise<PhotoFile> => ({
  name,
  mimeType: `image/${name.split('.').pop()?.replace('jpg', 'jpeg')}`,
  buffer: await image.toBuffer(),
});

/** The colour in the middle of each quarter. */
async function quarterColours(image: Buffer): Promise<Colour[]> {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return QUARTERS.map((_colour, at) => {
    const x = Math.floor(info.width * (at % 2 ? 0.75 : 0.25));
    const y = Math.floor(info.height * (at < 2 ? 0.25 : 0.75));
    const start = (y * info.width + x) * info.channels;
    return [data.readUInt8(start), data.readUInt8(start + 1), data.readUInt8(start + 2)];
  });
}

/** The largest difference, in any channel, between each quarter and its colour. */
export async function colourError(image: Buffer, expected = QUARTERS): Promise<number> {
  const found = (await quarterColours(image)).flat();
  return Math.max(...expected.flat().map((level, at) => Math.abs(level - (found[at] ?? NaN))));
}
