import type { CalendarDate } from '@lookbook/core/dates';
import {
  filterLooks,
  type LookFilter,
  NO_FILTER,
  withChoiceToggled,
} from '@lookbook/core/looks/filter';
import { countChoices } from '@lookbook/core/looks/filter-counts';
import { likeliestTags } from '@lookbook/core/looks/likely-tags';
import { openOn } from '@lookbook/core/plans/planned';
import { inSeasonFirst, likeliestOn } from '@lookbook/core/wears/likeliest';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '#/components/design-system/Chip';
import { ChipRow } from '#/components/design-system/ChipRow';
import { EmptyState } from '#/components/design-system/EmptyState';
import { SearchField } from '#/components/design-system/SearchField';
import { CHIP_ROWS } from '#/components/looks/browser/ChipRows';
import { GRID_INSET, LookGrid } from '#/components/looks/LookGrid';
import { categoryLabel, tagLabel } from '#/format/looks';
import { formatNumber } from '#/format/numbers';
import type { LookbookView, LookView } from '#/state/lookbook/lookbook';
import { space } from '#/theme';
import { t } from '#/translations';

interface Props {
  lookbook: LookbookView;
  day: CalendarDate;
  today: CalendarDate;
  filter: LookFilter;
  onFilter: (filter: LookFilter) => void;
  onPress: (look: LookView) => void;
}

/** A day that has been: what was planned, then the likeliest. One to come: the least recently worn. */
function rankedIds(lookbook: LookbookView, day: CalendarDate, today: CalendarDate): string[] {
  const { looks } = lookbook;
  const ranked =
    day > today
      ? inSeasonFirst(looks, looks, today)
      : [...openOn(lookbook, day).map(({ look }) => look), ...likeliestOn(looks, day)];
  return [...new Set(ranked.map(look => look.id))];
}

/** The Looks to choose from. They are ranked once, so that no tile moves under the finger. */
export function DayChoices({ lookbook, day, today, filter, onFilter, onPress }: Props) {
  const [ids] = useState(() => rankedIds(lookbook, day, today));
  const all = useMemo(() => ids.flatMap(id => lookbook.lookById.get(id) ?? []), [ids, lookbook]);
  const shown = useMemo(() => filterLooks(all, filter), [all, filter]);
  const counts = useMemo(() => countChoices(all, filter), [all, filter]);
  const [tags] = useState(() => {
    const { countWith } = countChoices(all, NO_FILTER);
    return likeliestTags(all, today).filter(({ category, tag }) => countWith(category, tag) > 0);
  });

  const chipFor = ({ category, tag }: (typeof tags)[number]) => {
    const [selected, count] = [filter[category].includes(tag), counts.countWith(category, tag)];
    const chip = (
      <Chip
        testID={`day-picker-chip-${tag}`}
        label={tagLabel(tag)}
        detail={formatNumber(count)}
        selected={selected}
        quiet={count === 0}
        onPress={() => onFilter(withChoiceToggled(filter, category, tag))}
      />
    );
    return { key: tag, selected, chip };
  };
  const rows = CHIP_ROWS.map(categories => ({
    label: categories.map(categoryLabel).join(', '),
    chips: tags.filter(({ category }) => categories.includes(category)).map(chipFor),
  }));

  return (
    <LookGrid
      testID="day-picker-grid"
      looks={shown}
      onPress={onPress}
      header={
        <View style={styles.header}>
          <View style={styles.search}>
            <SearchField
              testID="day-picker-search"
              label={t('history.picker.search')}
              value={filter.search}
              onChangeText={search => onFilter({ ...filter, search })}
            />
          </View>
          {rows.map(row => row.chips.length > 0 && <ChipRow key={row.label} {...row} />)}
        </View>
      }
      empty={
        <EmptyState
          testID="day-picker-empty"
          title={t(
            all.some(look => !look.archived) ? 'history.picker.noMatch' : 'history.picker.noLooks',
          )}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -GRID_INSET, paddingBottom: space.xs },
  search: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
