import { createHash } from 'node:crypto';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { Lru } from 'toad-cache';
import { COLOUR_WEIGHT, outfitDistance, UNRELATED } from './distance';
import type { ComparedPhoto } from './ranking';
import { AT, CELL_BYTES, HALVES, MEDIAN, type Signature } from './signature';

/** Two Looks with photos that are near each other. */
export interface Link {
  a: string;
  b: string;
  distance: number;
  /** Whether both photos have one. */
  hasPerson: boolean;
}

/** For each photo, how many others are compared in full, and how many of those are kept. */
const CANDIDATES = 48;
const KEPT = 12;
const SLICE_MS = 5;
const OUTLINE = 6;

/** The mean colour of each half, scaled by how much it says. NaN for a half that is not shown. */
function outlineOf({ cells, hasPerson }: Signature): number[] {
  const outline = HALVES.flatMap(half => {
    const total = (valueAt: (at: number) => number) =>
      half.reduce(
        (sum, cell) => sum + cells[cell * CELL_BYTES + AT.seen]! * valueAt(cell * CELL_BYTES),
        0,
      );
    const mean = (channel: number) => total(at => cells[at + channel + MEDIAN]!) / total(() => 1);
    return [
      mean(AT.brightness),
      COLOUR_WEIGHT * mean(AT.redness),
      COLOUR_WEIGHT * mean(AT.yellowness),
    ];
  });
  // Keeps flat-lays from taking a body's places among the candidates.
  return outline.map(value => value + (hasPerson ? 0 : 1000));
}

/** The photos of other Looks with the nearest outlines. This loop runs for every pair of photos. */
function candidatesFor(index: number, outlines: Float32Array, looks: Int32Array): number[] {
  const best: number[] = [];
  const gaps: number[] = [];
  const own = index * OUTLINE;
  let worst = Infinity;
  const gap = (at: number, offset: number) =>
    Math.abs(outlines[own + offset]! - outlines[at + offset]!);
  for (let other = 0, at = 0; other < looks.length; other++, at += OUTLINE) {
    const upper = gap(at, 0) + gap(at, 1) + gap(at, 2);
    if (!(upper < worst) || looks[other] === looks[index]) continue;
    const lower = gap(at, 3) + gap(at, 4) + gap(at, 5);
    const total = upper + (Number.isNaN(lower) ? upper : lower);
    if (total >= worst) continue;
    let place = Math.min(best.length, CANDIDATES - 1);
    for (; place > 0 && gaps[place - 1]! > total; place--) {
      gaps[place] = gaps[place - 1]!;
      best[place] = best[place - 1]!;
    }
    gaps[place] = total;
    best[place] = other;
    worst = gaps[CANDIDATES - 1] ?? Infinity;
  }
  return best;
}

/** Each photo's nearest in other Looks, nearest first. Other calls are served meanwhile. */
export async function findLinks(photos: ComparedPhoto[]): Promise<Link[]> {
  const numbers = new Map(photos.map((photo, index) => [photo.lookId, index]));
  const looks = Int32Array.from(photos, photo => numbers.get(photo.lookId)!);
  const outlines = Float32Array.from(photos.flatMap(photo => outlineOf(photo.signature)));
  const links = new Map<number, Link>();
  let sliceEnd = 0;
  for (const [index, { lookId, signature }] of photos.entries()) {
    if (performance.now() > sliceEnd) {
      await letOthersIn();
      sliceEnd = performance.now() + SLICE_MS;
    }
    const nearest = candidatesFor(index, outlines, looks)
      .map(other => ({ other, distance: outfitDistance(signature, photos[other]!.signature) }))
      .filter(({ distance }) => distance < UNRELATED)
      .sort((a, b) => a.distance - b.distance)
      .slice(0, KEPT);
    for (const { other, distance } of nearest) {
      const pair =
        Math.min(looks[index]!, looks[other]!) * photos.length +
        Math.max(looks[index]!, looks[other]!);
      if (distance >= (links.get(pair)?.distance ?? Infinity)) continue;
      links.set(pair, {
        a: lookId,
        b: photos[other]!.lookId,
        distance,
        hasPerson: signature.hasPerson && photos[other]!.signature.hasPerson,
      });
    }
  }
  return [...links.values()].sort((a, b) => a.distance - b.distance);
}

const remembered = new Lru<{ content: string; links: Promise<Link[]> }>(20, 10 * 60_000);

/** A lookbook's links are worked out again only when a photo has come, gone or changed its Look. */
export function rememberedLinks(ownerId: string, photos: ComparedPhoto[]): Promise<Link[]> {
  const ordered = photos.toSorted((a, b) => (a.key < b.key ? -1 : 1));
  const places = ordered.map(photo => photo.key + photo.lookId).join();
  const content = createHash('sha256').update(places).digest('base64');
  const known = remembered.get(ownerId);
  if (known?.content === content) return known.links;
  const links = findLinks(ordered);
  remembered.set(ownerId, { content, links });
  return links;
}
