import type { Piece } from '../records/piece';

/** The piece that a rename leaves. In a merge the target keeps its own price if it has one. */
export function renamedPiece(name: string, source?: Piece, target?: Piece): Piece {
  const priced = target && target.priceCents !== null ? target : source;
  return { name, priceCents: priced?.priceCents ?? null, currency: priced?.currency ?? null };
}
