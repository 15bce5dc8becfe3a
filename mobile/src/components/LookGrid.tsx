import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { LookView } from '../stores/lookbook';
import { readyFirstThumbnails } from '../stores/photos';
import { useToday } from '../stores/today';
import { grid, space } from '../theme';
import { List } from './List';
import { SteadyCell } from './ListCells';
import { LookTile, type LookTileProps } from './LookTile';
import { useGridColumns } from './useGridColumns';
import { useWhenIdle } from './useWhenIdle';

/** How far the grid sets its tiles, header and empty state in from the screen's edges. */
export const GRID_INSET = grid.margin - grid.gap / 2;

export interface LookGridProps extends Pick<LookTileProps, 'onPress' | 'onLongPress' | 'onWear'> {
  testID: string;
  looks: readonly LookView[];
  /** Scrolls away with the tiles. */
  header?: ReactElement;
  empty?: ReactElement;
  /** Turns the tiles into checkboxes. */
  selectedIds?: ReadonlySet<string>;
  badgeOf?: (look: LookView) => string | undefined;
  onRefresh?: () => void;
  refreshing?: boolean;
  onLoad?: () => void;
  ref?: Ref<FlashListRef<LookView>>;
}

const keyOf = (look: LookView) => look.id;

/** A virtualised grid. Keep its callbacks stable, so that unchanged tiles do not render again. */
export function LookGrid(props: LookGridProps) {
  const { looks, header, empty, onPress, onLongPress, onWear, selectedIds, badgeOf, ...list } =
    props;
  const today = useToday();
  const columns = useGridColumns();
  const [scrolled, setScrolled] = useState(false);
  useWhenIdle(useCallback(() => readyFirstThumbnails(looks), [looks]));
  const renderItem = useCallback(
    ({ item: look }: { item: LookView }) => (
      <LookTile
        {...{ look, today, onPress, onLongPress, onWear }}
        selected={selectedIds?.has(look.id)}
        badge={badgeOf?.(look)}
        style={styles.cell}
      />
    ),
    [today, onPress, onLongPress, onWear, selectedIds, badgeOf],
  );
  return (
    <List
      {...list}
      data={looks}
      numColumns={columns}
      // Filters are tapped at the very top, where each tile out of view would add to the wait.
      drawAhead={scrolled}
      onScroll={event => setScrolled(event.nativeEvent.contentOffset.y > 0)}
      maxItemsInRecyclePool={columns}
      keyExtractor={keyOf}
      renderItem={renderItem}
      CellRendererComponent={SteadyCell}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_INSET, paddingBottom: space.sm },
  cell: { margin: grid.gap / 2 },
});
