import type { WearEntry } from '../records/wear';
import type { WornLook } from '../wears/worn-look';
import { isByStylist } from './access';

/**
 * What a stylist had seen of a lookbook at a visit. It holds the newest times in the records, so
 * that neither a wrong clock nor a slow sync hides a change.
 */
export interface Visit {
  at: string;
  newestWear: string;
  newestLook: string;
  /** A favourite has no time of its own. */
  loved: string[];
}

export interface ChangesSinceVisit<L> {
  wearCount: number;
  /** Most recently worn first. */
  worn: L[];
  added: L[];
  loved: L[];
}

// The end of an id tells Looks apart, and keeps the largest lookbook within one stored value.
const shortId = (look: WornLook) => look.id.slice(-12);

export function visitTo(looks: readonly WornLook[], now: Date): Visit {
  const visit: Visit = { at: now.toISOString(), newestWear: '', newestLook: '', loved: [] };
  for (const look of looks) {
    if (look.favourite) visit.loved.push(shortId(look));
    if (!isByStylist(look) && look.createdAt > visit.newestLook) visit.newestLook = look.createdAt;
    for (const { createdAt } of look.wears) {
      if (createdAt > visit.newestWear) visit.newestWear = createdAt;
    }
  }
  return visit;
}

/** What the client has done since. `looks` come least recently worn first, as a lookbook has them. */
export function changesSince<L extends WornLook>(
  visit: Visit,
  looks: readonly L[],
): ChangesSinceVisit<L> {
  const lovedThen = new Set(visit.loved);
  const changes: ChangesSinceVisit<L> = { wearCount: 0, worn: [], added: [], loved: [] };
  const countIfNew = (count: number, wear: WearEntry) =>
    wear.createdAt > visit.newestWear ? count + 1 : count;
  for (const look of looks) {
    const newWears = look.wears.reduce(countIfNew, 0);
    changes.wearCount += newWears;
    if (newWears > 0) changes.worn.push(look);
    if (!isByStylist(look) && look.createdAt > visit.newestLook) changes.added.push(look);
    if (look.favourite && !lovedThen.has(shortId(look))) changes.loved.push(look);
  }
  changes.worn.reverse();
  return changes;
}
