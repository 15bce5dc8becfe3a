import { type ReactElement, useMemo, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { EvenRows } from '#/components/design-system/EvenRows';
import {
  GridWidthLimit,
  useGridColumns,
  useGridWidth,
} from '#/components/design-system/useGridColumns';
import { useValueAfterPaint } from '#/components/design-system/useValueAfterPaint';
import type { LookView } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';
import { grid, sizes, space } from '#/theme';
import { LookTile, type LookTileProps } from './LookTile';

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
}

/** A virtualised grid. Keep its callbacks stable, so that unchanged tiles do not render again. */
export function LookGrid(props: LookGridProps) {
  const {
    looks,
    onPress,
    onLongPress,
    onWear,
    selectedIds,
    badgeOf,
    refreshing,
    onRefresh,
    ...rest
  } = props;
  const today = useToday();
  const columns = useGridColumns();
  const [rowWidth, setRowWidth] = useState(useGridWidth() - 2 * GRID_INSET);

  const tileWidth = rowWidth / columns - grid.gap;
  const cell = useMemo(() => [styles.cell, { width: tileWidth }], [tileWidth]);
  const earlier = useValueAfterPaint(looks);
  const inRows = (some: readonly LookView[], from: number, to: number) =>
    some.slice(Math.max(0, from) * columns, to * columns);

  /** Rows out of view change once the others are painted. Meanwhile no Look is drawn twice. */
  function looksIn(row: number, { from, to }: { from: number; to: number }) {
    if (earlier === looks || (row >= from && row < to)) return inRows(looks, row, row + 1);
    const idsInView = new Set(inRows(looks, from, to).map(look => look.id));
    return inRows(earlier, row, row + 1).map(look => (idsInView.has(look.id) ? null : look));
  }

  const renderTile = (look: LookView | null, column: number) =>
    look && (
      <LookTile
        key={column}
        {...{ look, today, onPress, onLongPress, onWear }}
        selected={selectedIds?.has(look.id)}
        badge={badgeOf?.(look)}
        style={cell}
      />
    );

  return (
    <EvenRows
      {...rest}
      count={Math.ceil(looks.length / columns)}
      rowHeight={tileWidth / grid.tileRatio + sizes.tileCaption + grid.gap}
      columns={columns}
      renderRow={(row, inView) => looksIn(row, inView).map(renderTile)}
      onRowWidth={setRowWidth}
      refreshControl={
        onRefresh && <RefreshControl refreshing={!!refreshing} onRefresh={onRefresh} />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/** A grid that on a tablet is no wider than the text above it. */
export const ColumnGrid = (props: LookGridProps) => (
  <View style={styles.column}>
    <GridWidthLimit value={sizes.readable}>
      <LookGrid {...props} />
    </GridWidthLimit>
  </View>
);

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.readable, alignSelf: 'center' },
  content: { paddingHorizontal: GRID_INSET, paddingBottom: space.xxl },
  cell: { margin: grid.gap / 2 },
});
