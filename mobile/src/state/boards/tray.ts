import type { CalendarDate } from '@lookbook/core/dates';
import { inOrder, type ListedPiece, listPieces, SHELF_NAMES } from '@lookbook/core/pieces/browse';
import type { LookView } from '#/state/lookbook/lookbook';
import { hasStoredPicture, type PieceSource } from '#/state/pieces/pieces';

/** The pieces that can be put on a board, the most worn first. */
export const offeredPieces = (source: PieceSource, today: CalendarDate) =>
  inOrder(listPieces(source.looks, source.pieces, 'all', today), 'mostWorn').filter(
    piece => !piece.archived && hasStoredPicture(source, piece),
  );

export const byShelf = (pieces: readonly ListedPiece<LookView>[]) =>
  SHELF_NAMES.flatMap(shelf => pieces.filter(piece => piece.shelf === shelf));
