import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { grid } from '../theme';

/** Set where a grid has less room than the window. */
export const GridWidthLimit = createContext(Infinity);

export function useGridColumns(): number {
  const width = Math.min(useWindowDimensions().width, use(GridWidthLimit));
  return Math.max(grid.minColumns, Math.floor(width / grid.roomyTile));
}
