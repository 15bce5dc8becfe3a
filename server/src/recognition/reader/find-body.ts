import { headContrast } from './head';
import { type Models, SIDE } from './models';
import {
  cutSquare,
  fromSquare,
  type Picture,
  type Point,
  sampler,
  type Square,
  toSquare,
} from './picture';

/** The pose model's landmarks that come as a left and a right one. */
export const JOINTS = {
  ear: [7, 8],
  shoulder: [11, 12],
  elbow: [13, 14],
  wrist: [15, 16],
  finger: [19, 20],
  hip: [23, 24],
  knee: [25, 26],
  ankle: [27, 28],
  toe: [31, 32],
} as const;

const LANDMARKS = 39;
const VALUES_A_LANDMARK = 5;
/** Two more landmarks say where the model would like its next square: the middle, and the top. */
const NEXT = { centre: 33, top: 34, margin: 1.25 };
const MOST_PASSES = 3;
const LEAST_PERSON_SHARE = 0.01;
/** The model says "present" of a jacket on a bed too, but cannot tell where its joints are. */
const LEAST_SHARPNESS = 0.5;
/** It half can on an outfit that is laid out like a body, so short of this there must be a head. */
const SURE_SHARPNESS = 0.7;
const LEAST_HEAD_CONTRAST = 0.15;
/** Below `LEAST_SHARPNESS` and down to this, it may yet be a person in poor light. */
const DOUBTFUL_SHARPNESS = 0.4;
/** A body is about this many times as tall as it is wide at the chest, arms included. */
const TALLNESS = 3.6;

export interface Body {
  /** False for a shape that is more likely clothes laid out. */
  isPerson: boolean;
  /** In pixels of the picture. One that the photo does not show is the model's guess. */
  landmark: (index: number) => Point;
  /** For each pixel of the picture, from 0 to 255, how surely it is the person. */
  mask: Uint8Array;
}

const sigmoid = (value: number) => 1 / (1 + Math.exp(-value));

/** Where all but the outermost of what was counted lies, as fractions. */
function spanOf(counts: Uint32Array, total: number) {
  let sum = 0;
  const sums = counts.map(count => (sum += count));
  const start = sums.findIndex(each => each > total * 0.005) / SIDE;
  const end = (sums.findIndex(each => each >= total * 0.995) + 1) / SIDE;
  return { start, end, length: end - start };
}

async function roughSquare({ segmenter }: Models, picture: Picture): Promise<Square> {
  const { width, height } = picture;
  const whole = {
    centre: { x: width / 2, y: height / 2 },
    side: Math.max(width, height),
    angle: 0,
  };
  const [mask] = await segmenter(cutSquare(picture, whole, SIDE));
  const [columns, rows] = [new Uint32Array(SIDE), new Uint32Array(SIDE)];
  let total = 0;
  mask!.forEach((share, at) => {
    if (share <= 0.5) return;
    columns[at % SIDE]!++;
    rows[Math.floor(at / SIDE)]!++;
    total++;
  });
  if (total < LEAST_PERSON_SHARE * SIDE * SIDE) return whole;
  const [across, down] = [spanOf(columns, total), spanOf(rows, total)];
  // The model squeezes a whole body into its square, so leave room for what the frame cuts off.
  const isCutOff = fromSquare(whole)(0.5, down.end).y > height * 0.97;
  const widths = rows.filter(count => count > 0).sort();
  const byWidth = (TALLNESS * widths[Math.floor(widths.length * 0.6)]!) / SIDE;
  const tall = isCutOff ? Math.min(Math.max(byWidth, down.length), 2 * down.length) : down.length;
  return {
    centre: fromSquare(whole)(across.start + across.length / 2, down.start + tall / 2),
    side: Math.max(across.length, tall) * whole.side * 1.35,
    angle: 0,
  };
}

/** How clearly the heat map of each joint has a peak, on average. */
function sharpnessOf(heatMaps: Float32Array): number {
  const { ear, shoulder, elbow, wrist, hip, knee } = JOINTS;
  const peaks = [ear, shoulder, elbow, wrist, hip, knee].flat().map(joint => {
    let peak = -Infinity;
    for (let at = joint; at < heatMaps.length; at += LANDMARKS)
      peak = Math.max(peak, heatMaps[at]!);
    return sigmoid(peak);
  });
  return peaks.reduce((sum, peak) => sum + peak) / peaks.length;
}

async function lookAt({ pose }: Models, picture: Picture, square: Square) {
  const [points, presence, mask, heatMaps] = await pose(cutSquare(picture, square, SIDE));
  const place = fromSquare(square);
  const landmark = (index: number) => {
    const at = index * VALUES_A_LANDMARK;
    return place(points![at]! / SIDE, points![at + 1]! / SIDE);
  };
  return {
    square,
    landmark,
    mask: mask!,
    presence: presence![0]!,
    sharpness: sharpnessOf(heatMaps!),
  };
}

type Sighting = Awaited<ReturnType<typeof lookAt>>;

/** The middle between a left and a right joint. */
export function between({ landmark }: Pick<Body, 'landmark'>, joint: keyof typeof JOINTS): Point {
  const [left, right] = [landmark(JOINTS[joint][0]), landmark(JOINTS[joint][1])];
  return { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 };
}

function isPerson(picture: Picture, sighting: Sighting): boolean {
  const { presence, sharpness } = sighting;
  if (presence < 0.5 || sharpness < LEAST_SHARPNESS) return false;
  if (sharpness > SURE_SHARPNESS) return true;
  const contrast = headContrast(picture, between(sighting, 'shoulder'), between(sighting, 'hip'));
  return contrast === null || contrast > LEAST_HEAD_CONTRAST;
}

function nextSquare({ landmark }: Sighting): Square {
  const [centre, top] = [landmark(NEXT.centre), landmark(NEXT.top)];
  const side = 2 * NEXT.margin * Math.hypot(top.x - centre.x, top.y - centre.y);
  return { centre, side, angle: Math.atan2(top.x - centre.x, centre.y - top.y) };
}

function maskOver({ width, height }: Picture, { square, mask }: Sighting): Uint8Array {
  const locate = toSquare(square);
  const maskAt = sampler(mask.map(sigmoid), SIDE, SIDE);
  const over = new Uint8Array(width * height);
  for (let at = 0; at < over.length; at++) {
    const { x, y } = locate((at % width) + 0.5, Math.floor(at / width) + 0.5);
    over[at] = Math.round(255 * maskAt(x * SIDE, y * SIDE));
  }
  return over;
}

/** The model is exact only on a square that it chose itself, so it looks until that settles. */
export async function findBody(models: Models, picture: Picture): Promise<Body | null> {
  let square = await roughSquare(models, picture);
  let best: Sighting | undefined;
  let guess: Sighting | undefined;
  for (let pass = 1; pass <= MOST_PASSES; pass++) {
    const sighting = await lookAt(models, picture, square);
    // The first square is a guess, and what the model sees in it counts only when it is clear.
    const counts = pass > 1 || sighting.sharpness > SURE_SHARPNESS;
    if (counts && isPerson(picture, sighting)) best = sighting;
    if (sighting.presence > 0.5 && sighting.sharpness > DOUBTFUL_SHARPNESS) guess = sighting;
    const next = nextSquare(sighting);
    const settled = best === sighting && Math.abs(next.side / square.side - 1) < 0.05;
    if (pass > 1 && settled) break;
    square = next;
  }
  const found = best ?? guess;
  if (!found) return null;
  return { isPerson: found === best, landmark: found.landmark, mask: maskOver(picture, found) };
}
