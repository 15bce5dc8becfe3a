import type { WornLook } from '../wears/worn-look';
import { foldName } from '../text';
import { hasWords, searchWords } from './search';
import { TAG_CATEGORIES } from './tags';

/** What Looks are chosen by. Choices combine as OR within a facet and AND across facets. */
export const FACETS = [...TAG_CATEGORIES, 'kind', 'favourite', 'byStylist'] as const;
export type Facet = (typeof FACETS)[number];

/** The only choice of the `favourite` and `byStylist` facets. */
export const YES = 'yes';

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

const [IS, IS_NOT] = [[YES], []];
const valuesByLook = new WeakMap<WornLook, Record<Facet, readonly string[]>>();

function facetValues(look: WornLook) {
  let values = valuesByLook.get(look);
  if (!values) {
    values = {
      occasion: look.occasionTags,
      weather: look.weatherTags,
      mood: look.moodTags,
      custom: look.customTags.map(foldName),
      kind: [look.kind],
      favourite: look.favourite ? IS : IS_NOT,
      byStylist: look.authorId === look.ownerId ? IS_NOT : IS,
    };
    valuesByLook.set(look, values);
  }
  return values;
}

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
  const narrowed = FACETS.filter(facet => filter[facet].length > 0);
  const open = FACETS.filter(facet => filter[facet].length === 0);
  const words = searchWords(filter.search);

  const looks: L[] = [];
  const keptOutOnlyBy = new Map<FilterPart, number>();
  const tallies = Object.fromEntries(FACETS.map(facet => [facet, new Map()])) as Record<
    Facet,
    Map<string, number>
  >;

  for (const look of all) {
    const values = facetValues(look);
    const failedFacets = narrowed.filter(
      facet => !values[facet].some(value => filter[facet].includes(value)),
    );
    const failed: FilterPart[] = [...failedFacets];
    if (look.archived !== filter.archived) failed.push('archived');
    if (failed.length < 2 && !hasWords(look, words)) failed.push('search');
    if (failed.length > 1) continue;

    if (failed[0]) increment(keptOutOnlyBy, failed[0]);
    else looks.push(look);
    for (const facet of failed[0] ? failedFacets : open) {
      for (const value of values[facet]) increment(tallies[facet], value);
    }
  }

  const countOf = (part: FilterPart) => keptOutOnlyBy.get(part) ?? 0;
  const [best] = activeParts(filter).sort((a, b) => countOf(b) - countOf(a));
  return {
    looks,
    countWith: (facet, choice) =>
      (tallies[facet].get(choice) ?? 0) + (narrowed.includes(facet) ? looks.length : 0),
    archivedCount: filter.archived ? looks.length : countOf('archived'),
    bestToDrop:
      looks.length === 0 && best && countOf(best) > 0 ? { part: best, count: countOf(best) } : null,
  };
}

function increment<Key>(counts: Map<Key, number>, key: Key) {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}
