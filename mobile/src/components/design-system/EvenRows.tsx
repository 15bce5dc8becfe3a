import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { PageScroll } from './PageScroll';
import { useDrawnRows } from './useDrawnRows';

const USUAL_SHARE = 0.75;

interface Props extends Omit<ScrollViewProps, 'children' | 'onScroll' | 'onLayout'> {
  count: number;
  rowHeight: number;
  /** Until the layout is known: how much of the window's height it usually has. */
  usualShare?: number;
  /** How many items a row holds. */
  columns?: number;
  /** Rows outside `inView`, whose `to` is left out, are drawn ahead of the scroll. */
  renderRow: (row: number, inView: { from: number; to: number }) => ReactNode;
  onRowWidth: (width: number) => void;
  header?: ReactNode;
  empty?: ReactNode;
}

/**
 * A long list of equally tall rows. Unlike `List` it measures none of them, so it draws in one
 * pass, and it keeps them in reading order for the keyboard and screen readers.
 */
export function EvenRows(props: Props) {
  const {
    count,
    rowHeight,
    columns = 1,
    renderRow,
    onRowWidth,
    header,
    empty,
    usualShare = USUAL_SHARE,
    ...rest
  } = props;
  const rows = useDrawnRows({ count, rowHeight, usualShare });
  const { scroll, headerHeight } = rows;

  // The same part stays in view when the rows change height, as when a tablet is turned.
  const rowsAbove = useRef(0);
  const laidOut = useRef({ columns, rowHeight });
  useLayoutEffect(() => {
    const before = laidOut.current;
    laidOut.current = { columns, rowHeight };
    if (rowHeight === before.rowHeight || rowsAbove.current <= 0) return;
    if (columns !== before.columns)
      rowsAbove.current = Math.floor((rowsAbove.current * before.columns) / columns);
    scroll.current?.scrollTo({ y: headerHeight + rowsAbove.current * rowHeight, animated: false });
  }, [scroll, headerHeight, columns, rowHeight]);

  function measureHeader(event: LayoutChangeEvent) {
    rows.onHeaderLayout(event);
    if (event.nativeEvent.layout.width > 0) onRowWidth(event.nativeEvent.layout.width);
  }

  return (
    <PageScroll
      {...rest}
      {...rows.scrollProps}
      ref={scroll}
      contentContainerStyle={[rest.contentContainerStyle, rows.reach]}
      onScroll={event => {
        rows.scrollProps.onScroll?.(event);
        rowsAbove.current = (event.nativeEvent.contentOffset.y - headerHeight) / rowHeight;
      }}
    >
      <View onLayout={measureHeader}>{header}</View>
      {count === 0 && empty}
      <View style={{ height: count * rowHeight }}>
        {Array.from({ length: rows.drawn }, (_, place) => rows.first + place).map(row => (
          // The row that scrolls in takes over the views of the one that has left.
          <View key={row % rows.places} style={[styles.row, { top: row * rowHeight }]}>
            {renderRow(row, rows.inView)}
          </View>
        ))}
      </View>
    </PageScroll>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', flexDirection: 'row' } });
