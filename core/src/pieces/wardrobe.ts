import type { PieceCategory } from '../garments/categories';
import { guessCategory } from '../garments/describe';
import { type OwnedPiece, pieceOf, piecesOf } from '../insights/pieces';
import type { Piece } from '../records/piece';
import { foldName } from '../text';
import type { WornLook } from '../wears/worn-look';

/** What has been said about a lookbook's pieces, by folded name. */
export type PieceRecords = ReadonlyMap<string, Piece>;

/** The one that was chosen, or else the one that its name suggests. */
export function categoryOf(name: string, records: PieceRecords): PieceCategory | null {
  const chosen = records.get(foldName(name))?.category;
  return chosen === 'none' ? null : (chosen ?? guessCategory(name));
}

const inNoLook = (key: string, { name }: Piece): OwnedPiece<never> => ({
  ...{ key, name },
  ...{ looks: [], archived: false, lastWornAt: null },
});

/** One piece by its folded name, whether or not it is in a Look. */
export function wardrobePiece<L extends WornLook>(
  looks: readonly L[],
  records: PieceRecords,
  key: string,
): OwnedPiece<L> | undefined {
  const record = records.get(key);
  return pieceOf(looks, key) ?? (record?.standalone && inNoLook(key, record));
}

/** Every piece: those that Looks name, and then those that are in none. */
export function wardrobeOf<L extends WornLook>(
  looks: readonly L[],
  records: PieceRecords,
): OwnedPiece<L>[] {
  const named = piecesOf(looks);
  const alone = [...records].filter(([key, record]) => record.standalone && !named.has(key));
  return [...named.values(), ...alone.map(([key, record]) => inNoLook(key, record))];
}
