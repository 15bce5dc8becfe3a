import { CELLS, GRID, LIMBS } from '../matching/signature';
import { between, type Body, JOINTS } from './find-body';
import type { Picture, Point } from './picture';

/** A picture cut into the cells of a signature. */
export interface Cut {
  /** For each cell, the places of its pixels in the picture. */
  cells: number[][];
  /** How many pixels a cell needs to count in full. */
  enough: number;
  /** Over how many pixels texture is measured, so that it does not depend on the distance. */
  grain: number;
}

/** A line with flesh around it. What lies along a bone with no limb is not clothing. */
interface Bone {
  from: Point;
  to: Point;
  radius: number;
  limb?: { first: number; cells: number };
}

/** The edge of a mask has some of the room in it. */
const SURELY_PERSON = 230;
/** The edge of a flat-lay is the bed or the floor. */
const FRAME_MARGIN = 0.12;

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
const noCells = () => Array.from({ length: CELLS }, (): number[] => []);

function skeletonOf(body: Body) {
  type Joint = keyof typeof JOINTS;
  const at = (joint: Joint, side: 0 | 1) => body.landmark(JOINTS[joint][side]);
  const trunk = { from: between(body, 'shoulder'), to: between(body, 'hip') };
  const length = distance(trunk.from, trunk.to);
  const pair = (from: Joint, to: Joint, radius: number, limb?: Bone['limb']) =>
    ([0, 1] as const).map(side => ({
      from: at(from, side),
      to: at(to, side),
      radius: radius * length,
      limb,
    }));
  const arms = [
    ...pair('shoulder', 'elbow', 0.1, LIMBS.upperArm),
    ...pair('elbow', 'wrist', 0.1, LIMBS.forearm),
    ...pair('wrist', 'finger', 0.1),
  ];
  const aboveHips = [...arms, { ...trunk, radius: 0.3 * length, limb: LIMBS.trunk }];
  const belowHips = [
    ...arms,
    ...pair('hip', 'knee', 0.2, LIMBS.thigh),
    ...pair('knee', 'ankle', 0.2, LIMBS.shin),
    ...pair('ankle', 'toe', 0.2, LIMBS.foot),
  ];
  return { aboveHips, belowHips, trunk, length };
}

/** 0 level with the bone's start, and 1 level with its end. */
function along({ from, to }: Pick<Bone, 'from' | 'to'>, x: number, y: number): number {
  const across = to.x - from.x;
  const down = to.y - from.y;
  return ((x - from.x) * across + (y - from.y) * down) / (across * across + down * down || 1);
}

/** The cell of the bone that is nearest for its thickness. */
function cellAt(bones: Bone[], x: number, y: number): number | undefined {
  let nearest = Infinity;
  let cell: number | undefined;
  for (const bone of bones) {
    const { from, to, radius, limb } = bone;
    const share = Math.min(Math.max(along(bone, x, y), 0), 0.999);
    const across = from.x + (to.x - from.x) * share - x;
    const down = from.y + (to.y - from.y) * share - y;
    const away = (across * across + down * down) / (radius * radius);
    if (away >= nearest) continue;
    nearest = away;
    cell = limb && limb.first + Math.floor(share * limb.cells);
  }
  return cell;
}

/** Nothing above the shoulders is taken: clothes are compared, never faces. */
export function cutBody({ width, height }: Picture, body: Body): Cut {
  const { aboveHips, belowHips, trunk, length } = skeletonOf(body);
  const cells = noCells();
  for (let y = 0.5, at = 0; y < height; y++) {
    for (let x = 0.5; x < width; x++, at++) {
      const down = along(trunk, x, y);
      if (down < 0 || body.mask[at]! < SURELY_PERSON) continue;
      const cell = cellAt(down < 1 ? aboveHips : belowHips, x, y);
      if (cell !== undefined) cells[cell]!.push(at);
    }
  }
  return { cells, enough: 0.05 * length * length, grain: length / 40 };
}

export function cutFrame({ width, height }: Picture): Cut {
  const step = (place: number, size: number) =>
    Math.floor((GRID * ((place + 0.5) / size - FRAME_MARGIN)) / (1 - 2 * FRAME_MARGIN));
  const cells = noCells();
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const column = step(x, width);
      const row = step(y, height);
      if (column >= 0 && column < GRID && row >= 0 && row < GRID)
        cells[row * GRID + column]!.push(at);
    }
  }
  return { cells, enough: 1, grain: Math.max(width, height) / 128 };
}
