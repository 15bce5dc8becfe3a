import type { LookEdit } from '../api/looks';
import type { PieceChanges } from '../api/pieces';
import type { Piece } from '../records/piece';
import { distinctNames, foldName } from '../text';
import { namesWithout } from './names';

/** Finds a piece's record by its folded name. */
export type PieceFinder = (key: string) => Piece | undefined;

export const plainPiece = (name: string): Piece => ({ name, priceCents: null, currency: null });

const successorOf = ({ name, renamedTo }: Piece) =>
  renamedTo !== undefined && foldName(renamedTo) !== foldName(name) ? renamedTo : undefined;

export const isRenamedAway = (piece: Piece): boolean => successorOf(piece) !== undefined;

/** What the piece is called now. A rename puts its target in use, so there are no loops. */
export function currentName(name: string, find: PieceFinder): string {
  const piece = find(foldName(name));
  const next = piece && successorOf(piece);
  return next === undefined ? name : currentName(next, find);
}

/** A name that the sender knew follows its piece. One that was new to them stands as written. */
export const meantName = (name: string, newPieces: readonly string[], find: PieceFinder) =>
  namesWithout([name], newPieces).length ? currentName(name, find) : name;

/** The edit, with each piece under the name that it has now. */
export function withCurrentNames<Edit extends LookEdit>(edit: Edit, find: PieceFinder): Edit {
  const { pieces, add, remove, newPieces } = edit;
  const follow = (names: string[], except = newPieces ?? []) =>
    names.map(name => meantName(name, except, find));
  return {
    ...edit,
    ...(pieces && newPieces && { pieces: follow(pieces) }),
    ...(add?.pieces && { add: { ...add, pieces: follow(add.pieces) } }),
    ...(remove?.pieces && { remove: { ...remove, pieces: follow(remove.pieces, []) } }),
  };
}

/** The records to store when a Look names these pieces: a name in use leads nowhere else. */
export const namesBackInUse = (names: readonly string[], find: PieceFinder): Piece[] =>
  names.flatMap(name => {
    const piece = find(foldName(name));
    return piece && isRenamedAway(piece) ? { ...plainPiece(name), renamedTo: name } : [];
  });

/** The name that a change gives its piece, if it gives one. */
export const nameGiven = ({ name, newPieces }: PieceChanges, find: PieceFinder) =>
  name !== undefined && newPieces ? meantName(name, newPieces, find) : name;

/** A Look's pieces after a rename; renaming to a piece that it has already merges the two. */
export function withPieceRenamed(pieces: readonly string[], from: string, to: string): string[] {
  const renamed = [foldName(from), foldName(to)];
  return distinctNames(pieces.map(piece => (renamed.includes(foldName(piece)) ? to : piece)));
}
