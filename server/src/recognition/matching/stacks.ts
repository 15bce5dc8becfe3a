// No distance says "the same outfit" in every wardrobe and every light. So a stack is judged by how
// much nearer its Looks are to each other than to the nearest Look outside it.
import type { Stack } from '@lookbook/core/api/recognition';
import { UNRELATED } from './distance';
import type { Link } from './links';
import { CLOSE_FRAMES, type LookPhoto } from './ranking';

/** A sure stack's longest link is at most this share of its gap to the outside. */
const SURE_SHARE = 0.65;
/** Beyond this nothing is suggested. It is also the gap where no other Look is near. */
const FARTHEST = 0.8 * UNRELATED;
/** Nearer than this is one picture twice, whatever else is near. */
const SAME_PICTURE = 5;
const MOST_MAYBES = 3;

export interface PhotoPair {
  imageKey: string;
  otherKey: string;
}

/** Looks that links have joined, and the largest sure stacks among them. */
interface Cluster {
  lookIds: string[];
  /** The longest link that holds it together. */
  span: number;
  sure: string[][];
}

/** Whether two sets of Looks may be shown as one outfit. */
function mayJoinRule(photos: LookPhoto[], different: PhotoPair[]) {
  const lookOf = new Map(photos.map(photo => [photo.key, photo.lookId]));
  const byStylist = new Set(photos.filter(photo => photo.byStylist).map(photo => photo.lookId));
  const refused = new Map<string | undefined, Set<string | undefined>>();
  for (const { imageKey, otherKey } of different) {
    const [a, b] = [lookOf.get(imageKey), lookOf.get(otherKey)];
    refused.set(a, (refused.get(a) ?? new Set()).add(b));
    refused.set(b, (refused.get(b) ?? new Set()).add(a));
  }
  const hasStylists = (ids: string[]) => ids.some(id => byStylist.has(id));
  return (some: string[], others: string[]) =>
    !(hasStylists(some) && hasStylists(others)) &&
    !some.some(id => refused.has(id) && others.some(other => refused.get(id)?.has(other)));
}

type MayJoin = ReturnType<typeof mayJoinRule>;

/** Joins Looks along ever longer links. The link that ends a cluster is its gap to the outside. */
function sureStacks(links: Link[], mayJoin: MayJoin): string[][] {
  const clusters = new Map<string, Cluster>();
  const clusterOf = (id: string) => clusters.get(id) ?? { lookIds: [id], span: 0, sure: [] };
  const sureIn = ({ lookIds, span, sure }: Cluster, gap: number) =>
    lookIds.length > 1 && span < Math.max(SURE_SHARE * Math.min(gap, FARTHEST), SAME_PICTURE)
      ? [lookIds]
      : sure;

  for (const { a, b, distance } of links) {
    if (distance >= FARTHEST) break;
    const [first, second] = [clusterOf(a), clusterOf(b)];
    if (first === second || !mayJoin(first.lookIds, second.lookIds)) continue;
    const joined = {
      lookIds: [...first.lookIds, ...second.lookIds],
      span: distance,
      sure: [...sureIn(first, distance), ...sureIn(second, distance)],
    };
    for (const id of joined.lookIds) clusters.set(id, joined);
  }
  return [...new Set(clusters.values())].flatMap(cluster => sureIn(cluster, Infinity));
}

/** The sure stacks, then pairs in doubt, each with the loose Looks that are nearest to it. */
export function stackLooks(photos: LookPhoto[], links: Link[], different: PhotoPair[]): Stack[] {
  const mayJoin = mayJoinRule(photos, different);
  const stacks: Stack[] = sureStacks(links, mayJoin).map(lookIds => ({
    lookIds,
    maybeLookIds: [],
  }));
  const stackOf = new Map(stacks.flatMap(stack => stack.lookIds.map(id => [id, stack] as const)));
  for (const { a, b, distance, hasPerson } of links) {
    if (distance >= (hasPerson ? FARTHEST : CLOSE_FRAMES)) continue;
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
