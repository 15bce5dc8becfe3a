import { compoundsOf } from '../garments/vocabulary';
import { foldForSearch, LIST_SEPARATOR } from '../text';
import type { WornLook } from '../wears/worn-look';
import { bitsOfTags } from './facets';
import { BUILT_IN_TAGS } from './tags';

type Searchable = Pick<WornLook, 'notes' | 'pieces' | 'customTags' | 'choices'>;

export interface SearchWord {
  /** As it was typed, then the other words that will do for it. */
  forms: readonly string[];
  /** The built-in tags that it begins, as bits. */
  tagBits: number;
}

const BETWEEN_WORDS = new RegExp(`\\s|${LIST_SEPARATOR.source}`);
const PUNCTUATION_AROUND = /^["'(#]+|["').!?:。]+$/g;

const searchWord = (word: string): SearchWord => ({
  forms: word.length < 3 ? [word] : [...new Set([word, ...compoundsOf(word)])],
  tagBits: bitsOfTags(
    Object.values(BUILT_IN_TAGS)
      .flat()
      .filter(tag => tag.startsWith(word)),
  ),
});

export const searchWords = (query: string): SearchWord[] =>
  foldForSearch(query)
    .split(BETWEEN_WORDS)
    .filter(Boolean)
    .map(typed => searchWord(typed.replace(PUNCTUATION_AROUND, '') || typed));

/** Folded Latin, Greek or Cyrillic. Other scripts leave out spaces, or join "the" to its noun. */
const isSpacedLetter = (code: number) =>
  (code >= 97 && code <= 122) || (code > 223 && code < 0x530);

function beginsAWord(text: string, word: string): boolean {
  let at = text.indexOf(word);
  if (!isSpacedLetter(word.charCodeAt(0))) return at >= 0;
  while (at > 0 && isSpacedLetter(text.charCodeAt(at - 1))) at = text.indexOf(word, at + 1);
  return at >= 0;
}

/** Whether one of these begins a word of the folded text: "red" is not in "tailored". */
function hasAnyForm(folded: string, forms: readonly string[]): boolean {
  for (let at = 0; at < forms.length; at++) if (beginsAWord(folded, forms[at]!)) return true;
  return false;
}

export function nameHasWords(name: string, words: readonly SearchWord[]): boolean {
  const folded = foldForSearch(name);
  return words.every(({ forms }) => hasAnyForm(folded, forms));
}

const foldedTexts = new WeakMap<Searchable, string>();

/** A Look's pieces, custom tags and notes as search compares them. */
export function foldedTextOf(look: Searchable): string {
  let text = foldedTexts.get(look);
  if (text === undefined) {
    text = foldForSearch(look.pieces.concat(look.customTags, look.notes).join());
    foldedTexts.set(look, text);
  }
  return text;
}

/** Does the slow half of a first search, for the moment before anything is typed. */
export const prepareSearch = (looks: readonly Searchable[]): void => looks.forEach(foldedTextOf);

/** Whether each word is in the Look's notes, tags or pieces. */
export function hasWords(look: Searchable, words: readonly SearchWord[]): boolean {
  for (let at = 0; at < words.length; at++) {
    const { forms, tagBits } = words[at]!;
    if (!(tagBits & look.choices) && !hasAnyForm(foldedTextOf(look), forms)) return false;
  }
  return true;
}
