import { type ReactNode, useReducer, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, grid, sizes, space } from '#/theme';
import { StickyPlace, StickyRow } from './sticky-row';
import { PinnedText } from './text-scale';
import { useIsPainted } from './useValueAfterPaint';

const PADDING = grid.margin - space.xxs;
const NARROWEST_CHIP = 1.5 * sizes.target;

interface RowChip {
  key: string;
  selected: boolean;
  chip: ReactNode;
}

/** One line of chips that scrolls sideways. Selected chips stop at its edges, and so stay in view. */
export function ChipRow({ label, chips: all }: { label: string; chips: readonly RowChip[] }) {
  const mostInView = useWindowDimensions().width / NARROWEST_CHIP;
  // Those past the edge follow the first frame.
  const chips = useIsPainted() ? all : all.filter((chip, at) => at < mostInView || chip.selected);
  // Widths matter only while something is selected, so measuring alone renders nothing.
  const [widths] = useState(() => new Map<string | undefined, number>());
  const [, redraw] = useReducer((draws: number) => draws + 1, 0);
  const selected = chips.filter(chip => chip.selected);
  const measure = (key?: string) => (event: LayoutChangeEvent) => {
    widths.set(key, event.nativeEvent.layout.width);
    if (selected.length > 0) redraw();
  };
  const widthOf = (some: readonly RowChip[]) =>
    some.reduce((sum, { key }) => sum + (widths.get(key) ?? 0), 0);
  const leeway = (widths.get(undefined) ?? 0) - widthOf(selected);

  function stopsOf(place: number) {
    // With the row full of selected chips, no other could be reached.
    if (leeway < sizes.target) return;
    const before = chips.slice(0, place);
    const freeTo = PADDING + widthOf(before.filter(chip => !chip.selected));
    return {
      left: widthOf(before.filter(chip => chip.selected)),
      right: widthOf(chips.slice(place + 1).filter(chip => chip.selected)),
      freeFrom: freeTo - leeway,
      freeTo,
    };
  }

  return (
    <StickyRow
      role="group"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={measure()}
      contentContainerStyle={styles.chips}
    >
      {chips.map(({ key, chip, selected: isSelected }, place) => (
        <StickyPlace
          key={key}
          onLayout={measure(key)}
          stops={isSelected ? stopsOf(place) : undefined}
          style={[styles.place, isSelected && styles.held]}
        >
          <PinnedText>{chip}</PinnedText>
        </StickyPlace>
      ))}
    </StickyRow>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'center', paddingHorizontal: PADDING },
  place: { paddingHorizontal: space.xxs },
  held: { zIndex: 1, borderRadius: sizes.target / 2, backgroundColor: colors.page },
});
