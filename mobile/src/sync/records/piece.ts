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

const differ = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

function recover(piece: Piece, loss: Loss): Offer<EditPiece>[] {
  if (!loss.lostAfter) return [];
  const { name, priceCents, currency, category, photoId, imageKey, crop, standalone } = piece;
  const standing = loss.server.get(PIECES, foldName(name));
  const isLost = (...fields: (keyof Piece)[]) =>
    fields.some(field => differ(piece[field], standing?.[field]));
  const changes: EditPiece['changes'] = {
    ...(priceCents !== null && isLost('priceCents', 'currency') && { priceCents, currency }),
    ...(category && isLost('category') && { category }),
    ...((photoId || imageKey) &&
      isLost('photoId', 'imageKey', 'crop') && { picture: { photoId, crop } }),
    ...(standalone && isLost('standalone') && { standalone }),
  };
  if (Object.keys(changes).length === 0) return [];
  const write: EditPiece = { type: 'editPiece', name, editId: loss.newId(), changes };
  if (!imageKey || !isLost('imageKey')) return [{ write }];
  return [{ write: { ...write, photo: { file: `${loss.newId()}.jpg` } }, imageKey }];
}

export const PIECES: StoredType<Piece> = {
  record: PIECE,
  table: 'prices',
  recordsPerShard: 500,
  imageOf: piece => piece.imageKey ?? null,
  recover,
};
