import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { prefersReducedMotion } from './animation';

/** Present on the footer's own screens, which have a menu button and leave room for the pill. */
export const MainScreenContext = createContext<{
  openMenu: () => void;
  menuHasUnread: boolean;
} | null>(null);

const scrollers = new Set<() => void>();

/** For a tap on the tab that is already open. */
export const backToTop = () => scrollers.forEach(scroll => scroll());

/** Has `backToTop` scroll the caller while its screen is the one on show. */
export function useBackToTop(scrollToTop: (animated: boolean) => void) {
  const screen = use(NavigationContext);
  const scrollIfShown = useEffectEvent(() => {
    if (screen?.isFocused()) scrollToTop(!prefersReducedMotion());
  });
  useEffect(() => {
    const scroll = () => scrollIfShown();
    scrollers.add(scroll);
    return () => void scrollers.delete(scroll);
  }, []);
}
