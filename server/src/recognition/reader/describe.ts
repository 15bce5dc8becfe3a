import { AT, CELL_BYTES, CELLS, QUANTILES, STEPS } from '../matching/signature';
import type { Cut } from './cells';
import type { Picture } from './picture';

/** Added before the logarithm, or the noise in black cloth would count as colour. */
const BLACK_LEVEL = 16;
const LOGS = Float32Array.from(
  { length: 256 },
  (_, value) => STEPS * Math.log(1 + value / BLACK_LEVEL),
);
const NEUTRAL = 128;
/** A cell's quantiles are as good from this many pixels as from all. */
const MOST_SAMPLES = 2000;

function quantilesOf(places: number[], channel: (at: number) => number): number[] {
  const values = new Float32Array(places.map(channel)).sort();
  return QUANTILES.map(share => values[Math.floor(share * values.length)]!);
}

/** The bytes of a signature. */
export function describe({ pixels, width }: Picture, { cells, enough, grain }: Cut): Uint8Array {
  const log = (at: number, channel: number) => LOGS[pixels[at * 3 + channel]!]!;
  const brightness = (at: number) => (log(at, 0) + log(at, 1) + log(at, 2)) / 3;
  const redness = (at: number) => NEUTRAL + log(at, 0) - log(at, 1);
  const yellowness = (at: number) => NEUTRAL + (log(at, 0) + log(at, 1)) / 2 - log(at, 2);

  const taken = new Uint8Array(pixels.length / 3);
  for (const cell of cells) for (const at of cell) taken[at] = 1;
  const reach = Math.max(1, Math.round(grain));
  function texture(places: number[], step: number): number {
    const inside = places.filter(at => taken[at + step]);
    const change = (at: number) => Math.abs(brightness(at) - brightness(at + step));
    return inside.reduce((sum, at) => sum + change(at), 0) / (inside.length || 1);
  }

  const bytes = new Uint8ClampedArray(CELLS * CELL_BYTES);
  cells.forEach((all, index) => {
    const seen = Math.min(all.length / enough, 1);
    if (!(seen > 0.2)) return;
    const stride = Math.ceil(all.length / MOST_SAMPLES);
    const places = all.filter((_, order) => order % stride === 0);
    const cell = bytes.subarray(index * CELL_BYTES);
    cell[AT.seen] = seen * 255;
    cell.set(quantilesOf(places, brightness), AT.brightness);
    cell.set(quantilesOf(places, redness), AT.redness);
    cell.set(quantilesOf(places, yellowness), AT.yellowness);
    cell.set([texture(places, reach), texture(places, reach * width)], AT.texture);
  });
  return new Uint8Array(bytes.buffer);
}
