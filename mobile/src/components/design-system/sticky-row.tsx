import { createContext, use, useState } from 'react';
import { Animated, type ScrollViewProps, type ViewProps } from 'react-native';

export interface StickyPlaceProps extends ViewProps {
  /** Where it stops: its distance from each edge, and the scroll offsets between which it is free. */
  stops?: { left: number; right: number; freeFrom: number; freeTo: number };
}

const Scrolled = createContext(new Animated.Value(0));

/** A sideways scroll view for `StickyPlace`s. React Native's own headers stick only to the top. */
export function StickyRow(props: ScrollViewProps) {
  const [x] = useState(() => new Animated.Value(0));
  const [onScroll] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { x } } }], { useNativeDriver: true }),
  );
  return (
    <Scrolled value={x}>
      <Animated.ScrollView {...props} scrollEventThrottle={1} onScroll={onScroll} />
    </Scrolled>
  );
}

export function StickyPlace({ stops, style, ...view }: StickyPlaceProps) {
  const scrolled = use(Scrolled);
  const translateX = stops
    ? scrolled.interpolate({
        inputRange: [stops.freeFrom - 1, stops.freeFrom, stops.freeTo, stops.freeTo + 1],
        outputRange: [-1, 0, 0, 1],
      })
    : Animated.multiply(scrolled, 0);
  // Never a plain 0: the native driver would leave the view where it last moved it.
  return <Animated.View {...view} style={[style, { transform: [{ translateX }] }]} />;
}
