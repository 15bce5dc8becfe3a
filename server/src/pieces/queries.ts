import type { LookEdit } from '@lookbook/core/api/looks';
import { namesBackInUse, type PieceFinder } from '@lookbook/core/looks/renames';
import type { Look } from '@lookbook/core/records/look';
import type { Piece } from '@lookbook/core/records/piece';
import { foldName } from '@lookbook/core/text';
import type { Db, Tables } from '../database/tables';
import { indexHas, selectLooks, toLook } from '../looks/queries';
import type { LookbookWrite } from '../sync/lookbook-write';

const DETAILS = ['category', 'photoId', 'imageKey', 'crop', 'standalone'] as const;
/** All but the price. */
const SHARED = [...DETAILS, 'renamedTo'] as const;
const PIECE_COLUMNS = ['name', 'priceCents', 'currency', ...SHARED] as const;

type PieceRow = Pick<Tables['pieces'], (typeof PIECE_COLUMNS)[number]>;

export const hasDetails = (piece: Piece) => DETAILS.some(detail => piece[detail] !== undefined);

export const toPiece = (row: PieceRow): Piece => ({
  name: row.name,
  priceCents: row.priceCents,
  currency: row.currency,
  ...(row.category && { category: row.category }),
  ...(row.photoId && { photoId: row.photoId }),
  ...(row.imageKey && { imageKey: row.imageKey }),
  ...(row.crop && { crop: JSON.parse(row.crop) as Piece['crop'] }),
  ...(row.standalone && { standalone: true }),
  ...(row.renamedTo !== null && { renamedTo: row.renamedTo }),
});

const toRow = (piece: Piece): PieceRow => ({
  ...{ category: null, photoId: null, imageKey: null, renamedTo: null, ...piece },
  crop: piece.crop ? JSON.stringify(piece.crop) : null,
  standalone: piece.standalone ? 1 : null,
});

/** What a stylist can tell of a piece. Of one that has only a price, that is nothing. */
function sharedPart(piece: Piece | undefined): string {
  if (!piece || (!hasDetails(piece) && piece.renamedTo === undefined)) return '';
  return JSON.stringify([piece.name, ...SHARED.map(field => piece[field])]);
}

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

const selectWithPiece = ({ db, ownerId }: LookbookWrite, name: string) =>
  selectLooks(db, ownerId).where(indexHas('pieceIndex', name));

export const looksWithPiece = async (lookbook: LookbookWrite, name: string): Promise<Look[]> =>
  (await selectWithPiece(lookbook, name).execute()).map(toLook);

/** How one of the Looks that name the piece spells it. Nothing if none does. */
export async function spellingInLooks(lookbook: LookbookWrite, name: string) {
  const row = await selectWithPiece(lookbook, name).limit(1).executeTakeFirst();
  return row && toLook(row).pieces.find(piece => foldName(piece) === foldName(name));
}

export async function savePiece(lookbook: LookbookWrite, piece: Piece): Promise<void> {
  const isNews = sharedPart(await findPiece(lookbook, piece.name)) !== sharedPart(piece);
  const position = lookbook.nextPosition();
  const row = { ...toRow(piece), position, ...(isNews && { sharedPosition: position }) };
  await lookbook.db
    .insertInto('pieces')
    .values({ ...row, ownerId: lookbook.ownerId, foldedName: foldName(piece.name) })
    .onConflict(clash => clash.columns(['ownerId', 'foldedName']).doUpdateSet(row))
    .execute();
}
