import { remembered } from './remembered';

export const characterCount = (text: string): number => Array.from(text).length;

const ASCII = /^[\0-~]*$/;
/** Most names are such, and folding them takes no more than lower case. */
const PLAIN_WORDS = /^[!-_a-~]+(?: [!-_a-~]+)*$/;

/** Pasted along with text, and never seen: soft hyphens, zero-width spaces, direction overrides. */
const INVISIBLE = /[\u00ad\u180e\u200b\u202a-\u202e\u2060-\u2069\u3164\ufeff]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
/** Before a right-to-left letter such a mark can set the order of words, so it stays in view. */
const LOOSE_MARKS = /[\u061c\u200e\u200f](?![\u05d0-\u05ea\u0620-\u06d3])/g;
/** A joiner shapes Persian words and emoji, so it goes only where it joins nothing. */
const LOOSE_JOINERS = /(^|\s)(?:\u200c|\u200d|\ufe0f)+|(?:\u200c|\u200d)+(?=\s|$)/g;
const JOINERS = /\u200c|\u200d/g;

/** For an address, in which no mark or joiner has any business. */
export const withoutUnseen = (text: string): string =>
  text.replace(INVISIBLE, '').replace(DIRECTION_MARKS, '').replace(JOINERS, '');

/** A tag or piece name as it is stored and shown. */
export const tidyName = remembered(name => {
  const visible = ASCII.test(name)
    ? name
    : name
        .replace(INVISIBLE, '')
        .replace(LOOSE_MARKS, '')
        .replace(LOOSE_JOINERS, '$1')
        .normalize('NFC');
  return visible.trim().replace(/\s+/g, ' ');
});

/** The same without any direction mark, for text that is read and not shown. */
export const bareName = (name: string): string => tidyName(name.replace(DIRECTION_MARKS, ''));

/** Replaces each character of a key with the key's value. */
function replacing(forms: Record<string, string>) {
  const plain = new Map(
    Object.entries(forms).flatMap(([written, form]) => [...written].map(each => [each, form])),
  );
  const any = new RegExp(`[${[...plain.keys()].join('')}]`, 'g');
  return (text: string) => text.replace(any, each => plain.get(each) ?? each);
}

/** What keyboards and capitals write in more than one way. */
const withUsualForms = replacing({
  '‘’ʼ′´`': "'",
  '“”„': '"',
  '‐‑‒–—−': '-',
  ß: 'ss',
  ı: 'i',
  ς: 'σ',
  ی: 'ي',
  ک: 'ك',
  '\u200c': ' ',
  '\u0640': '',
  '\ufe0f': '',
});

/**
 * The identity of a tag or piece: two names that fold alike are the same thing. Accents count, as
 * in many languages they tell words apart. The server stores folded names, so a change here needs
 * a migration.
 */
export const foldName = remembered(name => {
  if (PLAIN_WORDS.test(name)) return name.toLowerCase();
  // Normalising first would turn the acute that people type for an apostrophe into a space and an accent.
  const tidy = bareName(name);
  const lower = withUsualForms(withUsualForms(tidy).normalize('NFKD').toLowerCase());
  return tidyName(lower.replace(/i\u0307+/g, 'i')) || tidy;
});

/** The zero of each script whose digits a phone's region can choose. */
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0x1c50, 0xabf0, 0x11136, 0x1e950,
];
const DIGITS = new Map(
  ZEROS.flatMap(zero =>
    [...'0123456789'].map((digit, n) => [String.fromCodePoint(zero + n), digit]),
  ),
);

export const withAsciiDigits = (text: string): string =>
  text.replace(/[^\0-\u065f]/gu, each => DIGITS.get(each) ?? each);

/** Latin, Greek and Cyrillic accents, then the vowel marks of Hebrew and Arabic. */
const MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]|\u0670/g;

/** Letters that Unicode does not split into a base and a mark. */
const withBaseLetters = replacing({
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ٱ: 'ا',
  ى: 'ي',
  ة: 'ه',
});

/** The dots keep a run's spaces and joiners from being trimmed as if they ended a name. */
const withoutMarks = remembered(run =>
  withAsciiDigits(withBaseLetters(foldName(`.${run}.`).normalize('NFD').replace(MARKS, '')))
    .normalize('NFC')
    .slice(1, -1),
);

/** Text as search compares it: folded like a name, without accents, and "Levi's" as "levis". */
export function foldForSearch(text: string): string {
  const folded = (ASCII.test(text) ? text : text.replace(/[^\0-~]+/g, withoutMarks)).toLowerCase();
  const hasApostrophe = folded.includes("'") || folded.includes('`');
  return hasApostrophe ? folded.replace(/['`]s\b/g, 's') : folded;
}

/** People list things with commas or semicolons, in whichever script they type. */
export const LIST_SEPARATOR = /[,;\n，；、､﹐﹑﹔،؛]/;

/** Drops blanks and repeats, and keeps the first spelling of each name. */
export function distinctNames(names: readonly string[]): string[] {
  const spellings = new Map<string, string>();
  for (const name of names) {
    const identity = foldName(name);
    if (identity && !spellings.has(identity)) spellings.set(identity, tidyName(name));
  }
  return [...spellings.values()];
}

/** By code unit, so that the order is the same on every device and in every locale. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** A to Z, with "écharpe" among the Es. */
export const compareNames = (a: string, b: string): number =>
  compareText(foldForSearch(a), foldForSearch(b)) || compareText(a, b);
