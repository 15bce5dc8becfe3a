import type { PieceChanges } from '../api/pieces';
import { type PieceFinder, plainPiece } from '../looks/renames';
import type { ChosenPicture, Piece } from '../records/piece';
import { foldName } from '../text';

const pictureOf = ({ photoId, imageKey, crop }: ChosenPicture) => ({ photoId, imageKey, crop });

/** What the piece merged into has stays, and the other fills its gaps. */
function joined(source: Piece, into: Piece): Piece {
  const { priceCents, currency } = into.priceCents === null ? source : into;
  // A photo of its own would be erased, while a part of a Look's photo can be marked again.
  const pictured = [into, source].find(piece => piece.imageKey) ?? (into.photoId ? into : source);
  return {
    ...{ name: into.name, priceCents, currency, ...pictureOf(pictured) },
    category: into.category ?? source.category,
    standalone: into.standalone ?? source.standalone,
  };
}

function pictureAfter(piece: Piece, wanted: PieceChanges['picture']): ChosenPicture {
  if (wanted === undefined) return pictureOf(piece);
  if (wanted === null || wanted.photoId || wanted.imageKey) return pictureOf(wanted ?? {});
  return piece.photoId || piece.imageKey ? { ...pictureOf(piece), crop: wanted.crop } : {};
}

const withoutGaps = (piece: Piece) =>
  Object.fromEntries(Object.entries(piece).filter(([, value]) => value !== undefined)) as Piece;

/**
 * The piece after a change, and the record `left` under its old name. `merged` is the piece in use
 * that it is renamed into, which keeps its own price unless the change names one.
 */
export function changedPieces(
  source: Piece,
  changes: PieceChanges,
  find: PieceFinder,
  merged?: Piece,
) {
  const kept = merged ? joined(source, merged) : source;
  const { name = source.name, priceCents = kept.priceCents, currency = kept.currency } = changes;
  const { category = kept.category, standalone = kept.standalone } = changes;
  const picture = pictureAfter(kept, changes.picture);
  const piece = withoutGaps({
    ...{ name, priceCents, currency: priceCents === null ? null : currency, ...picture },
    category: category ?? undefined,
    // Otherwise its photo would be out of sight and reach once its last Look had gone.
    standalone: picture.imageKey ? true : standalone,
    renamedTo: find(foldName(name))?.renamedTo === undefined ? undefined : name,
  });
  const hasMoved = foldName(piece.name) !== foldName(source.name);
  const left: Piece[] = hasMoved ? [{ ...plainPiece(source.name), renamedTo: piece.name }] : [];
  return { piece, left };
}

/** What stays of a deleted piece: its name, so that every device hears of it. */
export const deletedPiece = ({ name, renamedTo }: Piece): Piece =>
  withoutGaps({ ...plainPiece(name), renamedTo });
