import type { CalendarDate } from '../dates';
import { compareNames, compareText, foldName } from '../text';
import { dayNumber } from '../wears/day-numbers';
import type { WornLook } from '../wears/worn-look';
import { type Period, periodStart, wornSince } from './period';

export interface OwnedPiece<L> {
  /** The folded name, by which prices are kept too. */
  key: string;
  /** As it is spelt in its oldest Look. */
  name: string;
  /** Archived ones too, in the order given. */
  looks: L[];
  /** Every one of its Looks is archived. */
  archived: boolean;
  lastWornAt: CalendarDate | null;
}

export interface WornPiece<L> extends OwnedPiece<L> {
  /** Days within the period on which it was worn. */
  wearCount: number;
}

type PiecesByKey<L> = ReadonlyMap<string, OwnedPiece<L>>;

/** Worked out once for each list of Looks, which is made anew when any of them changes. */
function perList<Work extends (looks: never) => unknown>(work: Work): Work {
  const known = new WeakMap<object, unknown>();
  return (looks => known.get(looks) ?? known.set(looks, work(looks)).get(looks)) as Work;
}

const looksByPiece = perList(<L extends WornLook>(looks: readonly L[]) => {
  const byKey = new Map<string, { spellings: string[]; looks: L[] }>();
  // Folding is slow, and a few hundred spellings fill thousands of Looks.
  const bySpelling = new Map<string, L[]>();
  const firstSight = (name: string) => {
    const key = foldName(name);
    const piece = byKey.get(key) ?? { spellings: [], looks: [] };
    piece.spellings.push(name);
    byKey.set(key, piece);
    bySpelling.set(name, piece.looks);
    return piece.looks;
  };
  for (let index = 0; index < looks.length; index++) {
    const look = looks[index]!;
    const { pieces } = look;
    for (let at = 0; at < pieces.length; at++) {
      const named = bySpelling.get(pieces[at]!) ?? firstSight(pieces[at]!);
      // A copy saved by an older app can spell one piece twice in a Look.
      if (named[named.length - 1] !== look) named.push(look);
    }
  }
  return byKey;
});

/** One piece by its folded name, if a Look names it. It is far quicker than making all of them. */
export function pieceOf<L extends WornLook>(
  lookbook: readonly L[],
  key: string,
): OwnedPiece<L> | undefined {
  const found = looksByPiece(lookbook).get(key);
  if (!found) return undefined;
  const { spellings, looks } = found;
  let oldest = looks[0]!;
  let archived = true;
  let lastWornAt = '';
  for (let at = 0; at < looks.length; at++) {
    const look = looks[at]!;
    archived &&= look.archived;
    if (look.lastWornAt && look.lastWornAt > lastWornAt) lastWornAt = look.lastWornAt;
    if (spellings.length > 1 && look.createdAt < oldest.createdAt) oldest = look;
  }
  const name = oldest.pieces.find(spelling => spellings.includes(spelling))!;
  return { key, name, looks, archived, lastWornAt: lastWornAt || null };
}

/** Every piece that a Look names, by folded name. */
export const piecesOf = perList(
  <L extends WornLook>(looks: readonly L[]): PiecesByKey<L> =>
    new Map([...looksByPiece(looks).keys()].map(key => [key, pieceOf(looks, key)!])),
);

/** A wear of a Look is a wear of its pieces, at most once a day each. */
export function daysWorn(looks: readonly WornLook[], start: CalendarDate = ''): number {
  let first = Infinity;
  let last = -Infinity;
  for (let index = 0; index < looks.length; index++) {
    const { wornDays } = looks[index]!;
    if (wornDays.length === 0) continue;
    if (wornDays[0]! > last) last = wornDays[0]!;
    if (wornDays[wornDays.length - 1]! < first) first = wornDays[wornDays.length - 1]!;
  }
  const from = Math.max(first, dayNumber(start));
  // Without a JIT, a set of days takes several times as long.
  const seen = new Uint8Array(Math.max(0, last - from + 1));
  let count = 0;
  for (let index = 0; index < looks.length; index++) {
    const { wornDays } = looks[index]!;
    for (let at = 0; at < wornDays.length && wornDays[at]! >= from; at++) {
      if (seen[wornDays[at]! - from] === 0) count++;
      seen[wornDays[at]! - from] = 1;
    }
  }
  return count;
}

export const daysEverWorn = perList((looks: readonly WornLook[]) => daysWorn(looks));

export function withWears<L extends WornLook>(
  { key, name, looks, archived, lastWornAt }: OwnedPiece<L>,
  start?: CalendarDate,
): WornPiece<L> {
  const wearCount = start ? daysWorn(looks, start) : daysEverWorn(looks);
  return { key, name, looks, archived, lastWornAt, wearCount };
}

type Ranked = WornPiece<unknown>;
const byWears = (a: Ranked, b: Ranked) =>
  a.wearCount - b.wearCount || compareText(a.lastWornAt ?? '', b.lastWornAt ?? '');
const byKey = (a: Ranked, b: Ranked) => compareText(a.key, b.key);

export const PIECE_ORDERS = ['mostWorn', 'leastWorn', 'lowestCost', 'highestCost', 'name'] as const;
export type PieceOrder = (typeof PIECE_ORDERS)[number];

export const comparePieces: Record<
  Exclude<PieceOrder, `${string}Cost`>,
  (a: Ranked, b: Ranked) => number
> = {
  mostWorn: (a, b) => byWears(b, a) || byKey(a, b),
  leastWorn: (a, b) => Number(a.archived) - Number(b.archived) || byWears(a, b) || byKey(a, b),
  name: (a, b) => compareNames(a.key, b.key),
};

/** The end of a list that comes least recently worn first, as a lookbook and its pieces have them. */
function wornLately<L extends WornLook>(looks: readonly L[], start: CalendarDate): L[] {
  let first = looks.length;
  while (first > 0 && wornSince(looks[first - 1]!, start)) first--;
  return looks.slice(first);
}

/** Ties go to the more recently worn. Pieces that cannot reach the `limit` are never made. */
export function mostWornPieces<L extends WornLook>(
  looks: readonly L[],
  period: Period,
  today: CalendarDate,
  limit: number,
): WornPiece<L>[] {
  const start = periodStart(period, today);
  const leaders: WornPiece<L>[] = [];
  looksByPiece(looks).forEach((piece, key) => {
    const bar = leaders[limit - 1]?.wearCount ?? 1;
    const worn = wornLately(piece.looks, start);
    let wearsAtMost = 0;
    for (let at = 0; at < worn.length && wearsAtMost < bar; at++)
      wearsAtMost += worn[at]!.wearCount;
    if (wearsAtMost < bar || daysWorn(worn, start) < bar) return;
    leaders.push(withWears(pieceOf(looks, key)!, start));
    leaders.sort(comparePieces.mostWorn).splice(limit);
  });
  return leaders;
}

/** In cents, over every wear that the piece has had. Null until its first. */
export const costPerWear = (priceCents: number, wearCount: number): number | null =>
  wearCount ? Math.round(priceCents / wearCount) : null;
