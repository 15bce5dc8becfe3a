import type { BodyPart, Regions } from '@lookbook/core/api/recognition';
import sharp from 'sharp';
import { PART_CELLS, type Signature } from '../matching/signature';
import { type Cut, cutBody, cutFrame } from './cells';
import { describe } from './describe';
import { findBody } from './find-body';
import type { Models } from './models';
import { decode, type Picture } from './picture';

/** All that is kept of a photo. */
export interface Reading extends Signature {
  regions: Regions;
  /** A small grey WebP in the photo's proportions, white on the person. */
  mask: Uint8Array | null;
}

/** Added on each side, as a share of the part's longer side. The torso's takes in the collar. */
const MARGINS: Record<BodyPart, number> = { torso: 0.16, legs: 0.06, feet: 0.2, body: 0.03 };

const fraction = (pixels: number, of: number) =>
  Math.round(Math.min(Math.max(pixels / of, 0), 1) * 1000) / 1000;

/** The box around those pixels, but for a few strays. */
function regionAround({ width, height }: Picture, places: number[], margin: number) {
  const strays = Math.floor(places.length * 0.002);
  const extent = (values: Uint16Array) =>
    [values.sort()[strays]!, values.at(-1 - strays)! + 1] as const;
  const [left, right] = extent(Uint16Array.from(places.map(at => at % width)));
  const [top, bottom] = extent(Uint16Array.from(places.map(at => at / width)));
  const room = margin * Math.max(right - left, bottom - top);
  const [x, y] = [fraction(left - room, width), fraction(top - room, height)];
  return {
    x,
    y,
    width: Math.min(fraction(right + room - x * width, width), 1 - x),
    height: Math.min(fraction(bottom + room - y * height, height), 1 - y),
  };
}

function regionsOf(picture: Picture, { cells, enough }: Cut, mask: Uint8Array): Regions {
  const person: number[] = [];
  mask.forEach((share, at) => share > 127 && person.push(at));
  const regionOf = (part: BodyPart) => {
    const shown = PART_CELLS[part].filter(cell => cells[cell]!.length > enough * 0.2);
    // A sliver of thigh at the frame's edge is no picture of the trousers.
    if (shown.length < (part === 'body' ? 1 : PART_CELLS[part].length / 2)) return null;
    const places = part === 'body' ? person : shown.flatMap(cell => cells[cell]!);
    return regionAround(picture, places, MARGINS[part]);
  };
  return {
    torso: regionOf('torso'),
    legs: regionOf('legs'),
    feet: regionOf('feet'),
    body: regionOf('body'),
  };
}

export async function readPhoto(models: Models, photo: Uint8Array): Promise<Reading> {
  const picture = await decode(photo);
  const body = await findBody(models, picture);
  const cut = body ? cutBody(picture, body) : cutFrame(picture);
  const cells = describe(picture, cut);
  if (!body) {
    const regions = { torso: null, legs: null, feet: null, body: null };
    return { hasPerson: false, cells, regions, mask: null };
  }
  const raw = { width: picture.width, height: picture.height, channels: 1 } as const;
  const mask = await sharp(body.mask, { raw }).webp({ quality: 50, effort: 2 }).toBuffer();
  return { hasPerson: true, cells, regions: regionsOf(picture, cut, body.mask), mask };
}
