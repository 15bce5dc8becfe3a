import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { grid } from '#/theme';

/** Set where a grid has less room than the window. */
export const GridWidthLimit = createContext(Infinity);

export const useGridWidth = () => Math.min(useWindowDimensions().width, use(GridWidthLimit));

export const useGridColumns = () =>
  Math.max(grid.minColumns, Math.floor(useGridWidth() / grid.roomyTile));
