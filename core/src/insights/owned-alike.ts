import { foldForSearch } from '../looks/search';
import type { WornLook } from '../wears/worn-look';
import { garmentWords, kindOf, namesSameThing } from './garment-words';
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
  const kind = kindOf(wanted);
  const named = wanted.length
    ? [...piecesOf(looks).values()].map(piece => ({ piece, words: garmentWords(piece.name) }))
    : [];

  const whole = (words: string[], word: string) => words.some(own => namesSameThing(own, word));
  // The last word may still be half typed, unless it already names something.
  const last = wanted[wanted.length - 1] ?? '';
  const unfinished = !named.some(({ words }) => whole(words, last));
  const has = (words: string[], word: string) =>
    whole(words, word) || (unfinished && word === last && words.some(own => own.startsWith(word)));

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
  const phrase = foldForSearch(query).trim().replace(/\s+/g, ' ');
  const atWordStart = new RegExp(`(?:^|[^a-z])${phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
  return ({ notes, customTags }: WornLook) =>
    [notes, ...customTags].some(text => text && atWordStart.test(foldForSearch(text)));
}
