import type { LookEdit } from '@lookbook/core/api/looks';
import { namesBackInUse, type PieceFinder } from '@lookbook/core/looks/renames';
import type { Look } from '@lookbook/core/records/look';
import type { Piece } from '@lookbook/core/records/piece';
import { foldName } from '@lookbook/core/text';
import type { Db, Tables } from '../database/tables';
import { indexHas, selectLooks, toLook } from '../looks/queries';
import type { LookbookWrite } from '../sync/lookbook-write';

const PIECE_COLUMNS = ['name', 'priceCents', 'currency', 'renamedTo'] as const;

type PieceRow = Pick<Tables['pieces'], (typeof PIECE_COLUMNS)[number]>;

export const toPiece = ({ renamedTo, ...piece }: PieceRow): Piece =>
  renamedTo === null ? piece : { ...piece, renamedTo };

export const selectPieces = (db: Db, ownerId: string) =>
  db.selectFrom('pieces').select(PIECE_COLUMNS).where('ownerId', '=', ownerId);

export async function findPiece({ db, ownerId }: LookbookWrite, name: string) {
  const own = selectPieces(db, ownerId).where('foldedName', '=', foldName(name));
  const row = await own.executeTakeFirst();
  return row && toPiece(row);
}

/** The lookbook's renames. An edit that names no piece needs none. */
export async function renamesIn(lookbook: LookbookWrite, edit?: LookEdit): Promise<PieceFinder> {
  const { db, ownerId } = lookbook;
  const namesNone = edit && [edit, edit.add, edit.remove].every(lists => !lists?.pieces?.length);
  const rows = namesNone
    ? []
    : await selectPieces(db, ownerId).where('renamedTo', 'is not', null).execute();
  const pieces = new Map(rows.map(row => [foldName(row.name), toPiece(row)]));
  return key => pieces.get(key);
}

export async function takeNamesBack(lookbook: LookbookWrite, look: Look, renames: PieceFinder) {
  for (const piece of namesBackInUse(look.pieces, renames)) await savePiece(lookbook, piece);
}

export async function looksWithPiece(
  { db, ownerId }: LookbookWrite,
  name: string,
): Promise<Look[]> {
  const rows = await selectLooks(db, ownerId).where(indexHas('pieceIndex', name)).execute();
  return rows.map(toLook);
}

export async function savePiece(lookbook: LookbookWrite, piece: Piece): Promise<void> {
  const row = { renamedTo: null, ...piece, position: lookbook.nextPosition() };
  await lookbook.db
    .insertInto('pieces')
    .values({ ...row, ownerId: lookbook.ownerId, foldedName: foldName(piece.name) })
    .onConflict(clash => clash.columns(['ownerId', 'foldedName']).doUpdateSet(row))
    .execute();
}
