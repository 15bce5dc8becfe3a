import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { GroupedRows } from './GroupedRows';

const [HEADING, ROW] = [40, 83];
const range = (from, to) => Array.from({ length: to - from }, (_, place) => from + place);

const rows = counts => (
  <GroupedRows
    testID="rows"
    groups={new Map(counts.map((count, group) => [`${group}`, count]))}
    headingHeight={HEADING}
    rowHeight={ROW}
    renderHeading={name => <Text>Group {name}</Text>}
    renderRows={(from, to) => range(from, to).map(row => <Text key={row}>{row}</Text>)}
    onScrolled={() => {}}
    header={<Text>Header</Text>}
    empty={<Text>Nothing</Text>}
  />
);
const layOut = (element, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: 390, height } } });

/** Stacks the scroll view's children as a layout would, from the end of the header. */
function drawn() {
  const { children, stickyHeaderIndices } = screen.UNSAFE_getByType(ScrollView).props;
  const found = { height: 0, rowTops: new Map(), stickyTops: [] };
  children.slice(1).forEach(({ props }, place) => {
    const { height, paddingTop } = StyleSheet.flatten(props.style);
    if (stickyHeaderIndices.includes(place + 1)) found.stickyTops.push(found.height);
    else {
      props.children?.forEach((row, index) =>
        found.rowTops.set(row.props.children, found.height + paddingTop + index * ROW),
      );
    }
    found.height += height;
  });
  return found;
}

test('the rows in view and their headings are drawn where the whole list would have them', () => {
  const anyList = fc.record({
    counts: fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 1, maxLength: 8 }),
    viewHeight: fc.integer({ min: 200, max: 1200 }),
    headerHeight: fc.integer({ min: 0, max: 900 }),
    offset: fc.oneof(fc.integer({ min: -80, max: 80 }), fc.integer({ min: 0, max: 6000 })),
  });
  fc.assert(
    fc.property(anyList, ({ counts, viewHeight, headerHeight, offset }) => {
      render(rows(counts));
      layOut(screen.getByTestId('rows'), viewHeight);
      layOut(screen.getByText('Header'), headerHeight);
      fireEvent.scroll(screen.getByTestId('rows'), {
        nativeEvent: { contentOffset: { y: offset } },
      });

      const { height, rowTops, stickyTops } = drawn();
      const viewTop = offset - headerHeight;
      let [top, row] = [0, 0];
      for (const count of counts) {
        const headingTop = top;
        for (top += HEADING; top < headingTop + HEADING + count * ROW; top += ROW, row++) {
          if (top >= viewTop + viewHeight || top + ROW <= viewTop) continue;
          expect(rowTops.get(row)).toBe(top);
          expect(stickyTops).toContain(headingTop);
        }
      }
      expect(height).toBe(top);
      expect(rowTops.size).toBeLessThan(viewHeight / ROW + 8);
    }),
    { seed: 9, numRuns: 100 },
  );
});

test('without a group it shows its empty state', () => {
  render(rows([1]));
  expect(screen.queryByText('Nothing')).toBeNull();
  screen.rerender(rows([]));
  expect(screen.getByText('Nothing')).toBeTruthy();
});
