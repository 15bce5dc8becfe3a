import type { CalendarDate } from '@lookbook/core/dates';
import { memo, type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { GroupedRows } from '#/components/design-system/GroupedRows';
import { readableColumn } from '#/components/design-system/Screen';
import type { Scope } from '#/components/insights/scope';
import { figureOf, topOfDiary, wholeDiary } from '#/state/insights/figures';
import { removeWear } from '#/state/lookbook/look-actions';
import type { LookView } from '#/state/lookbook/lookbook';
import { MonthHeading, monthHeadingHeight } from './MonthHeading';
import { SwipeRow } from './SwipeRow';
import { type Entry, keyOfEntry, WearRow, wearRowHeight } from './WearRow';

interface Props {
  testID: string;
  scope: Scope;
  /** The Looks whose wears are listed, least recently worn first. */
  looks: readonly LookView[];
  /** By a swipe. */
  removable?: boolean;
  /** Gives each row a Remove button as well, and one for its note. */
  editing?: boolean;
  onNote?: RowProps['onNote'];
  header: ReactElement;
  empty: ReactElement;
}

/** Wears, newest first, under months that stick to the top. */
export function WearList({ scope, looks, removable, editing, onNote, ...list }: Props) {
  const { fontScale } = useWindowDimensions();
  // Opening reads only the latest months, so that years of wears cost it nothing.
  const [wasScrolled, setWasScrolled] = useState(false);
  const diary = figureOf({ ...scope, looks }, wasScrolled ? wholeDiary : topOfDiary);

  const height = wearRowHeight(fontScale);
  const row = { height, removable, editing, onNote, today: scope.today, onOpen: scope.openWear };
  return (
    <GroupedRows
      {...list}
      groups={diary.wearsByMonth}
      headingHeight={monthHeadingHeight(fontScale)}
      rowHeight={height}
      renderHeading={(month, count) => <MonthHeading {...{ month, count, fontScale }} />}
      renderRows={(from, to) =>
        diary.slice(from, to).map(entry => <Row key={keyOfEntry(entry)} {...entry} {...row} />)
      }
      onScrolled={() => setWasScrolled(true)}
    />
  );
}

interface RowProps extends Entry {
  height: number;
  today: CalendarDate;
  removable?: boolean;
  editing?: boolean;
  onOpen: Scope['openWear'];
  onNote?: (wear: Entry['wear']) => void;
}

const Row = memo(function Row({ height, removable, editing, onOpen, onNote, ...entry }: RowProps) {
  const style = [readableColumn, { height }];
  if (!removable) return <WearRow {...entry} onOpen={onOpen} style={style} />;
  const remove = () => removeWear(entry.wear.lookId, entry.wear.wornOn);
  return (
    <SwipeRow onRemove={remove}>
      {wasSwiped => (
        <WearRow
          {...entry}
          onOpen={(look, day) => !wasSwiped() && onOpen(look, day)}
          onNote={editing ? onNote : undefined}
          onRemove={editing ? remove : undefined}
          style={style}
        />
      )}
    </SwipeRow>
  );
});
