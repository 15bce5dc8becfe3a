import { activeParts, type FilterPart, withoutPart } from '@lookbook/core/looks/filter';
import { BUILT_IN_CATEGORIES } from '@lookbook/core/looks/tags';
import X from 'lucide-react-native/icons/x';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { partLabel } from '#/format/filters';
import { changeFilter, type FilteredLooks } from '#/state/lookbook/filters';

const SHOWN_ELSEWHERE: readonly FilterPart[] = [...BUILT_IN_CATEGORIES, 'search'];

/** What was switched on in the sheet, so that no filter works unseen. */
export function SheetFilters({ shown: { ownerId, filter, all } }: { shown: FilteredLooks }) {
  const parts = activeParts(filter).filter(part => !SHOWN_ELSEWHERE.includes(part));
  return (
    <ChipGroup>
      {parts.map(part => (
        <Chip
          key={part}
          testID={`filter-active-${part}`}
          label={partLabel(filter, part, all)}
          selected
          trailingIcon={X}
          onPress={() => changeFilter(ownerId, current => withoutPart(current, part))}
        />
      ))}
    </ChipGroup>
  );
}
