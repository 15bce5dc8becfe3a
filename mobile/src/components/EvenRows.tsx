import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { PageScroll } from './PageScroll';

const ROWS_AHEAD = 3;
/** Until the layout is known: how much of the window a screen usually leaves to its rows. */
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
  const { count, rowHeight, renderRow, onRowWidth, header, empty, ...scroll } = props;
  const [viewHeight, setViewHeight] = useState(useWindowDimensions().height * USUAL_SHARE);
  const [headerHeight, setHeaderHeight] = useState(0);
  /** Rounded up to whole rows, so that scrolling renders once for each. */
  const [offset, setOffset] = useState(0);

  const rowsIn = (height: number) => Math.max(0, Math.ceil(height / rowHeight));
  // Filters are tapped at the very top, where each row out of view would add to the wait.
  const places = offset ? rowsIn(viewHeight) + 2 * ROWS_AHEAD : rowsIn(viewHeight - headerHeight);
  const drawn = Math.min(count, places);
  const firstInView = Math.floor((offset - headerHeight) / rowHeight);
  const first = Math.max(0, Math.min(firstInView - ROWS_AHEAD, count - drawn));

  function measureHeader({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setHeaderHeight(layout.height);
    if (layout.width > 0) onRowWidth(layout.width);
  }

  return (
    <PageScroll
      {...scroll}
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => setOffset(rowsIn(nativeEvent.contentOffset.y) * rowHeight)}
      onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
    >
      <View onLayout={measureHeader}>{header}</View>
      {count === 0 && empty}
      <View style={{ height: count * rowHeight }}>
        {Array.from({ length: drawn }, (_, place) => first + place).map(row => (
          // The row that scrolls in takes over the views of the one that has left.
          <View key={row % places} style={[styles.row, { top: row * rowHeight }]}>
            {renderRow(row)}
          </View>
        ))}
      </View>
    </PageScroll>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', flexDirection: 'row' } });
