import { NO_FILTER } from '@lookbook/core/looks/filter';
import { countChoices } from '@lookbook/core/looks/filter-counts';
import { likeliestTags } from '@lookbook/core/looks/likely-tags';
import type { BuiltInCategory } from '@lookbook/core/looks/tags';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHIP_SLACK } from '#/components/design-system/Chip';
import { ChipRow } from '#/components/design-system/ChipRow';
import { AFTER_FIRST_PHOTOS, lazyComponent } from '#/components/design-system/lazy-component';
import { GRID_INSET } from '#/components/looks/LookGrid';
import { categoryLabel } from '#/format/looks';
import type { FilteredLooks } from '#/state/lookbook/filters';
import { useToday } from '#/state/session/today';
import { FilterChip } from './FilterChip';

const WeatherShortcut = lazyComponent(
  async () => (await import('./WeatherShortcut')).WeatherShortcut,
  AFTER_FIRST_PHOTOS,
);

export const CHIP_ROWS: BuiltInCategory[][] = [['occasion', 'mood'], ['weather']];

/** The built-in tags that are in use or chosen, the likeliest first. */
function useOfferedTags({ ownerId, all, filter }: FilteredLooks) {
  const today = useToday();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- ranked once a day, so that no wear moves a chip
  const ranked = useMemo(() => likeliestTags(all, today), [ownerId, today]);
  const { archived } = filter;
  const inUse = useMemo(() => countChoices(all, { ...NO_FILTER, archived }), [all, archived]);
  return ranked
    .map(choice => ({ ...choice, selected: filter[choice.category].includes(choice.tag) }))
    .filter(({ category, tag, selected }) => selected || inUse.countWith(category, tag) > 0);
}

interface Props {
  shown: FilteredLooks;
  withWeatherShortcut: boolean;
}

export function ChipRows({ shown, withWeatherShortcut }: Props) {
  const offered = useOfferedTags(shown);
  const rows = CHIP_ROWS.map(categories => ({
    label: categories.map(categoryLabel).join(', '),
    chips: offered
      .filter(({ category }) => categories.includes(category))
      .map(({ category, tag, selected }) => ({
        ...{ key: tag, selected },
        chip: <FilterChip shown={shown} facet={category} choice={tag} />,
      })),
  })).filter(({ chips }) => chips.length > 0);
  // Without a Look tagged for some weather, today's would only empty the grid.
  const offersWeather = withWeatherShortcut && offered.some(tag => tag.category === 'weather');

  return (
    <View style={styles.rows}>
      {rows.map((row, place) => (
        <View key={row.label} style={styles.row}>
          <ChipRow {...row} />
          {/* It arrives late, or never, so it stands where it moves no chip. */}
          {offersWeather && place === rows.length - 1 && (
            <WeatherShortcut ownerId={shown.ownerId} selected={shown.filter.weather} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -GRID_INSET },
  row: { flexDirection: 'row', marginBottom: -CHIP_SLACK },
});
