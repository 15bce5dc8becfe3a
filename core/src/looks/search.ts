import type { Look } from '../api/looks';
import { allTags, type LookTags } from './tags';

type Searchable = LookTags & Pick<Look, 'notes' | 'pieces'>;

const ACCENTS = /[\u0300-\u036f]/g;
const NOT_ASCII = /[^\0-~]/;

/** Letters that Unicode does not split into a base and an accent, and keyboards' curly quotes. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text as search compares it: without case or accents. */
export function foldForSearch(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(HAS_PLAIN_FORM, letter => PLAIN_FORMS[letter] ?? letter);
}

export const searchWords = (query: string): string[] =>
  foldForSearch(query).split(/\s+/).filter(Boolean);

const foldedTexts = new WeakMap<Searchable, string>();

/** Whether each word is somewhere in the Look's notes, tags or pieces. */
export function hasWords(look: Searchable, words: readonly string[]): boolean {
  if (words.length === 0) return true;
  const text =
    foldedTexts.get(look) ??
    foldForSearch([look.notes, ...allTags(look), ...look.pieces].join('\n'));
  foldedTexts.set(look, text);
  return words.every(word => text.includes(word));
}
