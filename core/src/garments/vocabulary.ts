import type { PieceCategory } from './categories';
import { COLOURS, ONLY_PLURAL, PATTERNS, SAME_WORDS, SHELVES } from './table';

/** A garment or a colour. Each is made once, so they compare by identity. */
export interface Term {
  /** As the table spells them. The first is the usual one. */
  names: string[];
  /** What it is a sort of. */
  parent?: Term;
}

export interface Garment extends Term {
  category: PieceCategory | null;
  /** Shared by the garments that can stand in for each other. */
  kind: string;
}

export const isSortOf = (term: Term | undefined, general: Term): boolean =>
  !!term && (term === general || isSortOf(term.parent, general));

/** The same for a word's singular and plural. It need not be a word itself. */
export function stemOf(word: string): string {
  if (word.length < 4 || !'se'.includes(word[word.length - 1]!) || ONLY_PLURAL.has(word))
    return word;
  return word
    .replace(/rves$/, 'rf')
    .replace(/(ss|ch|sh)es$|([^s])s$/, '$1$2')
    .replace(/ie$/, 'y');
}

function indexed<Entry extends Term>(entries: Entry[]): ReadonlyMap<string, Entry> {
  return new Map(
    entries.flatMap(entry => entry.names.map(name => [stemOf(name.replace(/ /g, '')), entry])),
  );
}

/** The terms of one `general: sort, sort` group. */
function group<Facts>(text: string, facts: Facts, parent?: Term): (Term & Facts)[] {
  const [first = '', ...sorts] = text.split(/[:,] /);
  const general = { ...facts, names: first.split('/'), parent };
  return [general, ...sorts.map(sort => ({ ...facts, names: sort.split('/'), parent: general }))];
}

function readTable() {
  const garments = SHELVES.flatMap(({ category, any, kinds }): Garment[] => {
    const general = any ? group(any, { category, kind: any }) : [];
    const groupsOf = (kind: string) =>
      kind.split(' | ').flatMap(text => group(text, { category, kind }, general[0]));
    return [...general, ...kinds.flatMap(groupsOf)];
  });
  const terms = (lines: string[]) => indexed(lines.flatMap(line => group(line, {})));
  return {
    garments: indexed(garments),
    colours: terms(COLOURS),
    patterns: terms(PATTERNS),
    sameWords: terms(SAME_WORDS),
  };
}

let read: ReturnType<typeof readTable> | undefined;

/** The table by stem, read on first use so that it costs the app's start nothing. */
export const vocabulary = () => (read ??= readTable());

/** The one-word garments that are a sort of this one and end in it: "raincoat" for "coat". */
export function compoundsOf(word: string): string[] {
  const { garments } = vocabulary();
  const stem = stemOf(word);
  const general = garments.get(stem);
  if (!general) return [];
  return [...garments]
    .filter(([name, garment]) => name.endsWith(stem) && isSortOf(garment, general))
    .map(([name]) => name);
}
