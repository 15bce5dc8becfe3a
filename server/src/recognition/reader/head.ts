import type { Picture, Point } from './picture';

/** In lengths of the trunk: how far above the shoulders a jaw is, and how far aside the room. */
const JAW = { up: 0.34, aside: 0.45, radius: 0.07 };
const AROUND = [-1, -0.5, 0, 0.5, 1];

/**
 * How much the place of the head differs from what is beside it, from 0 to 1. Above clothes that are
 * laid out like a body there is only more of the bed. Null if the frame ends below it.
 */
export function headContrast({ pixels, width, height }: Picture, shoulders: Point, hips: Point) {
  const [across, down] = [hips.x - shoulders.x, hips.y - shoulders.y];
  const colourAt = (aside: number) => {
    const places = AROUND.flatMap(row =>
      AROUND.flatMap(column => {
        const [up, right] = [JAW.up + row * JAW.radius, aside + column * JAW.radius];
        const x = Math.floor(shoulders.x - up * across + right * down);
        const y = Math.floor(shoulders.y - up * down - right * across);
        return x >= 0 && y >= 0 && x < width && y < height ? [(y * width + x) * 3] : [];
      }),
    );
    const mean = (channel: number) =>
      places.reduce((sum, at) => sum + pixels[at + channel]!, 0) / places.length;
    return places.length > 0 ? [0, 1, 2].map(mean) : null;
  };
  const head = colourAt(0);
  if (!head) return null;
  const differences = [colourAt(-JAW.aside), colourAt(JAW.aside)].flatMap(
    beside =>
      beside?.map(
        (value, channel) => Math.abs(value - head[channel]!) / (value + head[channel]! + 1),
      ) ?? [],
  );
  return differences.reduce((sum, each) => sum + each, 0) / (differences.length || 1);
}
