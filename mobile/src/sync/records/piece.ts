import { isRenamedAway, namesBackInUse, type PieceFinder } from '@lookbook/core/looks/renames';
import { PIECE, type Piece } from '@lookbook/core/records/piece';
import { foldName } from '@lookbook/core/text';
import type { Draft, Loss, Offer, Records, StoredType } from '#/sync/engine/records';
import type { EditPiece } from './piece-writes';

export const piecesIn =
  (records: Records): PieceFinder =>
  key =>
    records.get(PIECES, key);

/** Whoever uses a name that they know to have been given up means a new piece. */
export const renamedAway = (names: readonly string[], records: Records): string[] =>
  names.filter(name => {
    const piece = records.get(PIECES, foldName(name));
    return piece && isRenamedAway(piece);
  });

export function takeNamesBack(draft: Draft, names: readonly string[]): void {
  for (const piece of namesBackInUse(names, piecesIn(draft))) draft.put(PIECES, piece);
}

function recover({ name, priceCents, currency }: Piece, loss: Loss): Offer<EditPiece>[] {
  const standing = loss.server.get(PIECES, foldName(name));
  const isKept = standing?.priceCents === priceCents && standing.currency === currency;
  if (priceCents === null || isKept || !loss.lostAfter) return [];
  const changes = { priceCents, currency };
  return [{ write: { type: 'editPiece', name, editId: loss.newId(), changes } }];
}

export const PIECES: StoredType<Piece> = {
  record: PIECE,
  table: 'prices',
  recordsPerShard: 500,
  recover,
};
