import type { Facet } from '@lookbook/core/looks/facets';
import type { FilterPart, LookFilter } from '@lookbook/core/looks/filter';
import type { LookKind, LookTags } from '@lookbook/core/looks/tags';
import { foldName } from '@lookbook/core/text';
import { t } from '#/translations';
import { kindLabel, tagLabel } from './looks';

export function choiceLabel(facet: Facet, choice: string): string {
  if (facet === 'favourite' || facet === 'byStylist') return t(`lookbook.filters.${facet}`);
  return facet === 'kind' ? kindLabel(choice as LookKind) : tagLabel(choice);
}

function spellingOf(folded: string, looks: readonly LookTags[]): string {
  for (const { customTags } of looks) {
    const tag = customTags.find(name => foldName(name) === folded);
    if (tag) return tag;
  }
  return folded;
}

/** "Work or Casual", "Favourites", "“linen”" */
export function partLabel(
  filter: LookFilter,
  part: FilterPart,
  looks: readonly LookTags[],
): string {
  if (part === 'search') return t('lookbook.quoted', { text: filter.search.trim() });
  if (part === 'archived') return t('lookbook.filters.archived');
  return filter[part]
    .map(choice => (part === 'custom' ? spellingOf(choice, looks) : choiceLabel(part, choice)))
    .reduce((first, second) => t('lookbook.either', { first, second }));
}
