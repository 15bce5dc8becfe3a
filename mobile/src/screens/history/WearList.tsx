import { monthOf } from '@lookbook/core/dates';
import { latestDiary, type MonthCount } from '@lookbook/core/insights/diary';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List } from '../../components/List';
import { readableColumn } from '../../components/Screen';
import { SteadyCell } from '../../components/ListCells';
import { Text } from '../../components/Text';
import { useKeptScroll } from '../../components/useKeptScroll';
import { formatMonth } from '../../format/dates';
import type { LookView } from '../../stores/lookbook';
import { colors, space } from '../../theme';
import type { Scope } from '../insights/scope';
import { removeWear } from '../look-detail/look-actions';
import { SwipeArea } from './SwipeArea';
import { SwipeRow } from './SwipeRow';
import { keyOfEntry, WearRow, type Entry } from './WearRow';

/** The list lays out every row that it is given, so it gets more only as the end comes near. */
const FIRST_ROWS = 50;
const DOUBLE_TAP_MS = 300;

type Row = MonthCount | Entry;

const isMonth = (row: Row): row is MonthCount => 'month' in row;
const keyOf = (row: Row) => (isMonth(row) ? row.month : keyOfEntry(row));
const typeOf = (row: Row) => (isMonth(row) ? 'month' : 'wear');

const remove = ({ wear }: Entry) => removeWear(wear.lookId, wear.wornOn);

function rowsOf(looks: readonly LookView[], limit: number) {
  const diary = latestDiary(looks, limit);
  const entries = diary.latest(limit);
  const rows: Row[] = [];
  const monthIndices: number[] = [];
  let month = '';
  for (const entry of entries) {
    if (monthOf(entry.wear.wornOn) !== month) {
      month = monthOf(entry.wear.wornOn);
      monthIndices.push(rows.length);
      rows.push({ month, count: diary.wearsByMonth.get(month) ?? 0 });
    }
    rows.push(entry);
  }
  return { rows, monthIndices, mayHaveMore: entries.length === limit };
}

interface Props {
  testID: string;
  scope: Scope;
  /** The Looks whose wears are listed, least recently worn first. */
  looks: readonly LookView[];
  removable?: boolean;
  header: ReactElement;
  empty: ReactElement;
}

/** Wears, newest first, under months that stick to the top. */
export function WearList({ testID, scope, looks, removable, header, empty }: Props) {
  const { ownerId, openLook } = scope;
  const keptScroll = useKeptScroll<Row>(`${testID}.${ownerId}`);
  const [limit, setLimit] = useState(FIRST_ROWS);
  const { rows, monthIndices, mayHaveMore } = useMemo(() => rowsOf(looks, limit), [looks, limit]);

  // The second half of a double tap would land on the next row, which has moved up.
  const lastTap = useRef(0);
  const isFirstTap = useCallback(() => {
    const previous = lastTap.current;
    lastTap.current = Date.now();
    return lastTap.current - previous > DOUBLE_TAP_MS;
  }, []);

  const renderItem = useCallback(
    ({ item: row }: { item: Row }) => {
      if (isMonth(row)) return <MonthHeading {...row} />;
      if (!removable) return <WearRow {...row} onOpen={openLook} style={readableColumn} />;
      return (
        <SwipeRow itemKey={keyOfEntry(row)} onRemove={() => remove(row)}>
          {wasSwiped => (
            <WearRow
              {...row}
              onOpen={look => !wasSwiped() && openLook(look)}
              onRemove={entry => !wasSwiped() && isFirstTap() && void remove(entry)}
              style={readableColumn}
            />
          )}
        </SwipeRow>
      );
    },
    [removable, openLook, isFirstTap],
  );

  const list = (
    <List
      {...keptScroll}
      testID={testID}
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      CellRendererComponent={SteadyCell}
      stickyHeaderIndices={monthIndices}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={mayHaveMore ? () => setLimit(limit * 4) : undefined}
      onEndReachedThreshold={4}
    />
  );
  return removable ? <SwipeArea>{list}</SwipeArea> : list;
}

function MonthHeading({ month, count }: MonthCount) {
  const { t } = useTranslation();
  return (
    <View testID={`wear-month-${month}`} style={[readableColumn, styles.month]}>
      <Text role="heading" variant="heading">
        {formatMonth(month)}
      </Text>
      <Text variant="small" tone="muted">
        {t('common.wears', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  month: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingVertical: space.sm,
    backgroundColor: colors.page,
  },
});
