import { monthOf } from '@lookbook/core/dates';
import { type PackingItem, packingList, plannedBetween } from '@lookbook/core/plans/planned';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Luggage from 'lucide-react-native/icons/luggage';
import { StyleSheet, View } from 'react-native';
import { plannedDays } from '#/components/days/LookDaySheets';
import { Button } from '#/components/design-system/Button';
import { EmptyState } from '#/components/design-system/EmptyState';
import { HeaderWord } from '#/components/design-system/Header';
import { Icon } from '#/components/design-system/Icon';
import { List } from '#/components/design-system/List';
import { ListRow } from '#/components/design-system/ListRow';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { useOverlay } from '#/components/design-system/useOverlay';
import { toggled } from '#/components/design-system/useSelection';
import { DateSheet } from '#/components/looks/DateSheet';
import { Thumbnail } from '#/components/looks/Photo';
import { FirstSync } from '#/components/sync/FirstSync';
import { formatDay } from '#/format/dates';
import { lookName } from '#/format/looks';
import type { ScreenProps } from '#/navigation/types';
import { useTrip } from '#/state/days/trip';
import { type LookView, useLookbook } from '#/state/lookbook/lookbook';
import { showToast, undoWith } from '#/state/session/toasts';
import { useToday } from '#/state/session/today';
import { sizes, space } from '#/theme';
import { t } from '#/translations';

export function PackingScreen({ navigation }: ScreenProps<'Packing'>) {
  const lookbook = useLookbook();
  const today = useToday();
  const { trip, change } = useTrip(lookbook.plans, today);
  const [choosingFrom, choosingTo] = [useOverlay(), useOverlay()];
  const frame = { testID: 'packing', title: t('days.packing.title'), scroll: false };
  if (!trip || lookbook.status !== 'ready') {
    return <Screen {...frame}>{trip && <FirstSync shape="rows" />}</Screen>;
  }

  const { from, to, packed } = trip;
  const items = packingList(plannedBetween(lookbook, from, to));
  const done = items.filter(item => packed.includes(item.key)).length;
  const untick = () => {
    change(() => ({ packed: [] }));
    showToast(
      t('days.packing.cleared'),
      undoWith(async () => change(() => ({ packed }))),
    );
  };
  const renderItem = ({ item: { key, piece, look, days } }: { item: PackingItem<LookView> }) => (
    <View style={readableColumn}>
      <ListRow
        testID={`packing-${key}`}
        title={piece ?? t('days.packing.wholeLook', { name: lookName(look) })}
        subtitle={days.map(day => formatDay(day, today)).join(' · ')}
        role="checkbox"
        aria-checked={packed.includes(key)}
        leading={
          <Icon
            glyph={packed.includes(key) ? CircleCheck : Circle}
            tone={packed.includes(key) ? 'default' : 'muted'}
          />
        }
        trailing={<Thumbnail photo={look.photo} width={sizes.chip} />}
        onPress={() => change(now => ({ packed: [...toggled(now.packed, key)] }))}
        style={styles.row}
      />
    </View>
  );

  const end = { variant: 'outline', compact: true, style: styles.end } as const;
  const marked = plannedDays(lookbook.plans);
  return (
    <Screen
      {...frame}
      subtitle={
        items.length ? t('days.packing.progress', { done, count: items.length }) : undefined
      }
      endWidth={sizes.button}
      right={
        done > 0 && (
          <HeaderWord testID="packing-clear" label={t('days.packing.clear')} onPress={untick} />
        )
      }
    >
      <View style={[readableColumn, styles.range]}>
        <Button
          {...end}
          testID="packing-from"
          label={t('days.packing.from', { date: formatDay(from, today) })}
          onPress={choosingFrom.open}
        />
        <Button
          {...end}
          testID="packing-to"
          label={t('days.packing.to', { date: formatDay(to, today) })}
          onPress={choosingTo.open}
        />
      </View>
      {items.length > 0 ? (
        <List data={items} keyExtractor={item => item.key} renderItem={renderItem} />
      ) : (
        <EmptyState
          testID="packing-empty"
          icon={Luggage}
          title={t('days.packing.emptyTitle')}
          message={t('days.packing.emptyMessage')}
          action={{
            testID: 'packing-plan',
            label: t('days.packing.plan'),
            onPress: () => navigation.popTo('Calendar', { month: monthOf(from) }),
          }}
        />
      )}
      <DateSheet
        {...choosingFrom.props}
        testID="packing-first"
        title={t('days.packing.firstDay')}
        {...{ earliest: today, value: from, marked, shortcuts: [] }}
        onPick={day => {
          change(() => ({ from: day, to: day > to ? day : to }));
          choosingFrom.closeThen(choosingTo.open);
        }}
      />
      <DateSheet
        {...choosingTo.props}
        testID="packing-last"
        title={t('days.packing.lastDay')}
        {...{ earliest: from > today ? from : today, value: to, marked, shortcuts: [] }}
        onPick={day => {
          change(() => ({ to: day }));
          choosingTo.close();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingVertical: space.sm },
  end: { flexGrow: 1, paddingHorizontal: space.sm },
  row: { paddingVertical: space.sm },
});
