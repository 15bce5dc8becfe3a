import { View, type ViewStyle } from 'react-native';
import type { StickyPlaceProps } from './sticky-row';

export { ScrollView as StickyRow } from 'react-native';

/** A browser has no native driver, so an animated place would trail the scroll. */
export function StickyPlace({ stops, style, ...view }: StickyPlaceProps) {
  const sticky = stops && { position: 'sticky', left: stops.left, right: stops.right };
  return <View {...view} style={[style, sticky as ViewStyle | undefined]} />;
}
