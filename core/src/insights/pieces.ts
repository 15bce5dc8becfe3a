import type { CalendarDate } from '../dates';
import { compareNames, compareText, foldName } from '../text';
import type { WornLook } from '../wears/worn-look';
import { type Period, periodStart, wornSince } from './period';

export interface OwnedPiece<L> {
  /** The folded name, by which prices are kept too. */
  key: string;
  /** As it is spelt in its oldest Look. */
  name: string;
  /** Archived ones too, in the order given. */
  looks: L[];
  /** The Look whose photo stands for the piece: its most worn. */
  cover: L;
  /** Every one of its Looks is archived. */
  archived: boolean;
  lastWornAt: CalendarDate | null;
  /** All the wears of its Looks, which counts a day twice if two of them were worn on it. */
  wearsAtMost: number;
}

export interface WornPiece<L> extends OwnedPiece<L> {
  /** Days within the period on which it was worn. */
  wearCount: number;
}

type PiecesByKey<L> = ReadonlyMap<string, OwnedPiece<L>>;

const indexes = new WeakMap<object, unknown>();

/** Every piece that a Look names, by folded name. Made once for each state of a lookbook. */
export function piecesOf<L extends WornLook>(looks: readonly L[]): PiecesByKey<L> {
  if (!indexes.has(looks)) indexes.set(looks, indexPieces(looks));
  return indexes.get(looks) as PiecesByKey<L>;
}

function indexPieces<L extends WornLook>(looks: readonly L[]): PiecesByKey<L> {
  const byKey = new Map<string, OwnedPiece<L> & { namedAt: string }>();
  // Folding is slow, and a few hundred spellings fill thousands of Looks.
  const bySpelling: typeof byKey = new Map();

  for (const look of looks) {
    const { pieces, archived, wearCount, lastWornAt, createdAt } = look;
    for (let at = 0; at < pieces.length; at++) {
      const name = pieces[at]!;
      let piece = bySpelling.get(name);
      if (!piece) {
        const key = foldName(name);
        piece = byKey.get(key) ?? {
          key,
          name,
          namedAt: createdAt,
          looks: [],
          cover: look,
          archived: true,
          lastWornAt: null,
          wearsAtMost: 0,
        };
        byKey.set(key, piece);
        bySpelling.set(name, piece);
      }
      // A copy saved by an older app can spell one piece twice in a Look.
      if (piece.looks[piece.looks.length - 1] !== look) piece.looks.push(look);
      piece.archived &&= archived;
      piece.wearsAtMost += wearCount;
      if (wearCount > piece.cover.wearCount) piece.cover = look;
      if (lastWornAt && lastWornAt > (piece.lastWornAt ?? '')) piece.lastWornAt = lastWornAt;
      if (createdAt < piece.namedAt) {
        piece.name = name;
        piece.namedAt = createdAt;
      }
    }
  }
  return byKey;
}

/** A wear of a Look is a wear of its pieces, at most once a day each. */
export function daysWorn(looks: readonly WornLook[], start: CalendarDate = ''): number {
  const days = new Set<CalendarDate>();
  for (let index = 0; index < looks.length; index++) {
    const { wears } = looks[index]!;
    for (let at = 0; at < wears.length && wears[at]!.wornOn >= start; at++)
      days.add(wears[at]!.wornOn);
  }
  return days.size;
}

export const withWears = <L extends WornLook>(
  piece: OwnedPiece<L>,
  start?: CalendarDate,
): WornPiece<L> => ({ ...piece, wearCount: daysWorn(piece.looks, start) });

type Ranked = WornPiece<unknown>;
const byWears = (a: Ranked, b: Ranked) =>
  a.wearCount - b.wearCount || compareText(a.lastWornAt ?? '', b.lastWornAt ?? '');
const byKey = (a: Ranked, b: Ranked) => compareText(a.key, b.key);

export const PIECE_ORDERS = ['mostWorn', 'leastWorn', 'name'] as const;
export type PieceOrder = (typeof PIECE_ORDERS)[number];

export const comparePieces: Record<PieceOrder, (a: Ranked, b: Ranked) => number> = {
  mostWorn: (a, b) => byWears(b, a) || byKey(a, b),
  leastWorn: (a, b) => Number(a.archived) - Number(b.archived) || byWears(a, b) || byKey(a, b),
  name: (a, b) => compareNames(a.key, b.key),
};

/** Most worn first; ties go to the more recently worn. */
export function wornPieces<L extends WornLook>(
  looks: readonly L[],
  period: Period,
  today: CalendarDate,
): WornPiece<L>[] {
  const start = periodStart(period, today);
  return [...piecesOf(looks).values()]
    .map(piece => withWears(piece, start))
    .sort(comparePieces.mostWorn);
}

/** The head of `wornPieces`, without counting the days of pieces that cannot reach it. */
export function mostWornPieces<L extends WornLook>(
  looks: readonly L[],
  period: Period,
  today: CalendarDate,
  limit: number,
): WornPiece<L>[] {
  const start = periodStart(period, today);
  const leaders: WornPiece<L>[] = [];
  for (const piece of piecesOf(looks).values()) {
    if (!wornSince(piece, start) || piece.wearsAtMost < (leaders[limit - 1]?.wearCount ?? 0))
      continue;
    leaders.push(withWears(piece, start));
    leaders.sort(comparePieces.mostWorn).splice(limit);
  }
  return leaders;
}

/** In cents, over every wear that the piece has had. Null until its first. */
export const costPerWear = (priceCents: number, wearCount: number): number | null =>
  wearCount ? Math.round(priceCents / wearCount) : null;
