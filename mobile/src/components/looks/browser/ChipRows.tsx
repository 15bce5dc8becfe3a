import { BUILT_IN_CATEGORIES, BUILT_IN_TAGS } from '@lookbook/core/looks/tags';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AFTER_FIRST_PHOTOS, lazyComponent } from '#/components/design-system/lazy-component';
import { GRID_INSET } from '#/components/looks/LookGrid';
import { categoryLabel } from '#/format/looks';
import { changeFilter, type FilteredLooks } from '#/state/lookbook/filters';
import { colors, grid, radii, sizes, space } from '#/theme';
import { FilterChip } from './FilterChip';

const WeatherShortcut = lazyComponent(
  async () => (await import('./WeatherShortcut')).WeatherShortcut,
  AFTER_FIRST_PHOTOS,
);

interface Props {
  shown: FilteredLooks;
  withWeatherShortcut: boolean;
}

export function ChipRows({ shown, withWeatherShortcut }: Props) {
  return BUILT_IN_CATEGORIES.map(category => (
    <ScrollView
      key={category}
      role="group"
      aria-label={categoryLabel(category)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {category === 'weather' && withWeatherShortcut && (
        <WeatherSlot ownerId={shown.ownerId} selected={shown.filter.weather} />
      )}
      {BUILT_IN_TAGS[category].map(tag => (
        <FilterChip key={tag} shown={shown} facet={category} choice={tag} />
      ))}
    </ScrollView>
  ));
}

/** Holds the shortcut's place while its code loads, so that the chips beside it stay put. */
const WeatherSlot = memo(function WeatherSlot(props: {
  ownerId: string;
  selected: readonly string[];
}) {
  return (
    <View style={styles.slot}>
      <View style={styles.outline} />
      <WeatherShortcut
        selected={props.selected}
        onSelect={weather => changeFilter(props.ownerId, filter => ({ ...filter, weather }))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: -GRID_INSET },
  slot: { minWidth: sizes.weatherChip, minHeight: sizes.target, justifyContent: 'center' },
  outline: {
    position: 'absolute',
    width: '100%',
    height: sizes.chip,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  chips: { alignItems: 'center', gap: space.xs, paddingHorizontal: grid.margin },
});
