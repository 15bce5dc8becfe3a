// No distance says "the same outfit" in every wardrobe and every light. So a stack is judged by how
// much nearer its Looks are to each other than to the nearest Look outside it.
import type { Stack } from '@lookbook/core/api/recognition';
import { groupedBy } from '../../lists';
import { outfitDistance, UNRELATED } from './distance';
import type { Link } from './links';
import { CLOSE_FRAMES, type ComparedPhoto } from './ranking';

/** A sure stack's longest link is at most this share of its gap to the outside. */
const SURE_SHARE = 0.65;
/** Two stacks that are each sure may be two outfits that are alike, so joining them takes more. */
const JOINED_SHARE = 0.5;
/** Nearer than this is one picture twice, whatever else is near. */
const SAME_PICTURE = 5;
const MOST_MAYBES = 3;

/** Beyond this nothing is suggested. It is also the gap where no other Look is near. */
const farthest = ({ hasPerson }: Link) => (hasPerson ? 0.8 * UNRELATED : CLOSE_FRAMES);

export interface PhotoPair {
  imageKey: string;
  otherKey: string;
}

/** Looks that links have joined. */
interface Cluster {
  lookIds: string[];
  /** The longest link that holds it together. */
  longest?: Link;
  /** The largest clusters within it that stand apart. */
  parts: Cluster[];
}

/** Whether two sets of Looks may be shown as one outfit. */
function mayJoinRule(photos: ComparedPhoto[], different: PhotoPair[]) {
  const lookOf = new Map(photos.map(photo => [photo.key, photo.lookId]));
  const byStylist = new Set(photos.filter(photo => photo.byStylist).map(photo => photo.lookId));
  const refused = new Map<string | undefined, Set<string | undefined>>();
  for (const { imageKey, otherKey } of different) {
    const [a, b] = [lookOf.get(imageKey), lookOf.get(otherKey)];
    refused.set(a, (refused.get(a) ?? new Set()).add(b));
    refused.set(b, (refused.get(b) ?? new Set()).add(a));
  }
  const hasStylists = (ids: string[]) => ids.some(id => byStylist.has(id));
  return (some: string[], others: string[]) => {
    const [few, many] = some.length < others.length ? [some, others] : [others, some];
    const isRefused = (id: string) =>
      refused.has(id) && many.some(other => refused.get(id)?.has(other));
    return !(hasStylists(few) && hasStylists(many)) && !few.some(isRefused);
  };
}

function standingApart(cluster: Cluster, gap: number): Cluster[] {
  const { longest, parts } = cluster;
  if (!longest) return [];
  const share = parts.length > 1 ? JOINED_SHARE : SURE_SHARE;
  const limit = Math.max(share * Math.min(gap, farthest(longest)), SAME_PICTURE);
  return longest.distance < limit ? [{ ...cluster }] : parts;
}

/** Joins Looks along ever longer links. The link that ends a cluster is its gap to the outside. */
function clusterLooks(links: Link[], mayJoin: ReturnType<typeof mayJoinRule>): Cluster[] {
  const clusters = new Map<string, Cluster>();
  const clusterOf = (id: string): Cluster => clusters.get(id) ?? { lookIds: [id], parts: [] };
  for (const link of links) {
    const [a, b] = [clusterOf(link.a), clusterOf(link.b)];
    if (a === b || !mayJoin(a.lookIds, b.lookIds)) continue;
    const parts = standingApart(a, link.distance).concat(standingApart(b, link.distance));
    const [larger, smaller] = a.lookIds.length < b.lookIds.length ? [b, a] : [a, b];
    Object.assign(larger, {
      lookIds: larger.lookIds.concat(smaller.lookIds),
      longest: link,
      parts,
    });
    for (const id of [link.a, link.b, ...smaller.lookIds]) clusters.set(id, larger);
  }
  return [...new Set(clusters.values())].flatMap(cluster => standingApart(cluster, Infinity));
}

/** Short links can lead from black through grey to white. Such a chain falls into its parts. */
function withoutChains(clusters: Cluster[], photos: ComparedPhoto[]): string[][] {
  const shownIn = groupedBy(photos, photo => photo.lookId);
  const apart = (a: string, b: string) =>
    Math.min(
      ...shownIn
        .get(a)!
        .map(one =>
          Math.min(...shownIn.get(b)!.map(other => outfitDistance(one.signature, other.signature))),
        ),
    );
  const farthestFrom = (id: string, lookIds: string[]) =>
    lookIds
      .map(other => ({ id: other, distance: apart(id, other) }))
      .reduce((far, each) => (each.distance > far.distance ? each : far));
  const unchained = ({ lookIds, parts }: Cluster): string[][] => {
    const oneEnd = farthestFrom(lookIds[0]!, lookIds).id;
    return farthestFrom(oneEnd, lookIds).distance < UNRELATED
      ? [lookIds]
      : parts.flatMap(unchained);
  };
  return clusters.flatMap(unchained);
}

/** The sure stacks, then pairs in doubt, each with the loose Looks that are nearest to it. */
export function stackLooks(
  photos: ComparedPhoto[],
  allLinks: Link[],
  different: PhotoPair[],
): Stack[] {
  const links = allLinks.filter(link => link.distance < farthest(link));
  const mayJoin = mayJoinRule(photos, different);
  const sure = withoutChains(clusterLooks(links, mayJoin), photos);
  const stacks = sure.map((lookIds): Stack => ({ lookIds, maybeLookIds: [] }));
  const stackOf = new Map(stacks.flatMap(stack => stack.lookIds.map(id => [id, stack] as const)));
  for (const { a, b } of links) {
    if (stackOf.has(a) && stackOf.has(b)) continue;
    const [anchor, loose] = stackOf.has(b) ? [b, a] : [a, b];
    const stack = stackOf.get(anchor) ?? { lookIds: [anchor], maybeLookIds: [] };
    const shown = [...stack.lookIds, ...stack.maybeLookIds];
    if (stack.maybeLookIds.length >= MOST_MAYBES || !mayJoin(shown, [loose])) continue;
    if (!stackOf.has(anchor)) stacks.push(stack);
    stack.maybeLookIds.push(loose);
    stackOf.set(anchor, stack).set(loose, stack);
  }
  return stacks;
}
