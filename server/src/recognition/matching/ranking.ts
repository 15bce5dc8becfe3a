import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { BodyPart, RankedLook } from '@lookbook/core/api/recognition';
import { outfitDistance, partDistance, UNRELATED } from './distance';
import type { Signature } from './signature';

export interface ComparedPhoto {
  key: string;
  lookId: string;
  byStylist: boolean;
  signature: Signature;
}

/** A whole frame is mostly the bed or the floor, so its nearest may be nothing like it. */
export const CLOSE_FRAMES = 0.6 * UNRELATED;

/** Each Look by its nearest photo, best first. */
function rank(photos: ComparedPhoto[], distances: ArrayLike<number>): RankedLook[] {
  const nearest = new Map<string, { photo: ComparedPhoto; distance: number }>();
  photos.forEach((photo, index) => {
    const distance = distances[index]!;
    if (distance < (nearest.get(photo.lookId)?.distance ?? Infinity))
      nearest.set(photo.lookId, { photo, distance });
  });
  return [...nearest.values()]
    .sort((a, b) => a.distance - b.distance || (a.photo.lookId < b.photo.lookId ? -1 : 1))
    .map(({ photo, distance }) => ({
      lookId: photo.lookId,
      imageKey: photo.key,
      score: Math.round(1000 * Math.exp(-distance / UNRELATED)) / 1000,
    }));
}

export function rankByOutfit(signature: Signature, photos: ComparedPhoto[]): RankedLook[] {
  const distances = photos.map(({ signature: other }) => {
    const distance = outfitDistance(signature, other);
    return (signature.hasPerson && other.hasPerson) || distance < CLOSE_FRAMES
      ? distance
      : Infinity;
  });
  return rank(photos, distances);
}

/** By the nearest of the examples, since one jacket is worn both open and closed. */
export async function rankByPart(part: BodyPart, examples: Signature[], photos: ComparedPhoto[]) {
  const distances = new Float64Array(photos.length).fill(Infinity);
  for (const example of examples) {
    photos.forEach(({ signature }, index) => {
      distances[index] = Math.min(distances[index]!, partDistance(part, example, signature));
    });
    await letOthersIn();
  }
  return rank(photos, distances);
}
