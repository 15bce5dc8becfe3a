import type { BodyPart, Regions } from '@lookbook/core/api/recognition';
import sharp from 'sharp';
import { LIMBS, PART_CELLS, type Signature } from '../matching/signature';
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

/** As shares of the part's longer side. The room above takes in a collar, a waistband or a boot. */
const MARGINS: Record<BodyPart, { above: number; around: number }> = {
  torso: { above: 0.2, around: 0.06 },
  legs: { above: 0.15, around: 0.04 },
  feet: { above: 0.3, around: 0.15 },
  body: { above: 0.03, around: 0.03 },
};

const fraction = (pixels: number, of: number) =>
  Math.round(Math.min(Math.max(pixels / of, 0), 1) * 1000) / 1000;

/** The box around those pixels, but for a few strays. */
function regionAround({ width, height }: Picture, places: number[], part: BodyPart) {
  const strays = Math.floor(places.length * 0.002);
  const extent = (values: Uint16Array) =>
    [values.sort()[strays]!, values.at(-1 - strays)! + 1] as const;
  const [left, right] = extent(new Uint16Array(places.map(at => at % width)));
  const [top, bottom] = extent(new Uint16Array(places.map(at => at / width)));
  const size = Math.max(right - left, bottom - top);
  const [above, room] = [MARGINS[part].above * size, MARGINS[part].around * size];
  const [x, y] = [fraction(left - room, width), fraction(top - above, height)];
  return {
    x,
    y,
    width: Math.min(fraction(right + room - x * width, width), 1 - x),
    height: Math.min(fraction(bottom + room - y * height, height), 1 - y),
  };
}

/** A forearm may hang by the thigh or hold a phone, so it does not say where the top is. */
const isSteady = (cell: number) => cell !== LIMBS.forearm.first;

function regionsOf(picture: Picture, { cells, enough }: Cut, mask: Uint8Array): Regions {
  const person: number[] = [];
  mask.forEach((share, at) => share > 127 && person.push(at));
  const regionOf = (part: BodyPart) => {
    const shown = PART_CELLS[part].filter(cell => cells[cell]!.length > enough * 0.2);
    // A sliver of thigh at the frame's edge is no picture of the trousers.
    if (shown.length < (part === 'body' ? 1 : PART_CELLS[part].length / 2)) return null;
    const places = part === 'body' ? person : shown.filter(isSteady).flatMap(cell => cells[cell]!);
    return regionAround(picture, places, part);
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
  if (!body?.isPerson) {
    const cuts = body ? [cutFrame(picture), cutBody(picture, body)] : [cutFrame(picture)];
    const cells = Buffer.concat(cuts.map(cut => describe(picture, cut)));
    const regions = { torso: null, legs: null, feet: null, body: null };
    return { hasPerson: false, cells, regions, mask: null };
  }
  const cut = cutBody(picture, body);
  const cells = describe(picture, cut);
  const raw = { width: picture.width, height: picture.height, channels: 1 } as const;
  const mask = await sharp(body.mask, { raw }).webp({ quality: 50, effort: 2 }).toBuffer();
  return { hasPerson: true, cells, regions: regionsOf(picture, cut, body.mask), mask };
}
