import type { Facet, FilterPart, LookFilter } from '@lookbook/core/looks/filter';
import type { LookKind } from '@lookbook/core/looks/tags';
import { kindLabel, tagLabel } from '../../format/looks';
import { t } from '../../translations';

export function choiceLabel(facet: Facet, choice: string): string {
  if (facet === 'favourite' || facet === 'byStylist') return t(`lookbook.filters.${facet}`);
  return facet === 'kind' ? kindLabel(choice as LookKind) : tagLabel(choice);
}

/** "Work or Casual", "Favourites", "“linen”" */
export function partLabel(filter: LookFilter, part: FilterPart): string {
  if (part === 'search') return t('lookbook.quoted', { text: filter.search.trim() });
  if (part === 'archived') return t('lookbook.filters.archived');
  return filter[part]
    .map(choice => choiceLabel(part, choice))
    .reduce((first, second) => t('lookbook.either', { first, second }));
}
