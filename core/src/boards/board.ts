import { clamp } from '../numbers';

/** What the app's board and the server's picture agree on. Lengths are in board widths. */
export const BOARD = {
  items: 8,
  /** Width over height, as a lookbook's tile has it. */
  ratio: 2 / 3,
  ground: '#EEE6DF',
  /** Room around a garment for its white edge and its shadow. */
  halo: 0.05,
  narrowest: 0.02,
} as const;

/** A garment's top left corner and width, in fractions of the board. Its height follows. */
export interface Place {
  x: number;
  y: number;
  width: number;
}

/** The least that resizing leaves of a garment's longer side. */
const SMALLEST = 0.12;

/** In fractions of the board. A ratio is the garment's width over its height. */
export const heightAt = (width: number, ratio: number) => (width / ratio) * BOARD.ratio;

/** The nearest place at which all of the garment is on the board. */
export function onBoard({ x, y, width: wanted }: Place, ratio: number): Place {
  const width = Math.max(BOARD.narrowest, Math.min(wanted, 1, ratio / BOARD.ratio));
  const lowest = Math.max(0, 1 - heightAt(width, ratio));
  return { x: clamp(x, 0, 1 - width), y: clamp(y, 0, lowest), width };
}

export const moved = (place: Place, ratio: number, dx: number, dy: number): Place =>
  onBoard({ ...place, x: place.x + dx, y: place.y + dy }, ratio);

/** Grows or shrinks it about its middle. */
export function resized(place: Place, ratio: number, factor: number): Place {
  const least = Math.min(place.width, SMALLEST * Math.min(1, ratio));
  const { width } = onBoard({ ...place, width: Math.max(least, place.width * factor) }, ratio);
  const gained = width - place.width;
  return moved({ ...place, width }, ratio, -gained / 2, -heightAt(gained, ratio) / 2);
}
