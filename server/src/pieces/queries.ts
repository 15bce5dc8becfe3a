import type { Look } from '@lookbook/core/records/look';
import type { Piece } from '@lookbook/core/records/piece';
import { foldName } from '@lookbook/core/text';
import { indexHas, selectLooks, toLook } from '../looks/queries';
import type { LookbookWrite } from '../sync/lookbook-write';

export const PIECE_COLUMNS = ['name', 'priceCents', 'currency'] as const;

export const findPiece = ({ db, ownerId }: LookbookWrite, name: string) =>
  db
    .selectFrom('pieces')
    .select(PIECE_COLUMNS)
    .where('ownerId', '=', ownerId)
    .where('foldedName', '=', foldName(name))
    .executeTakeFirst();

export async function looksWithPiece(
  { db, ownerId }: LookbookWrite,
  name: string,
): Promise<Look[]> {
  const rows = await selectLooks(db, ownerId).where(indexHas('pieceIndex', name)).execute();
  return rows.map(toLook);
}

export async function savePiece(lookbook: LookbookWrite, piece: Piece): Promise<void> {
  const row = { ...piece, position: lookbook.nextPosition() };
  await lookbook.db
    .insertInto('pieces')
    .values({ ...row, ownerId: lookbook.ownerId, foldedName: foldName(piece.name) })
    .onConflict(clash => clash.columns(['ownerId', 'foldedName']).doUpdateSet(row))
    .execute();
}
