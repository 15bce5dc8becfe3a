import { foldForSearch } from '../looks/search';

/** Words for one thing, without their plural endings. The first stands for the rest. */
const SAME_THING = [
  'sweater jumper pullover',
  'trouser pant slack',
  'sneaker trainer',
  'tee tshirt',
  'hoodie hoody',
  'turtleneck rollneck poloneck',
  'bag handbag purse',
  'overall dungaree',
  'scarf scarve',
  'grey gray',
];

const USUAL_WORD = new Map(
  SAME_THING.map(line => line.split(' ')).flatMap(words => words.map(word => [word, words[0]!])),
);

const FILLERS = new Set('a an the my new pair of in and'.split(' '));

const COLOURS = new Set(
  (
    'black white grey navy blue red green yellow orange pink purple brown beige cream ivory tan ' +
    'camel olive khaki burgundy charcoal teal rust gold silver dark light'
  ).split(' '),
);

const singular = (word: string) =>
  word.length > 3 ? word.replace(/(ss|ch|sh)es$|([^s])s$/, '$1$2') : word;

export const plainWords = (name: string): string[] =>
  foldForSearch(name)
    .replace(/\b(t|roll|polo|turtle)[- ](?=shirt|neck)/g, '$1')
    .replace(/'/g, '')
    .split(/[\s!-/:-?]+/)
    .filter(word => word && !FILLERS.has(word));

/** The words of a garment's name, so that "Gray T-shirts" and "grey tee" have the same ones. */
export const garmentWords = (name: string): string[] =>
  plainWords(name)
    .map(singular)
    .map(word => USUAL_WORD.get(word) ?? word);

/** What sort of garment it is: the last word that is not a colour. */
export const kindOf = (words: readonly string[]): string | undefined =>
  words.filter(word => !COLOURS.has(word)).pop();

/** The end of a compound counts, as "coat" in "raincoat", and so does any part of unspaced script. */
export const namesSameThing = (word: string, wanted: string): boolean =>
  word === wanted ||
  (wanted.length > 3 && word.endsWith(wanted)) ||
  (/[\u0e00-\u0e7f\u3040-\u9fff]/.test(wanted) && word.includes(wanted));
