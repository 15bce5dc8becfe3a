import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Text } from 'react-native';
import { EvenRows } from './EvenRows';

const rows = props => (
  <EvenRows
    testID="rows"
    header={<Text>Header</Text>}
    renderRow={(row, { from, to }) => (
      <Text testID="row" aria-busy={row < from || row >= to}>
        {row}
      </Text>
    )}
    onRowWidth={() => {}}
    {...props}
  />
);
const layOut = (element, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: 390, height } } });
const drawnRows = () => screen.queryAllByTestId('row').map(row => row.props.children);

function show({ viewHeight, headerHeight, offset, ...props }) {
  render(rows(props));
  layOut(screen.getByTestId('rows'), viewHeight);
  layOut(screen.getByText('Header'), headerHeight);
  fireEvent.scroll(screen.getByTestId('rows'), { nativeEvent: { contentOffset: { y: offset } } });
}

test('every row in view is drawn, in order and with few others, also after the rows change height', () => {
  const anyHeight = fc.integer({ min: 120, max: 300 });
  const anyList = fc.record({
    count: fc.integer({ min: 0, max: 60 }),
    rowHeight: anyHeight,
    viewHeight: fc.integer({ min: 200, max: 1200 }),
    headerHeight: fc.integer({ min: 0, max: 1500 }),
    offset: fc.oneof(fc.integer({ min: -80, max: 80 }), fc.integer({ min: 0, max: 6000 })),
  });
  fc.assert(
    fc.property(anyList, anyHeight, (list, laterHeight) => {
      const { count, viewHeight, headerHeight, offset } = list;
      show(list);
      for (const rowHeight of [list.rowHeight, laterHeight]) {
        screen.rerender(rows({ count, rowHeight }));
        const inView = [...Array(count).keys()].filter(row => {
          const top = headerHeight + row * rowHeight - offset;
          return top < viewHeight && top + rowHeight > 0;
        });
        const drawn = drawnRows();
        expect(drawn).toEqual(expect.arrayContaining(inView));
        const ahead = screen.queryAllByTestId('row').filter(row => row.props['aria-busy']);
        if (rowHeight === list.rowHeight)
          expect(ahead.filter(row => inView.includes(row.props.children))).toEqual([]);
        expect(drawn).toEqual(drawn.map((_, place) => drawn[0] + place));
        expect(drawn.length).toBeLessThan(viewHeight / rowHeight + 7);
      }
    }),
    { seed: 9, numRuns: 150 },
  );
});

test('a list that shrinks beneath the scroll position draws its last rows', () => {
  show({ count: 500, rowHeight: 160, viewHeight: 700, headerHeight: 200, offset: 40_000 });
  screen.rerender(rows({ count: 3, rowHeight: 160 }));
  expect(drawnRows()).toEqual([0, 1, 2]);
});

test.each([
  ['the header', ['header', 'view']],
  ['the view', ['view', 'header']],
])('no row in view leaves for a moment when %s is measured first', (_, order) => {
  render(rows({ count: 50, rowHeight: 100, usualShare: 0.3 }));
  const measure = {
    header: () => layOut(screen.getByText('Header'), 300),
    view: () => layOut(screen.getByTestId('rows'), 700),
  };
  for (const part of order) {
    measure[part]();
    expect(drawnRows()).toEqual(expect.arrayContaining([0, 1, 2, 3]));
  }
});
