import { BUILT_IN_CATEGORIES, BUILT_IN_TAGS } from '@lookbook/core/looks/tags';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GRID_INSET } from '../../components/LookGrid';
import { categoryLabel } from '../../format/looks';
import type { FilteredLooks } from '../../stores/filters';
import { grid, space } from '../../theme';
import { FilterChip } from './FilterChip';

interface Props {
  shown: FilteredLooks;
  /** Opens the weather row. */
  weatherShortcut?: ReactNode;
}

export function ChipRows({ shown, weatherShortcut }: Props) {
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
      {category === 'weather' && weatherShortcut}
      {BUILT_IN_TAGS[category].map(tag => (
        <FilterChip key={tag} shown={shown} facet={category} choice={tag} />
      ))}
    </ScrollView>
  ));
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -GRID_INSET },
  chips: { alignItems: 'center', gap: space.xs, paddingHorizontal: grid.margin },
});
