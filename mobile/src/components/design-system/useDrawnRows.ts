import { createContext, type RefObject, use, useLayoutEffect, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
} from 'react-native';
import { useBackToTop } from './main-screen';

const ROWS_AHEAD = 2;

/** Where lists take turns beneath one header, each begins as far down as the last one was. */
export const SharedOffset = createContext<RefObject<number> | null>(null);

interface Rows {
  count: number;
  rowHeight: number;
  /** Until the layout is known: how much of the window the screen usually leaves to its rows. */
  usualShare: number;
}

/** Which of the equally tall rows below a scroll view's header to draw. No row is measured. */
export function useDrawnRows({ count, rowHeight, usualShare }: Rows) {
  const windowHeight = useWindowDimensions().height;
  const [measuredHeight, setMeasuredHeight] = useState<number>();
  const [headerHeight, setHeaderHeight] = useState(0);
  // The header may be measured first, and must not take the room of rows that are already drawn.
  const viewHeight = measuredHeight ?? headerHeight + windowHeight * usualShare;
  /** Rounded up to whole rows, so that scrolling renders once for each. */
  const [offset, setOffset] = useState(0);

  const rowsIn = (height: number) => Math.max(0, Math.ceil(height / rowHeight));
  // At the very top no rows lie behind, and the header leaves room for fewer.
  const toViewsEnd = offset ? ROWS_AHEAD + rowsIn(viewHeight) : rowsIn(viewHeight - headerHeight);
  // A list's first frame has only what is in view.
  const places = toViewsEnd + (measuredHeight === undefined ? 0 : ROWS_AHEAD);
  const drawn = Math.min(count, places);
  const firstInView = Math.floor((offset - headerHeight) / rowHeight);
  const first = Math.max(0, Math.min(firstInView - ROWS_AHEAD, count - drawn));
  /** It may count in a row at either edge, as the offset is rounded. */
  const inView = { from: firstInView - 1, to: rowsIn(offset + viewHeight - headerHeight) };

  const scroll = useRef<ScrollView>(null);
  useBackToTop(animated => scroll.current?.scrollTo({ y: 0, animated }));

  const sharedRef = use(SharedOffset);
  const [start] = useState(() => sharedRef?.current ?? 0);
  useLayoutEffect(() => {
    if (start > 0) scroll.current?.scrollTo({ y: start, animated: false });
  }, [start]);
  /** For the content's style: a short list must reach that far too. */
  const reach = start > 0 && { minHeight: start + windowHeight };

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 1,
    onScroll: ({ nativeEvent: { contentOffset } }) => {
      // A browser's last event can come after the list has gone, and then says 0.
      if (sharedRef && scroll.current) sharedRef.current = contentOffset.y;
      setOffset(rowsIn(contentOffset.y) * rowHeight);
    },
    onLayout: ({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height),
  };
  const onHeaderLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setHeaderHeight(nativeEvent.layout.height);

  return { first, drawn, places, inView, headerHeight, reach, scroll, scrollProps, onHeaderLayout };
}
