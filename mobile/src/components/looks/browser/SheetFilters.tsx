import { activeParts, type FilterPart, withoutPart } from '@lookbook/core/looks/filter';
import { BUILT_IN_CATEGORIES } from '@lookbook/core/looks/tags';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { partLabel } from '#/format/filters';
import {
  changeFilter,
  changeOrder,
  type FilteredLooks,
  USUAL_ORDER,
} from '#/state/lookbook/filters';
import { useLookbookAfterPaint } from '#/state/lookbook/lookbook';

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
