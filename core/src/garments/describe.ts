import { remembered } from '../remembered';
import { foldForSearch, LIST_SEPARATOR } from '../text';
import type { PieceCategory } from './categories';
import { AFTER_A_DESCRIPTION, ALSO_DESCRIBES, FILLERS } from './table';
import { type Garment, isSortOf, stemOf, type Term, vocabulary } from './vocabulary';

/** What a piece's name, or a shop's title, says. */
export interface Description {
  /** The head noun, if the table has it: a "shirt dress" is a dress, and "dress shoes" are shoes. */
  garment?: Garment;
  colours: Term[];
  patterns: Term[];
  /** The stems of the other words that describe it, such as its cloth, cut and brand. */
  words: string[];
}

interface Token {
  stem: string;
  garment?: Garment;
  colour?: Term;
  pattern?: Term;
}

const LONGEST_NAME = 3;
/** Thai, Japanese and Chinese, which put no spaces between words. */
export const UNSPACED = /[\u0e01-\u0e5b\u3041-\u30ff\u3400-\u9fff]+/;
const EVERY_UNSPACED = new RegExp(UNSPACED.source, 'g');
const SIZES_AND_PRICES =
  /\b(?:size|sz|uk|us|eu) ?(?:\d+(?:\.\d)?|x*[sml]|small|medium|large)\b|[$£€¥] ?\d[\d.,]*|\d[\d.,]* ?[$£€]/g;
const BRANDS_LIKE_COLOURS = /\b(old|white|red) (navy|stuff|company|wing)\b/g;
const CLAUSE_END = new RegExp(`${LIST_SEPARATOR.source}|[()|:!?…]|\\.(?!\\d)| [-/] `, 'g');
/** What follows these is about something else: "blazer with gold buttons", "bag for shoes". */
const ASIDES = new Set(
  'with without w for from by at to that which like and or over under'.split(' '),
);

const tokenFor = remembered((word): Token => {
  const { garments, colours, patterns, sameWords } = vocabulary();
  const stem = stemOf(word);
  return {
    stem: sameWords.get(stem)?.names[0] ?? stem,
    garment: garments.get(stem),
    colour: colours.get(stem),
    pattern: patterns.get(stem),
  };
});

function tokensOf(words: readonly string[]): Token[] {
  const tokens: Token[] = [];
  for (let at = 0; at < words.length; at++) {
    let joined = words[at]!;
    let longest = tokenFor(joined);
    const end = Math.min(at + LONGEST_NAME, words.length);
    for (let next = at + 1; next < end; next++) {
      const token = tokenFor((joined += words[next]!));
      if (!token.garment && !token.colour && !token.pattern) continue;
      longest = token;
      at = next;
    }
    tokens.push(longest);
  }
  let named = false;
  return tokens.map((token, at) => {
    if (!AFTER_A_DESCRIPTION.has(tokens[at + 1]?.stem ?? '')) {
      named ||= !!token.garment;
      return token;
    }
    // In "blazer gold buttons" it is the buttons that are gold.
    return named ? { stem: token.stem } : { ...token, garment: undefined };
  });
}

/** The text's clauses, each with the word that led into it. */
function clausesOf(text: string) {
  const clauses = [{ after: '', words: [] as string[] }];
  const words = foldForSearch(text)
    .replace(SIZES_AND_PRICES, ' ')
    .replace(BRANDS_LIKE_COLOURS, '$1$2')
    .replace(EVERY_UNSPACED, ' $& ')
    .replace(CLAUSE_END, ' , ')
    .split(/[\s!-+\--/:-@[-`{-~。]+/);
  for (const word of words) {
    if (word === ',' || word === 'in' || ASIDES.has(word)) clauses.push({ after: word, words: [] });
    else if (word && !FILLERS.has(word)) clauses[clauses.length - 1]!.words.push(word);
  }
  return clauses.map(({ after, words }) => ({ after, tokens: tokensOf(words) }));
}

/** The last garment named, or a sort of it that is named too, as in "tote bag". */
function headOf(tokens: readonly Token[]): Garment | undefined {
  const named = tokens.filter(token => token.garment);
  const certain = named.filter(token => !ALSO_DESCRIBES.has(token.stem));
  const last = (certain.length ? certain : named).pop()?.garment;
  return tokens.reduce(
    (head, { garment }) => (head && isSortOf(garment, head) ? garment : head),
    last,
  );
}

function describeTokens(tokens: readonly Token[]): Description {
  const garment = headOf(tokens);
  const colours = tokens.flatMap(token => token.colour ?? []);
  const isHead = (token: Token) => !!token.garment && isSortOf(garment, token.garment);
  return {
    garment,
    // "Navy blue" is one colour.
    colours: colours.filter(colour => !colours.some(other => other.parent === colour)),
    patterns: tokens.flatMap(token => token.pattern ?? []),
    words: tokens
      .filter(token => !token.colour && !token.pattern && !isHead(token))
      .map(token => token.stem),
  };
}

const isOnlyColour = (tokens: readonly Token[]) =>
  tokens.every(
    ({ colour, pattern, stem }) => colour || pattern || /^(light|dark|pale)$/.test(stem),
  );

/** Reads up to the garment's own clause. Of what follows, only a colour counts: "jeans, in blue". */
function ownTokens(text: string): Token[] {
  const own: Token[] = [];
  let named = false;
  let aside = false;
  for (const { after, tokens } of clausesOf(text)) {
    if (after === 'with' || (named && after !== 'and')) aside = ASIDES.has(after);
    if (aside || (named && !isOnlyColour(tokens))) continue;
    own.push(...tokens);
    named ||= tokens.some(token => token.garment && !ALSO_DESCRIBES.has(token.stem));
  }
  return own;
}

export const describeGarment = (text: string): Description => describeTokens(ownTokens(text));

/** Everything that running text, such as a Look's notes, speaks of. */
export const describeEach = (text: string): Description[] =>
  clausesOf(text).map(({ tokens }) => describeTokens(tokens));

/** A piece's category as its name suggests it, or null. */
export const guessCategory = remembered(
  (name): PieceCategory | null => headOf(ownTokens(name))?.category ?? null,
);
