import { createContext } from 'react';

/** Present on the footer's own screens, which have a menu button and leave room for the pill. */
export const MainScreenContext = createContext<{
  openMenu: () => void;
  menuHasUnread: boolean;
} | null>(null);
