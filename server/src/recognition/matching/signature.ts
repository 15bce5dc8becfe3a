// What is kept of a photo for comparing it. Stored readings follow this layout, so a change to it
// comes with a migration that deletes them.
import type { BodyPart } from '@lookbook/core/api/recognition';

/**
 * A body is cut into cells along its bones, so that a raised arm or a step moves no cloth from one
 * cell to another. Left and right share their cells, since a mirror swaps them.
 */
export const LIMBS = {
  trunk: { first: 0, cells: 5 },
  upperArm: { first: 5, cells: 2 },
  forearm: { first: 7, cells: 1 },
  thigh: { first: 8, cells: 4 },
  shin: { first: 12, cells: 3 },
  foot: { first: 15, cells: 1 },
} as const;

/** A photo with no person is cut into a grid of as many cells. */
export const GRID = 4;
export const CELLS = GRID * GRID;

const cellsFrom = (first: number, end: number) =>
  Array.from({ length: end - first }, (_, index) => first + index);

/** The trunk's lowest cell is in neither half: a waistband or a hem may be there. */
export const PART_CELLS: Record<BodyPart, number[]> = {
  torso: [
    ...cellsFrom(0, LIMBS.trunk.cells - 1),
    ...cellsFrom(LIMBS.upperArm.first, LIMBS.thigh.first),
  ],
  legs: cellsFrom(LIMBS.thigh.first, LIMBS.foot.first),
  feet: [LIMBS.foot.first],
  body: cellsFrom(0, CELLS),
};

/** Above the hips and below them. */
export const HALVES = [cellsFrom(0, LIMBS.thigh.first), cellsFrom(LIMBS.thigh.first, CELLS)];

export const QUANTILES = [0.1, 0.3, 0.5, 0.7, 0.9];
export const MEDIAN = 2;

/**
 * Where a cell's bytes begin. `seen` is how much of it the photo shows. The three colour channels
 * hold the quantiles of logarithms, so that a change of light adds the same to every cell.
 * `texture` is how much brightness varies across the cloth and down it.
 */
export const AT = { seen: 0, brightness: 1, redness: 6, yellowness: 11, texture: 16 } as const;
export const CELL_BYTES = 18;
/** How many steps of a byte make one unit of a logarithm. */
export const STEPS = 80;

export interface Signature {
  hasPerson: boolean;
  /** Of the body, or else of the frame. A shape that might be a body follows its frame. */
  cells: Uint8Array;
}

export function bodyIn({ hasPerson, cells }: Signature): Uint8Array | undefined {
  if (hasPerson) return cells;
  return cells.length > CELLS * CELL_BYTES ? cells.subarray(CELLS * CELL_BYTES) : undefined;
}
