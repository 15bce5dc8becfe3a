import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '#/theme';

/** Cards that scroll sideways, through the page's margins to the screen's edges. */
export const Carousel = ({ gap = space.sm, children }: { gap?: number; children: ReactNode }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.bleed}
    contentContainerStyle={[styles.cards, { gap }]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg },
  cards: { paddingHorizontal: space.lg },
});
