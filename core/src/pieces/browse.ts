import type { CalendarDate } from '../dates';
import { PIECE_CATEGORIES } from '../garments/categories';
import { type Period, periodStart } from '../insights/period';
import {
  comparePieces,
  costPerWear,
  daysEverWorn,
  type PieceOrder,
  withWears,
  type WornPiece,
} from '../insights/pieces';
import { nameHasWords, searchWords } from '../looks/search';
import { type Price, usualCurrency } from '../money';
import { compareText } from '../text';
import type { WornLook } from '../wears/worn-look';
import { categoryOf, type PieceRecords, wardrobeOf } from './wardrobe';

export const SHELF_NAMES = [...PIECE_CATEGORIES, 'none'] as const;
export type ShelfName = (typeof SHELF_NAMES)[number];

export const isByCost = (order: PieceOrder) => order === 'lowestCost' || order === 'highestCost';

export interface ListedPiece<L> extends WornPiece<L> {
  shelf: ShelfName;
  /** `perWear` is of all time, and null until the first wear. */
  price?: Price & { perWear: number | null };
}

/** Every piece, with its wears in that period. */
export function listPieces<L extends WornLook>(
  looks: readonly L[],
  records: PieceRecords,
  period: Period,
  today: CalendarDate,
): ListedPiece<L>[] {
  const start = periodStart(period, today);
  return wardrobeOf(looks, records).map(owned => {
    const piece = Object.assign(withWears(owned, start), { shelf: shelfOf(owned.name, records) });
    const { priceCents, currency } = records.get(piece.key) ?? {};
    if (priceCents == null || !currency) return piece;
    const perWear = costPerWear(priceCents, daysEverWorn(piece.looks));
    return { ...piece, price: { priceCents, currency, perWear } };
  });
}

export const shelfOf = (name: string, records: PieceRecords): ShelfName =>
  categoryOf(name, records) ?? 'none';

/** Costs compare within a currency, the usual one first. An unworn piece costs more than any worn. */
export function inOrder<Piece extends ListedPiece<unknown>>(
  pieces: readonly Piece[],
  order: PieceOrder,
): Piece[] {
  if (!isByCost(order)) {
    return [...pieces].sort(comparePieces[order]);
  }
  const usual = usualCurrency(pieces.flatMap(piece => piece.price ?? []));
  const direction = order === 'lowestCost' ? 1 : -1;
  return [...pieces].sort(comparePieces.mostWorn).sort(({ price: a }, { price: b }) => {
    if (!a || !b) return Number(!a) - Number(!b);
    const byCost =
      Number(a.perWear === null) - Number(b.perWear === null) ||
      (a.perWear ?? a.priceCents) - (b.perWear ?? b.priceCents);
    return (
      Number(b.currency === usual) - Number(a.currency === usual) ||
      compareText(a.currency, b.currency) ||
      direction * byCost
    );
  });
}

export function piecesMatching<Piece extends ListedPiece<unknown>>(
  pieces: readonly Piece[],
  query: string,
  shelf?: ShelfName,
): Piece[] {
  const words = searchWords(query);
  return pieces.filter(
    piece =>
      (!shelf || piece.shelf === shelf) && (!words.length || nameHasWords(piece.name, words)),
  );
}
