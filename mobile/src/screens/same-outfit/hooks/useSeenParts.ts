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
  const [farthest, setFarthest] = useState(0);

  let bottom = 0;
  const seen = keys.filter(key => {
    bottom += heights[key] ?? Infinity;
    return bottom - SLACK <= farthest + viewHeight;
  });

  const pageProps: ScrollViewProps = {
    scrollEventThrottle: 50,
    onLayout: event => setViewHeight(heightOf(event)),
    onScroll: ({ nativeEvent }) => {
      const { y } = nativeEvent.contentOffset;
      setFarthest(before => Math.max(before, y));
    },
  };

  return {
    seen: new Set(seen),
    pageProps,
    measure: (key: string) => (event: LayoutChangeEvent) => {
      const height = heightOf(event);
      setHeights(before => ({ ...before, [key]: height }));
    },
  };
}
