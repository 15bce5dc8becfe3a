import { useWindowDimensions } from 'react-native';
import { grid } from '../theme';

export function useGridColumns(): number {
  const { width } = useWindowDimensions();
  return Math.max(grid.minColumns, Math.floor(width / grid.roomyTile));
}
