import { PIECE, type Piece } from '@lookbook/core/records/piece';
import { maySeePrices } from '../access';
import type { Db } from '../database/tables';
import { type SyncedType, within } from '../sync/synced-type';
import { hasDetails, selectPieces, toPiece } from './queries';

async function piecesByName(db: Db, ownerId: string) {
  const rows = await selectPieces(db, ownerId).orderBy('foldedName').execute();
  return rows.map(row => toPiece({ ...row, renamedTo: null }));
}

export const piecePrices = async (db: Db, ownerId: string) =>
  (await piecesByName(db, ownerId))
    .filter(piece => piece.priceCents !== null)
    .map(({ name, priceCents, currency }) => ({ name, priceCents, currency }));

export const SYNCED_PIECES: SyncedType<Piece> = {
  record: PIECE,
  table: 'pieces',

  /** A stylist hears nothing of prices: not even which pieces have one, or when one changed. */
  async read(span) {
    const own = selectPieces(span.db, span.ownerId);
    if (maySeePrices(span.viewer)) {
      return (await own.where(within(span, 'pieces')).execute()).map(toPiece);
    }
    const shared = own
      .where('sharedPosition', '>', span.from)
      .where('sharedPosition', '<=', span.to);
    const rows = await shared.orderBy('sharedPosition').execute();
    return rows.map(row => toPiece({ ...row, priceCents: null, currency: null }));
  },

  exported: {
    file: 'pieces.json',
    async *records({ db }, account) {
      const pieces = await piecesByName(db, account.id);
      yield* pieces.filter(piece => piece.priceCents !== null || hasDetails(piece));
    },
  },
};
