import { compoundsOf } from '../garments/vocabulary';
import type { Look } from '../records/look';
import { foldForSearch, LIST_SEPARATOR } from '../text';
import type { LookTags } from './tags';

type Searchable = LookTags & Pick<Look, 'notes' | 'pieces'>;

/** One word that was typed, then the other words that will do for it. */
export type SearchWord = readonly string[];

const BETWEEN_WORDS = new RegExp(`\\s|${LIST_SEPARATOR.source}`);
const PUNCTUATION_AROUND = /^["'(#]+|["').!?:。]+$/g;

export const searchWords = (query: string): SearchWord[] =>
  foldForSearch(query)
    .split(BETWEEN_WORDS)
    .filter(Boolean)
    .map(typed => typed.replace(PUNCTUATION_AROUND, '') || typed)
    .map(word => (word.length < 3 ? [word] : [...new Set([word, ...compoundsOf(word)])]));

/** Folded Latin, Greek or Cyrillic. Other scripts leave out spaces, or join "the" to its noun. */
const isSpacedLetter = (code: number) =>
  (code >= 97 && code <= 122) || (code > 223 && code < 0x530);

function beginsAWord(text: string, word: string): boolean {
  let at = text.indexOf(word);
  if (!isSpacedLetter(word.charCodeAt(0))) return at >= 0;
  while (at > 0 && isSpacedLetter(text.charCodeAt(at - 1))) at = text.indexOf(word, at + 1);
  return at >= 0;
}

/** Whether each word begins a word of this folded text: "red" is not in "tailored". */
export function textHasWords(folded: string, words: readonly SearchWord[]): boolean {
  for (let at = 0; at < words.length; at++) {
    const forms = words[at]!;
    let form = 0;
    while (form < forms.length && !beginsAWord(folded, forms[form]!)) form++;
    if (form === forms.length) return false;
  }
  return true;
}

export const nameHasWords = (name: string, words: readonly SearchWord[]): boolean =>
  textHasWords(foldForSearch(name), words);

const foldedTexts = new WeakMap<Searchable, string>();

function foldedTextOf(look: Searchable): string {
  let text = foldedTexts.get(look);
  if (text === undefined) {
    const builtIn = look.occasionTags.concat(look.weatherTags as [], look.moodTags as []).join();
    text = foldForSearch(
      `${look.pieces.join()},${look.customTags.join()},${look.notes},${builtIn}`,
    );
    foldedTexts.set(look, text);
  }
  return text;
}

/** Whether each word is in the Look's notes, tags or pieces. */
export const hasWords = (look: Searchable, words: readonly SearchWord[]): boolean =>
  words.length === 0 || textHasWords(foldedTextOf(look), words);
