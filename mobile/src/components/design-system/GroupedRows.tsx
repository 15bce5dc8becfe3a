import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PageScroll } from './PageScroll';
import { useToastRoom } from './text-scale';
import { useDrawnRows } from './useDrawnRows';

const USUAL_SHARE = 0.45;

interface Props {
  testID: string;
  /** How many rows each group has, by its name and in order. */
  groups: ReadonlyMap<string, number>;
  headingHeight: number;
  rowHeight: number;
  renderHeading: (name: string, count: number) => ReactNode;
  /** Rows are numbered through all the groups, and `to` is left out. */
  renderRows: (from: number, to: number) => ReactNode;
  onScrolled: () => void;
  header: ReactNode;
  empty: ReactNode;
}

function layOut({ groups, headingHeight, rowHeight }: Props) {
  let [height, rows] = [0, 0];
  const placed = Array.from(groups, ([name, count]) => {
    const [top, firstRow] = [height, rows];
    height += headingHeight + count * rowHeight;
    rows += count;
    return { name, count, firstRow, top, bottom: height };
  });
  return { placed, height };
}

/** Like `EvenRows`, in groups whose headings stick to the top. */
export function GroupedRows(props: Props) {
  const { headingHeight, rowHeight, renderHeading, renderRows } = props;
  const { placed, height } = layOut(props);
  const { first, drawn, reach, scroll, scrollProps, onHeaderLayout } = useDrawnRows({
    count: Math.ceil(height / rowHeight),
    rowHeight,
    usualShare: USUAL_SHARE,
  });
  const [start, end] = [first * rowHeight, (first + drawn) * rowHeight];
  const shown = placed.filter(({ top, bottom }) => bottom > start && top < end);

  // Only a direct child of the scroll view can stick.
  const above = [
    <View key="header" onLayout={onHeaderLayout}>
      {props.header}
      {placed.length === 0 && props.empty}
    </View>,
    <View key="before" style={{ height: shown[0]?.top ?? 0 }} />,
  ];
  const groups = shown.flatMap(({ name, count, firstRow, top }) => {
    const rowAt = (y: number) =>
      Math.max(0, Math.min(count, (y - top - headingHeight) / rowHeight));
    const [from, to] = [Math.floor(rowAt(start)), Math.ceil(rowAt(end))];
    return [
      <View key={`heading ${name}`} style={{ height: headingHeight }}>
        {renderHeading(name, count)}
      </View>,
      <View
        key={`rows ${name}`}
        style={{ height: count * rowHeight, paddingTop: from * rowHeight }}
      >
        {renderRows(firstRow + from, firstRow + to)}
      </View>,
    ];
  });
  const below = <View key="after" style={{ height: height - (shown.at(-1)?.bottom ?? 0) }} />;

  return (
    <PageScroll
      {...scrollProps}
      ref={scroll}
      testID={props.testID}
      contentContainerStyle={[{ paddingBottom: useToastRoom() }, reach]}
      stickyHeaderIndices={shown.map((_, place) => above.length + 2 * place)}
      onScroll={event => {
        scrollProps.onScroll?.(event);
        props.onScrolled();
      }}
    >
      {[...above, ...groups, below]}
    </PageScroll>
  );
}
