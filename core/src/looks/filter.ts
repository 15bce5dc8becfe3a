import type { WornLook } from '../wears/worn-look';
import { bitsOf, choicesOf, FACETS, FIXED_FACETS, placeOf, type Facet } from './facets';
import { hasWords, searchWords } from './search';

/** Custom tags are given folded. */
export interface LookFilter extends Record<Facet, readonly string[]> {
  search: string;
  /** Shows the archive in place of the lookbook. */
  archived: boolean;
}

export type FilterPart = keyof LookFilter;

export const NO_FILTER: LookFilter = {
  occasion: [],
  weather: [],
  mood: [],
  custom: [],
  kind: [],
  favourite: [],
  byStylist: [],
  search: '',
  archived: false,
};

export function activeParts(filter: LookFilter): FilterPart[] {
  const parts: FilterPart[] = FACETS.filter(facet => filter[facet].length > 0);
  if (filter.search.trim()) parts.push('search');
  if (filter.archived) parts.push('archived');
  return parts;
}

export function withChoiceToggled(filter: LookFilter, facet: Facet, choice: string): LookFilter {
  const others = filter[facet].filter(chosen => chosen !== choice);
  const wasChosen = others.length < filter[facet].length;
  return { ...filter, [facet]: wasChosen ? others : [...others, choice] };
}

export const withoutPart = (filter: LookFilter, part: FilterPart): LookFilter => ({
  ...filter,
  [part]: NO_FILTER[part],
});

export interface Filtered<L> {
  /** In the order given. */
  looks: L[];
  /** How many Looks there would be with this choice on. */
  countWith: (facet: Facet, choice: string) => number;
  /** How many Looks there would be with `archived` on. */
  archivedCount: number;
  /** With no match: the one part whose removal brings most Looks back, if any does. */
  bestToDrop: { part: FilterPart; count: number } | null;
}

/**
 * Filters and counts for every chip in one pass. A Look matters to a count only when it fails no
 * part of the filter, or fails just the part that the chip would change.
 */
export function filterLooks<L extends WornLook>(
  all: readonly L[],
  filter: LookFilter,
): Filtered<L> {
  const { custom: wantedTags, archived } = filter;
  const words = searchWords(filter.search);
  const narrowed = FIXED_FACETS.filter(facet => filter[facet].length > 0).map(facet => ({
    facet,
    wanted: bitsOf(facet, filter[facet]),
    whole: bitsOf(facet),
  }));
  const openBits = ~narrowed.reduce((bits, { whole }) => bits | whole, 0);

  const looks: L[] = [];
  const keptOutOnlyBy = new Map<FilterPart, number>();
  const tallyByPlace = new Array<number>(32).fill(0);
  const tallyByTag = new Map<string, number>();

  for (const look of all) {
    const { bits, custom } = choicesOf(look);
    const failed: FilterPart[] = [];
    let counted = openBits;
    for (const { facet, wanted, whole } of narrowed) {
      if (bits & wanted) continue;
      failed.push(facet);
      counted = whole;
    }
    const failedFixedFacet = failed.length > 0;
    if (wantedTags.length > 0 && !custom.some(tag => wantedTags.includes(tag)))
      failed.push('custom');
    if (look.archived !== archived) failed.push('archived');
    if (failed.length < 2 && !hasWords(look, words)) failed.push('search');
    if (failed.length > 1) continue;

    const part = failed[0];
    if (part) increment(keptOutOnlyBy, part);
    else looks.push(look);
    if (!part || failedFixedFacet) countBits(bits & counted, tallyByPlace);
    if (part ? part === 'custom' : wantedTags.length === 0) {
      for (const tag of custom) increment(tallyByTag, tag);
    }
  }

  const tallyOf = (facet: Facet, choice: string) =>
    (facet === 'custom' ? tallyByTag.get(choice) : tallyByPlace[placeOf(facet, choice)]) ?? 0;
  const countOf = (part: FilterPart) => keptOutOnlyBy.get(part) ?? 0;
  const [best] = activeParts(filter).sort((a, b) => countOf(b) - countOf(a));
  return {
    looks,
    countWith: (facet, choice) =>
      tallyOf(facet, choice) + (filter[facet].length > 0 ? looks.length : 0),
    archivedCount: filter.archived ? looks.length : countOf('archived'),
    bestToDrop:
      looks.length === 0 && best && countOf(best) > 0 ? { part: best, count: countOf(best) } : null,
  };
}

function countBits(bits: number, tally: number[]) {
  for (let left = bits; left !== 0;) {
    const place = 31 - Math.clz32(left);
    tally[place] = (tally[place] ?? 0) + 1;
    left ^= 1 << place;
  }
}

function increment<Key>(counts: Map<Key, number>, key: Key) {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}
