import { useState } from 'react';
import type { LayoutChangeEvent, ScrollViewProps } from 'react-native';

/** A part that lacks only this much, its margin and the floor in its photos, has been seen. */
const SLACK = 24;

const heightOf = ({ nativeEvent }: LayoutChangeEvent) => nativeEvent.layout.height;

/**
 * Which of a page's parts, given from the top, have been wholly in view. Heights are added up
 * because a browser does not report a part that only moves.
 */
export function useSeenParts(keys: readonly string[]) {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [viewHeight, setViewHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const [seen, setSeen] = useState<ReadonlySet<string>>(new Set());

  let bottom = 0;
  const reached = keys.filter(key => {
    bottom += heights[key] ?? Infinity;
    return bottom - SLACK <= offset + viewHeight;
  });
  if (reached.some(key => !seen.has(key))) setSeen(new Set([...seen, ...reached]));

  const pageProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onLayout: event => setViewHeight(heightOf(event)),
    onScroll: ({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y),
  };

  return {
    seen,
    pageProps,
    measure: (key: string) => (event: LayoutChangeEvent) => {
      const height = heightOf(event);
      setHeights(before => ({ ...before, [key]: height }));
    },
  };
}
