import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FilteredLooks } from '#/state/lookbook/filters';
import { space } from '#/theme';
import { ChipRows } from './ChipRows';
import { SheetFilters } from './SheetFilters';
import { Toolbar } from './Toolbar';
import { useTilesFirst } from './useTilesFirst';

interface Props {
  shown: FilteredLooks;
  isOwn: boolean;
  onOpenSheet: () => void;
}

/** A tapped chip and typed text change at once. The rest waits until the grid has been painted. */
export function FilterBar({ shown, ...rest }: Props) {
  return <Bar {...rest} shown={useTilesFirst(shown)} />;
}

const Bar = memo(function Bar({ shown, isOwn, onOpenSheet }: Props) {
  return (
    <View style={styles.bar}>
      <Toolbar shown={shown} onOpenSheet={onOpenSheet} />
      <ChipRows shown={shown} withWeatherShortcut={isOwn} />
      <SheetFilters shown={shown} />
    </View>
  );
});

const styles = StyleSheet.create({ bar: { paddingBottom: space.xs } });
