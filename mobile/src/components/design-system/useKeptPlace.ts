import { useLayoutEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** Keeps the same part of a list in view when its rows change height, as when a tablet is turned. */
export function useKeptPlace(headerHeight: number, count: number, rowHeight: number) {
  const scroll = useRef<ScrollView>(null);
  const rowsAbove = useRef(0);
  const laidOut = useRef({ count, rowHeight });

  useLayoutEffect(() => {
    const before = laidOut.current;
    laidOut.current = { count, rowHeight };
    if (rowHeight === before.rowHeight || !before.count || rowsAbove.current <= 0) return;
    rowsAbove.current *= count / before.count;
    scroll.current?.scrollTo({ y: headerHeight + rowsAbove.current * rowHeight, animated: false });
  }, [headerHeight, count, rowHeight]);

  const notePlace: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    rowsAbove.current = (nativeEvent.contentOffset.y - headerHeight) / rowHeight;
  };
  return { scroll, notePlace };
}
