/** A list's cells: `SteadyCell` is for rows whose size changes only with their data. */
export { View as Cell, View as SteadyCell } from 'react-native';
