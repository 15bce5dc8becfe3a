/** A FlashList's cell for rows whose size changes only with their data. The phone uses the usual. */
export { View as SteadyCell } from 'react-native';
