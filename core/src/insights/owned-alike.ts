import { describeEach, describeGarment, type Description } from '../garments/describe';
import { type Likeness, likeness, likenessAs } from '../garments/likeness';
import { isSortOf, vocabulary } from '../garments/vocabulary';
import { foldedTextOf, prepareSearch } from '../looks/search';
import { categoryOf, type PieceRecords, wardrobeOf } from '../pieces/wardrobe';
import { remembered } from '../remembered';
import { foldForSearch } from '../text';
import type { WornLook } from '../wears/worn-look';
import { comparePieces, daysWorn, withWears, type WornPiece } from './pieces';

/** Wears are of all time, the most worn first. */
type PiecesAlike<L> = Record<Likeness, WornPiece<L>[]>;

export interface OwnedAlike<L> extends PiecesAlike<L> {
  /** The nearest thing found. `mentioned` is in a Look's notes or custom tags alone. */
  closest: Likeness | 'mentioned' | null;
  /** Looks with one of those pieces, then Looks that mention it. */
  looks: L[];
  /** Days on which any of the closest pieces was worn. */
  wearCount: number;
  lastWornAt: string | null;
}

export const NEAREST_FIRST = ['same', 'similar', 'named'] as const;

const descriptionOf = remembered(describeGarment);

/** Does the slow half of a first answer, for the moment before anything is typed. */
export function prepareAlike(looks: readonly WornLook[], records: PieceRecords): void {
  for (const { name } of wardrobeOf(looks, records)) descriptionOf(name);
  prepareSearch(looks);
}

export function piecesAlike<L extends WornLook>(
  looks: readonly L[],
  query: string,
  records: PieceRecords,
): PiecesAlike<L> {
  const found: PiecesAlike<L> = { same: [], similar: [], named: [] };
  if (!query.trim()) return found;
  const wanted = describeGarment(query);
  const relatives: WornPiece<L>[] = [];
  for (const piece of wardrobeOf(looks, records)) {
    const owned = descriptionOf(piece.name);
    const how = records.get(piece.key)?.category
      ? likenessAs(categoryOf(piece.name, records), owned, wanted)
      : likeness(owned, wanted);
    const isRelative =
      how === 'similar' && wanted.garment && !isSortOf(owned.garment, wanted.garment);
    if (how) (isRelative ? relatives : found[how]).push(withWears(piece));
  }
  for (const how of NEAREST_FIRST) found[how].sort(comparePieces.mostWorn);
  // Other blazers come before a coat, however often that is worn.
  found.similar.push(...relatives.sort(comparePieces.mostWorn));
  return found;
}

/** What the lookbook already holds that is like something about to be bought. */
export function ownedAlike<L extends WornLook>(
  looks: readonly L[],
  query: string,
  records: PieceRecords = new Map(),
): OwnedAlike<L> {
  const found = piecesAlike(looks, query, records);
  const looksWith = (how: Likeness) => found[how].flatMap(piece => piece.looks);
  const nearest = NEAREST_FIRST.find(how => found[how].length > 0);
  const worn = nearest ? looksWith(nearest) : [];
  const lastWornAt = worn.reduce(
    (latest, look) => (look.lastWornAt && look.lastWornAt > latest ? look.lastWornAt : latest),
    '',
  );
  const mentions = looksMentioning(looks, describeGarment(query));
  return {
    ...found,
    closest: nearest ?? (mentions.length ? 'mentioned' : null),
    looks: [...new Set([...NEAREST_FIRST.flatMap(looksWith), ...mentions])],
    wearCount: daysWorn(worn),
    lastWornAt: lastWornAt || null,
  };
}

/** Scraps of text, one of which any mention must hold. Reading every note would be too slow. */
function cluesTo({ garment, words }: Description): string[] {
  if (!garment) return words.slice(-1).map(word => word.slice(0, -1) || word);
  const names = [...vocabulary().garments.values()]
    .filter(other => isSortOf(other, garment))
    .flatMap(other => other.names);
  return [...new Set(names.map(name => name.replace(/^.* /, '').slice(0, 4)))];
}

/** For people who describe their clothes in notes and name no pieces. */
function looksMentioning<L extends WornLook>(looks: readonly L[], wanted: Description): L[] {
  const clues = cluesTo(wanted);
  if (!clues.length) return [];
  const isIt = (said: Description) => (likeness(said, wanted) ?? 'similar') !== 'similar';
  const hasClue = (text: string) => clues.some(clue => text.includes(clue));
  return looks.filter(look => {
    if (!hasClue(foldedTextOf(look))) return false;
    const text = foldForSearch(`${look.notes},${look.customTags.join()}`);
    return hasClue(text) && describeEach(text).some(isIt);
  });
}
