import { foldName } from '../text';
import type { WornLook } from '../wears/worn-look';
import { bitsOf, type Facet, FACETS, FIXED_FACETS } from './facets';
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

/** The one part of a filter that keeps a Look out, or that more than one does. Null lets it in. */
export type Obstacle = FilterPart | 'several' | null;

export function obstacleUnder(filter: LookFilter): (look: WornLook) => Obstacle {
  const { custom: wantedTags, archived } = filter;
  const words = searchWords(filter.search);
  const narrowed = FIXED_FACETS.filter(facet => filter[facet].length > 0).map(facet => ({
    facet,
    wanted: bitsOf(facet, filter[facet]),
  }));
  const isWantedTag = (tag: string) => wantedTags.includes(foldName(tag));

  return look => {
    let found: Obstacle = look.archived === archived ? null : 'archived';
    // Without a JIT, an iterator for each of thousands of Looks costs more than the test itself.
    for (let at = 0; at < narrowed.length; at++) {
      const { facet, wanted } = narrowed[at]!;
      if (!(look.choices & wanted)) found = found ? 'several' : facet;
    }
    if (wantedTags.length > 0 && !look.customTags.some(isWantedTag)) {
      found = found ? 'several' : 'custom';
    }
    if (words.length > 0 && found !== 'several' && !hasWords(look, words))
      found = found ? 'several' : 'search';
    return found;
  };
}

/** In the order given. */
export function filterLooks<L extends WornLook>(all: readonly L[], filter: LookFilter): L[] {
  const obstacleOf = obstacleUnder(filter);
  return all.filter(look => !obstacleOf(look));
}
