import type { CalendarDate } from '../dates';
import { type Price, usualCurrency } from '../money';
import type { WornLook } from '../wears/worn-look';
import { periodStart, RECENT, wornSince } from './period';
import { costPerWear, daysEverWorn, type OwnedPiece, pieceOf } from './pieces';

/** By folded name. */
export type Prices = ReadonlyMap<string, { priceCents: number | null; currency: string | null }>;

export interface PricedPiece<L> extends Price {
  piece: OwnedPiece<L>;
}

export interface Spending<L> {
  /** Pieces of skipped Looks that no other Look has worn in 90 days either, the dearest first. */
  idle: PricedPiece<L>[];
  /** What those cost, one sum a currency, the usual currency first. */
  idleTotals: Price[];
  /** The lowest and highest cost per wear in the usual currency, as `priceCents`. */
  best?: PricedPiece<L>;
  worst?: PricedPiece<L>;
}

function pricedPieces<L extends WornLook>(looks: readonly L[], prices: Prices): PricedPiece<L>[] {
  return [...prices].flatMap(([key, { priceCents, currency }]) => {
    const piece = pieceOf(looks, key);
    // A gift has no cost to earn back.
    return piece && !piece.archived && priceCents && currency
      ? { piece, priceCents, currency }
      : [];
  });
}

/** What the owner's prices say. `skipped` are the Looks that are in season and unworn. */
export function spending<L extends WornLook>(
  looks: readonly L[],
  prices: Prices,
  skipped: readonly L[],
  today: CalendarDate,
): Spending<L> {
  const priced = pricedPieces(looks, prices);
  if (!priced.length) return { idle: [], idleTotals: [] };
  const usual = usualCurrency(priced);
  const currencies = [...new Set([usual, ...priced.map(each => each.currency)])];

  const start = periodStart(RECENT, today);
  const isSkipped = new Set(skipped);
  const idle = priced
    .filter(
      ({ piece }) => !wornSince(piece, start) && piece.looks.some(look => isSkipped.has(look)),
    )
    .sort(
      (a, b) =>
        currencies.indexOf(a.currency) - currencies.indexOf(b.currency) ||
        b.priceCents - a.priceCents,
    );
  const totals = new Map<string, number>();
  for (const { currency, priceCents } of idle) {
    totals.set(currency, (totals.get(currency) ?? 0) + priceCents);
  }

  const costs = priced
    .filter(({ piece, currency }) => currency === usual && piece.lastWornAt)
    .map(each => ({
      ...each,
      priceCents: costPerWear(each.priceCents, daysEverWorn(each.piece.looks))!,
    }))
    .sort((a, b) => a.priceCents - b.priceCents);
  const [best, worst] = [costs[0], costs[costs.length - 1]];
  return {
    idle,
    idleTotals: [...totals].map(([currency, priceCents]) => ({ currency, priceCents })),
    best,
    worst: worst?.priceCents === best?.priceCents ? undefined : worst,
  };
}
