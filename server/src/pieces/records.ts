import { PIECE, type Piece } from '@lookbook/core/records/piece';
import { maySeePrices } from '../access';
import { type SyncedType, within } from '../sync/synced-type';
import { selectPieces, toPiece } from './queries';

export const SYNCED_PIECES: SyncedType<Piece> = {
  record: PIECE,
  table: 'pieces',

  /** A stylist hears of renames, and nothing of prices: not even which pieces have one. */
  async read(span) {
    const rows = await selectPieces(span.db, span.ownerId).where(within(span, 'pieces')).execute();
    if (maySeePrices(span.viewer)) return rows.map(toPiece);
    const shared = rows.filter(row => row.renamedTo !== null);
    return shared.map(row => toPiece({ ...row, priceCents: null, currency: null }));
  },

  exported: {
    file: 'piece-prices.json',
    async *records({ db }, account) {
      const priced = selectPieces(db, account.id).where('priceCents', 'is not', null);
      const rows = await priced.orderBy('foldedName').execute();
      yield* rows.map(({ renamedTo: _renamedTo, ...piece }) => piece);
    },
  },
};
