import type { BodyPart } from '@lookbook/core/api/recognition';
import {
  AT,
  bodyIn,
  CELL_BYTES,
  HALVES,
  MEDIAN,
  PART_CELLS,
  QUANTILES,
  type Signature,
} from './signature';

/** Colour tells clothes apart better than brightness, which every fold and shadow changes. */
export const COLOUR_WEIGHT = 2.5;
/** The most that light may explain: half as bright again, and a warm lamp against daylight. */
const MOST_LIGHT = { brighter: 35, warmer: 8 };
/** Warm light adds this much yellowness for each step of redness. */
const YELLOW_A_STEP = 1.5;
/** Light is an explanation with a price, or a grey shirt would be a white one. */
const LIGHT_COST = 0.2;
/** Two photos that share only a few cells have had fewer chances to differ. */
const UNSEEN_COST = 0.15;

const clamp = (value: number, most: number) => Math.min(Math.max(value, -most), most);

/** What would have to be added to all of `b` to light it like `a`. */
function lightBetween(cells: number[], a: Uint8Array, b: Uint8Array) {
  let shared = 0;
  let brighter = 0;
  let warmer = 0;
  for (const cell of cells) {
    const at = cell * CELL_BYTES;
    const weight = Math.min(a[at + AT.seen]!, b[at + AT.seen]!);
    const middle = at + MEDIAN;
    const redder = a[middle + AT.redness]! - b[middle + AT.redness]!;
    const yellower = a[middle + AT.yellowness]! - b[middle + AT.yellowness]!;
    shared += weight;
    brighter += weight * (a[middle + AT.brightness]! - b[middle + AT.brightness]!);
    warmer += (weight * (redder + YELLOW_A_STEP * yellower)) / (1 + YELLOW_A_STEP ** 2);
  }
  return {
    shared,
    brighter: clamp(brighter / shared, MOST_LIGHT.brighter),
    warmer: clamp(warmer / shared, MOST_LIGHT.warmer),
  };
}

function apart(a: Uint8Array, b: Uint8Array, start: number, count: number, light: number): number {
  let sum = 0;
  for (let at = start; at < start + count; at++) sum += Math.abs(a[at]! - b[at]! - light);
  return sum / count;
}

/**
 * Within a section, roots are averaged, so that a phone or a bag over one cell counts for little.
 * Between sections squares are, so that the same top with other trousers is another outfit.
 */
function distanceOver(cells: number[], sections: number[][], a: Uint8Array, b: Uint8Array): number {
  const { shared, brighter, warmer } = lightBetween(cells, a, b);
  if (shared === 0) return Infinity;
  let squares = 0;
  for (const section of sections) {
    let roots = 0;
    let seen = 0;
    for (const cell of section) {
      const at = cell * CELL_BYTES;
      const weight = Math.min(a[at + AT.seen]!, b[at + AT.seen]!);
      if (weight === 0) continue;
      const colour =
        apart(a, b, at + AT.redness, QUANTILES.length, warmer) +
        apart(a, b, at + AT.yellowness, QUANTILES.length, YELLOW_A_STEP * warmer);
      const shade = apart(a, b, at + AT.brightness, QUANTILES.length, brighter);
      const texture = apart(a, b, at + AT.texture, 2, 0);
      roots += weight * Math.sqrt(shade + COLOUR_WEIGHT * colour + texture);
      seen += weight;
    }
    const difference = seen && (roots / seen) * (roots / seen);
    squares += seen * difference * difference;
  }
  const light = Math.abs(brighter) + COLOUR_WEIGHT * (1 + YELLOW_A_STEP) * Math.abs(warmer);
  const unseen = 1 - shared / (255 * cells.length);
  return (Math.sqrt(squares / shared) + LIGHT_COST * light) * (1 + UNSEEN_COST * unseen);
}

/** Roughly how far apart two outfits are that nobody would mistake for each other. */
export const UNRELATED = 80;

/** Most of a frame may be the same bed, so no cell's difference is played down. */
const EACH_CELL = PART_CELLS.body.map(cell => [cell]);

/** 0 for the same picture. A body is infinitely far from a frame with nothing like a body in it. */
export function outfitDistance(a: Signature, b: Signature): number {
  if (!a.hasPerson && !b.hasPerson)
    return distanceOver(PART_CELLS.body, EACH_CELL, a.cells, b.cells);
  const first = bodyIn(a);
  const second = bodyIn(b);
  return first && second ? distanceOver(PART_CELLS.body, HALVES, first, second) : Infinity;
}

/** Infinite unless both photos show that part of a body. */
export function partDistance(part: BodyPart, a: Signature, b: Signature): number {
  const cells = PART_CELLS[part];
  return a.hasPerson && b.hasPerson ? distanceOver(cells, [cells], a.cells, b.cells) : Infinity;
}
