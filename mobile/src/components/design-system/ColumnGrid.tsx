import { StyleSheet, View } from 'react-native';
import { LookGrid, type LookGridProps } from '#/components/looks/LookGrid';
import { sizes } from '#/theme';
import { GridWidthLimit } from './useGridColumns';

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
});
