import { StyleSheet, View } from 'react-native';
import { colors, grid, radii, sizes, space } from '#/theme';
import { t } from '#/translations';
import { readableColumn } from './Screen';
import { useGridColumns } from './useGridColumns';

const ROWS = [0, 1, 2, 3];

/** Stands in for content on its way. `list` is rows with the margins that such a screen lacks. */
export function Skeleton({ shape = 'rows' }: { shape?: 'rows' | 'list' | 'tiles' }) {
  const tiles = Array.from({ length: useGridColumns() }, (_, column) => (
    <View key={column} style={[styles.block, styles.tile]} />
  ));
  return (
    <View
      testID="skeleton"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={shape === 'list' ? [readableColumn, styles.rows] : styles[shape]}
    >
      {ROWS.map(row => (
        <View key={row} style={shape === 'tiles' ? styles.tileRow : [styles.block, styles.row]}>
          {shape === 'tiles' && tiles}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.tile, backgroundColor: colors.surface },
  rows: { gap: space.sm },
  row: { height: sizes.footer },
  tiles: { gap: sizes.tileCaption + grid.gap, paddingHorizontal: grid.margin },
  tileRow: { flexDirection: 'row', gap: grid.gap },
  tile: { flex: 1, aspectRatio: grid.tileRatio },
});
