import { clamp } from './numbers';

/** A part of a photo, in fractions of its width and height. */
export interface Crop {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Size {
  width: number;
  height: number;
}

export const WHOLE_PHOTO: Crop = { x: 0, y: 0, width: 1, height: 1 };

export const EDGES = ['top', 'bottom', 'left', 'right'] as const;
export type Edge = (typeof EDGES)[number];

const SMALLEST = 0.1;

function movedSpan(start: number, length: number, by: number, first: boolean, last: boolean) {
  const end = start + length;
  if (first && last) return [clamp(start + by, 0, 1 - length), length] as const;
  const from = first ? clamp(start + by, 0, end - SMALLEST) : start;
  const to = last ? clamp(end + by, start + SMALLEST, 1) : end;
  return [from, to - from] as const;
}

/** Moves those edges right and down, within the photo. All four move the crop as a whole. */
export function moveEdges(crop: Crop, edges: readonly Edge[], dx: number, dy: number): Crop {
  const moves = (edge: Edge) => edges.includes(edge);
  const [x, width] = movedSpan(crop.x, crop.width, dx, moves('left'), moves('right'));
  const [y, height] = movedSpan(crop.y, crop.height, dy, moves('top'), moves('bottom'));
  return { x, y, width, height };
}

/** Moves one edge inwards, or with a negative step outwards. */
export function trimEdge(crop: Crop, edge: Edge, step: number): Crop {
  const by = edge === 'top' || edge === 'left' ? step : -step;
  return moveEdges(crop, [edge], by, by);
}

/** The same part of the photo after a clockwise quarter turn. */
export const turnCrop = ({ x, y, width, height }: Crop): Crop => ({
  x: 1 - y - height,
  y: x,
  width: height,
  height: width,
});

export const turnedSize = ({ width, height }: Size, turns: number): Size =>
  turns % 2 ? { width: height, height: width } : { width, height };

/** In whole pixels, never empty and never past the photo. */
export function cropInPixels(crop: Crop, size: Size): Crop {
  const span = (start: number, length: number, whole: number) => {
    const from = clamp(Math.round(start * whole), 0, whole - 1);
    return [from, clamp(Math.round((start + length) * whole) - from, 1, whole - from)] as const;
  };
  const [x, width] = span(crop.x, crop.width, size.width);
  const [y, height] = span(crop.y, crop.height, size.height);
  return { x, y, width, height };
}
