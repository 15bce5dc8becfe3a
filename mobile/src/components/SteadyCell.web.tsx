import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Without `onLayout`, which in the browser measures every row a second time, from a timer. If the
 * row has gone by then, the list throws.
 */
export function SteadyCell({ ref, style, children }: ViewProps & { ref?: Ref<View> }) {
  return <View {...{ ref, style, children }} />;
}
