import type { PieceCategory } from './categories';
import { type Description, UNSPACED } from './describe';
import { ALSO_DESCRIBES } from './table';
import { isSortOf, stemOf, type Term, vocabulary } from './vocabulary';

/** `same` is like it, `similar` is of its kind, and `named` only has the words that were typed. */
export type Likeness = 'same' | 'similar' | 'named';

const coversAll = (owned: readonly Term[], wanted: readonly Term[]) =>
  wanted.every(term => owned.some(own => isSortOf(own, term)));

const hasLookOf = (owned: Description, wanted: Description) =>
  coversAll(owned.colours, wanted.colours) && coversAll(owned.patterns, wanted.patterns);

const hasAll = (words: readonly string[], wanted: readonly string[]) =>
  wanted.every(word => words.includes(word));

/** A shop's title says more than a piece's name: "Zara oversized black blazer" is a "black blazer". */
const isSpeltOutBy = (owned: Description, wanted: Description) =>
  owned.garment === wanted.garment &&
  owned.colours.length + owned.words.length > 0 &&
  hasLookOf(wanted, owned) &&
  hasAll(wanted.words, owned.words);

/** How a piece compares with something to be bought. Where in doubt it claims the lesser. */
export function likeness(owned: Description, wanted: Description): Likeness | null {
  if (!wanted.garment) return likenessOfWords(owned, wanted);
  if (!isSortOf(owned.garment, wanted.garment)) {
    const related =
      owned.garment &&
      (owned.garment.kind === wanted.garment.kind || isSortOf(wanted.garment, owned.garment));
    if (related) return 'similar';
    // A brand or a cloth, typed alone, is also in the names of other garments.
    const stem = stemOf(wanted.garment.names[0]!);
    return ALSO_DESCRIBES.has(stem) && owned.words.includes(stem) ? 'named' : null;
  }
  const described = hasAll(owned.words, wanted.words) || isSpeltOutBy(owned, wanted);
  return described && hasLookOf(owned, wanted) ? 'same' : 'similar';
}

/** The word for anything in a category. An accessory may be a belt or a ring, so it has none. */
const generalGarment = (category: PieceCategory | null) =>
  category && category !== 'accessory' ? vocabulary().garments.get(stemOf(category)) : undefined;

/** The same for a piece whose owner has chosen its category, which counts for more than its name. */
export function likenessAs(
  category: PieceCategory | null,
  owned: Description,
  wanted: Description,
): Likeness | null {
  const byName = likeness(owned, wanted);
  const isAskedByName = !wanted.garment || wanted.garment === owned.garment;
  if (owned.garment?.category === category || (isAskedByName && byName)) return byName;
  return likeness({ ...owned, garment: generalGarment(category) }, wanted);
}

const HAN = /[\u3400-\u9fff]/;

/** Chinese may leave characters out: 白衬衫 is 白色衬衫. */
function isWithin(word: string, text: string): boolean {
  if (!HAN.test(word)) return text.includes(word);
  let at = -1;
  return [...word].every(character => (at = text.indexOf(character, at + 1)) >= 0);
}

/** For brands, other languages, garments that the table lacks, and a word still being typed. */
function likenessOfWords(owned: Description, wanted: Description): Likeness | null {
  const { words } = wanted;
  if (words.length + wanted.colours.length + wanted.patterns.length === 0) return null;
  const [last = '', ownLast = ''] = [words, owned.words].map(each => each[each.length - 1]);
  const terms = [owned.garment ?? [], owned.colours, owned.patterns].flat();
  const ownWords = [...owned.words, ...terms.flatMap(term => term.names.join(' ').split(' '))];
  const has = (word: string) =>
    UNSPACED.test(word)
      ? isWithin(word, owned.words.join(''))
      : ownWords.some(own => (word === last ? own.startsWith(word) : own === word));

  // The noun comes last in Chinese and Japanese, as in English.
  const noun = HAN.test(last.slice(-1)) ? last.slice(-2) : last;
  const sameNoun =
    !owned.garment && !!last && (UNSPACED.test(last) ? ownLast.endsWith(noun) : ownLast === noun);
  if (words.every(has) && hasLookOf(owned, wanted)) {
    // One word among others that are not understood may be a colour or a brand as well as a noun.
    const isWhole = UNSPACED.test(last) || hasAll(words, owned.words);
    return sameNoun && isWhole ? 'same' : 'named';
  }
  return sameNoun && words.length === 1 ? 'similar' : null;
}
