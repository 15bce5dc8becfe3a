import { foldForSearch, searchWords } from '../looks/search';
import type { WornLook } from '../wears/worn-look';
import { garmentWords, kindOf, namesSameThing, plainWords } from './garment-words';
import { comparePieces, daysWorn, piecesOf, withWears, type WornPiece } from './pieces';

interface PiecesAlike<L> {
  /** Pieces whose name has every word typed. Wears are of all time, the most worn first. */
  same: WornPiece<L>[];
  /** The same sort of garment, in another colour or cloth. */
  similar: WornPiece<L>[];
}

export interface OwnedAlike<L> extends PiecesAlike<L> {
  /** Looks with one of those pieces, then Looks whose notes or custom tags have the words. */
  looks: L[];
  /** Days on which any of the `same` pieces was worn, or else any of the similar ones. */
  wearCount: number;
  lastWornAt: string | null;
}

export function piecesAlike<L extends WornLook>(
  looks: readonly L[],
  query: string,
): PiecesAlike<L> {
  const wanted = garmentWords(query);
  const last = wanted[wanted.length - 1];
  if (!last) return { same: [], similar: [] };
  const kind = kindOf(wanted);
  const named = [...piecesOf(looks).values()].map(piece => ({
    piece,
    words: garmentWords(piece.name),
  }));

  // The last word may still be half typed, unless it already names something.
  const isWhole = named.some(({ words }) => words.some(own => namesSameThing(own, last)));
  const begun = (isWhole ? [] : named.flatMap(({ piece }) => plainWords(piece.name))).filter(own =>
    own.startsWith(last),
  );
  const endings = new Set(begun.flatMap(garmentWords));
  const has = (words: string[], word: string) =>
    words.some(own => namesSameThing(own, word) || (word === last && endings.has(own)));

  const same: WornPiece<L>[] = [];
  const similar: WornPiece<L>[] = [];
  for (const { piece, words } of named) {
    if (wanted.every(word => has(words, word))) same.push(withWears(piece));
    else if (kind && has([kindOf(words) ?? ''], kind)) similar.push(withWears(piece));
  }
  return { same: same.sort(comparePieces.mostWorn), similar: similar.sort(comparePieces.mostWorn) };
}

/** What the lookbook already holds that is like something about to be bought. */
export function ownedAlike<L extends WornLook>(looks: readonly L[], query: string): OwnedAlike<L> {
  const { same, similar } = piecesAlike(looks, query);
  const closest = (same.length ? same : similar).flatMap(piece => piece.looks);
  const lastWornAt = closest.reduce(
    (latest, look) => (look.lastWornAt && look.lastWornAt > latest ? look.lastWornAt : latest),
    '',
  );
  const mentions = garmentWords(query).length ? looks.filter(mentioning(query)) : [];
  return {
    same,
    similar,
    looks: [...new Set([...[...same, ...similar].flatMap(piece => piece.looks), ...mentions])],
    wearCount: daysWorn(closest),
    lastWornAt: lastWornAt || null,
  };
}

/** For people who describe their clothes in notes and name no pieces. */
function mentioning(query: string) {
  const words = searchWords(query).map(word => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  const phrase = new RegExp(`(?:^|[^a-z])${words.join('\\s+')}(?:e?s)?(?![a-z])`);
  return ({ notes, customTags }: WornLook) =>
    [notes, ...customTags].some(text => text && phrase.test(foldForSearch(text)));
}
