import { activeParts, withoutPart, type FilterPart } from '@lookbook/core/looks/filter';
import { BUILT_IN_CATEGORIES } from '@lookbook/core/looks/tags';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/Chip';
import { changeFilter, changeOrder, USUAL_ORDER, type FilteredLooks } from '../../stores/filters';
import { useLookbookAfterPaint } from '../../stores/lookbook';
import { partLabel } from './filter-labels';

const SHOWN_ELSEWHERE: readonly FilterPart[] = [...BUILT_IN_CATEGORIES, 'search'];

/** What was switched on in the sheet, so that no filter works unseen. */
export function SheetFilters({ shown: { ownerId, filter, order } }: { shown: FilteredLooks }) {
  const { t } = useTranslation();
  const { looks } = useLookbookAfterPaint(ownerId);
  const parts = activeParts(filter).filter(part => !SHOWN_ELSEWHERE.includes(part));
  return (
    <ChipGroup>
      {order !== USUAL_ORDER && (
        <Chip
          testID="filter-active-order"
          label={t(`lookbook.orders.${order}`)}
          selected
          trailingIcon={X}
          onPress={() => changeOrder(ownerId, USUAL_ORDER)}
        />
      )}
      {parts.map(part => (
        <Chip
          key={part}
          testID={`filter-active-${part}`}
          label={partLabel(filter, part, looks)}
          selected
          trailingIcon={X}
          onPress={() => changeFilter(ownerId, current => withoutPart(current, part))}
        />
      ))}
    </ChipGroup>
  );
}
