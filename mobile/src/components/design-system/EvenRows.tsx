import type { ReactNode } from 'react';
import { type LayoutChangeEvent, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { PageScroll } from './PageScroll';
import { useDrawnRows } from './useDrawnRows';
import { useKeptPlace } from './useKeptPlace';

const USUAL_SHARE = 0.7;

interface Props extends Omit<ScrollViewProps, 'children' | 'onScroll' | 'onLayout'> {
  count: number;
  rowHeight: number;
  renderRow: (row: number) => ReactNode;
  onRowWidth: (width: number) => void;
  header?: ReactNode;
  empty?: ReactNode;
}

/**
 * A long list of equally tall rows. Unlike `List` it measures none of them, so it draws in one
 * pass, and it keeps them in reading order for the keyboard and screen readers.
 */
export function EvenRows(props: Props) {
  const { count, rowHeight, renderRow, onRowWidth, header, empty, ...rest } = props;
  const rows = useDrawnRows({ count, rowHeight, usualShare: USUAL_SHARE });
  const { scroll, notePlace } = useKeptPlace(rows.headerHeight, count, rowHeight);

  function measureHeader(event: LayoutChangeEvent) {
    rows.onHeaderLayout(event);
    if (event.nativeEvent.layout.width > 0) onRowWidth(event.nativeEvent.layout.width);
  }

  return (
    <PageScroll
      {...rest}
      {...rows.scrollProps}
      ref={scroll}
      onScroll={event => {
        rows.scrollProps.onScroll?.(event);
        notePlace(event);
      }}
    >
      <View onLayout={measureHeader}>{header}</View>
      {count === 0 && empty}
      <View style={{ height: count * rowHeight }}>
        {Array.from({ length: rows.drawn }, (_, place) => rows.first + place).map(row => (
          // The row that scrolls in takes over the views of the one that has left.
          <View key={row % rows.places} style={[styles.row, { top: row * rowHeight }]}>
            {renderRow(row)}
          </View>
        ))}
      </View>
    </PageScroll>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', flexDirection: 'row' } });
