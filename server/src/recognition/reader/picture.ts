import sharp from 'sharp';

/** Enough for a weave or a stripe to show, and little enough to sample without smoothing. */
const LONG_EDGE = 512;

/** A decoded photo, three bytes a pixel. */
export interface Picture {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export interface Point {
  x: number;
  y: number;
}

/** A square laid over a picture, in its pixels, and turned clockwise by `angle` radians. */
export interface Square {
  centre: Point;
  side: number;
  angle: number;
}

export async function decode(photo: Uint8Array): Promise<Picture> {
  const { data, info } = await sharp(photo)
    .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside' })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** From fractions of the square to pixels of the picture. */
export function fromSquare({ centre, side, angle }: Square) {
  const [cos, sin] = [Math.cos(angle) * side, Math.sin(angle) * side];
  return (across: number, down: number): Point => ({
    x: centre.x + (across - 0.5) * cos - (down - 0.5) * sin,
    y: centre.y + (across - 0.5) * sin + (down - 0.5) * cos,
  });
}

/** From pixels of the picture to fractions of the square. */
export function toSquare({ centre, side, angle }: Square) {
  const [cos, sin] = [Math.cos(angle) / side, Math.sin(angle) / side];
  return (x: number, y: number): Point => ({
    x: 0.5 + (x - centre.x) * cos + (y - centre.y) * sin,
    y: 0.5 - (x - centre.x) * sin + (y - centre.y) * cos,
  });
}

/** One channel of a grid of values, read between its cells. Zero outside it. */
export function sampler(values: ArrayLike<number>, width: number, height: number, channels = 1) {
  return (x: number, y: number, channel = 0): number => {
    if (!(x >= 0 && y >= 0 && x < width && y < height)) return 0;
    const fromLeft = Math.max(x - 0.5, 0);
    const fromTop = Math.max(y - 0.5, 0);
    const column = Math.floor(fromLeft);
    const row = Math.floor(fromTop);
    const across = fromLeft - column;
    const down = fromTop - row;
    const at = (row * width + column) * channels + channel;
    const right = column + 1 < width ? channels : 0;
    const below = row + 1 < height ? width * channels : 0;
    const upper = values[at]! * (1 - across) + values[at + right]! * across;
    const lower = values[at + below]! * (1 - across) + values[at + below + right]! * across;
    return upper * (1 - down) + lower * down;
  };
}

/** The square as a model takes it: `size` pixels a side, RGB from 0 to 1, black outside. */
export function cutSquare({ pixels, width, height }: Picture, square: Square, size: number) {
  const sample = sampler(pixels, width, height, 3);
  const place = fromSquare(square);
  const cut = new Float32Array(size * size * 3);
  for (let row = 0, at = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const { x, y } = place((column + 0.5) / size, (row + 0.5) / size);
      for (let channel = 0; channel < 3; channel++) cut[at++] = sample(x, y, channel) / 255;
    }
  }
  return cut;
}
