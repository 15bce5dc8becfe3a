import type { BodyPart, Regions } from '../api/recognition';
import type { Crop } from '../crop';
import type { PieceCategory } from '../garments/categories';
import type { OwnedPiece } from '../insights/pieces';
import { compareText } from '../text';
import type { WornLook } from '../wears/worn-look';
import { categoryOf, type PieceRecords } from './wardrobe';

/** A bag or an accessory can be anywhere on a body. */
const WORN_ON: Partial<Record<PieceCategory, BodyPart>> = {
  top: 'torso',
  outerwear: 'torso',
  bottom: 'legs',
  dress: 'body',
  shoes: 'feet',
};

export const partFor = (category: PieceCategory | null): BodyPart | undefined =>
  category ? WORN_ON[category] : undefined;

/** Where a garment of that category sits, if the photo shows it. */
export function regionFor(category: PieceCategory | null, regions: Regions): Crop | null {
  const part = partFor(category);
  if (part !== 'body') return part ? regions[part] : null;
  const { torso, legs } = regions;
  if (!torso || !legs) return torso;
  const [x, y] = [Math.min(torso.x, legs.x), Math.min(torso.y, legs.y)];
  const right = Math.max(torso.x + torso.width, legs.x + legs.width);
  const bottom = Math.max(torso.y + torso.height, legs.y + legs.height);
  return { x, y, width: right - x, height: bottom - y };
}

/** In wears, so that each outweighs any number of those and of the next. */
const COST = { flatLay: 1e8, layer: 1e6 };

/** The Looks likeliest to show it well: selfies, with no coat over it, the most worn first. */
export function looksShowing<L extends WornLook>(
  piece: OwnedPiece<L>,
  records: PieceRecords,
  limit: number,
): L[] {
  const category = categoryOf(piece.name, records);
  const isUnderneath = category === 'top' || category === 'dress';
  const layersOver = ({ pieces }: L) =>
    pieces.filter(name => ['outerwear', category].includes(categoryOf(name, records))).length - 1;
  // A staple is in hundreds of Looks, so only the leaders are kept and weighed in full.
  const leaders: { look: L; cost: number }[] = [];
  for (const look of piece.looks) {
    const bar = leaders[limit - 1]?.cost ?? Infinity;
    let cost = (look.kind === 'selfie' ? 0 : COST.flatLay) - look.wearCount;
    if (isUnderneath && cost <= bar) cost += COST.layer * layersOver(look);
    if (cost > bar) continue;
    leaders.push({ look, cost });
    leaders.sort((a, b) => a.cost - b.cost || compareText(a.look.id, b.look.id)).splice(limit);
  }
  return leaders.map(({ look }) => look);
}

const within = (start: number, length: number) => Math.min(Math.max(start, 0), 1 - length);

/** Of the height gained, the share that goes above. More would bring a chin into a shirt's picture. */
const GROWN_UPWARDS = 0.2;

/** Grows a part towards a frame's shape, as far as the photo goes. Ratios are width over height. */
export function grownTo(crop: Crop, photoRatio: number, frameRatio: number): Crop {
  const shape = frameRatio / photoRatio;
  const width = Math.min(1, Math.max(crop.width, crop.height * shape));
  const height = Math.min(1, Math.max(crop.height, crop.width / shape));
  return {
    x: within(crop.x - (width - crop.width) / 2, width),
    y: within(crop.y - (height - crop.height) * GROWN_UPWARDS, height),
    width,
    height,
  };
}

/** In fractions of a photo. */
export type Point = Pick<Crop, 'x' | 'y'>;

/** A crop of that size with its middle at that point, or as near as the photo allows. */
export const centredOn = ({ width, height }: Omit<Crop, keyof Point>, { x, y }: Point): Crop => ({
  ...{ x: within(x - width / 2, width), y: within(y - height / 2, height) },
  ...{ width, height },
});

/** The share of a flat-lay that such a piece usually covers. */
const USUAL_AREA = {
  top: 0.2,
  outerwear: 0.26,
  bottom: 0.26,
  dress: 0.36,
  shoes: 0.1,
  bag: 0.1,
  accessory: 0.06,
};
const UPRIGHT = 3 / 4;

/** A first frame for the garment that was tapped. */
export function cropAround(tap: Point, category: PieceCategory | null, photoRatio: number): Crop {
  const area = USUAL_AREA[category ?? 'top'];
  const width = Math.sqrt((area * UPRIGHT) / photoRatio);
  return centredOn({ width: Math.min(1, width), height: Math.min(1, area / width) }, tap);
}
