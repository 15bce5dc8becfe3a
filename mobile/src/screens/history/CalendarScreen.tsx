import { type CalendarDate, monthOf } from '@lookbook/core/dates';
import { Diary } from '@lookbook/core/insights/diary';
import { addMonths, isMonth } from '@lookbook/core/insights/months';
import { openOn } from '@lookbook/core/plans/planned';
import Luggage from 'lucide-react-native/icons/luggage';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '#/components/design-system/IconButton';
import { MonthCalendar } from '#/components/design-system/MonthCalendar';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { useOverlay } from '#/components/design-system/useOverlay';
import { useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { MONTHS_AHEAD } from '#/components/looks/DateSheet';
import { useWearNote } from '#/components/looks/wears/WearNoteSheet';
import type { ScreenProps } from '#/navigation/types';
import { useLookbook } from '#/state/lookbook/lookbook';
import { t } from '#/translations';
import { CalendarDay } from './components/CalendarDay';
import { DaySheet } from './components/DaySheet';

export function CalendarScreen({ route, navigation }: ScreenProps<'Calendar'>) {
  const scope = useScope(route.params?.ownerId);
  const { looks, today, isOwn } = scope;
  const asked = route.params?.month;
  const month = isMonth(asked) ? asked : monthOf(today);
  const diary = useMemo(() => new Diary(looks, month), [looks, month]);
  const lastWorn = looks.at(-1)?.lastWornAt;
  const latest = lastWorn && lastWorn > today ? lastWorn : today;

  const [day, setDay] = useState(today);
  const daySheet = useOverlay();
  const note = useWearNote();
  const lookbook = useLookbook(scope.ownerId);
  const pick = (date: CalendarDate) => navigation.navigate('DayPicker', { date });

  const renderDay = (date: CalendarDate) => {
    const entries = diary.on(date);
    const planned = openOn(lookbook, date).map(({ look }) => look);
    const open = () => {
      setDay(date);
      daySheet.open();
    };
    const whenEmpty = isOwn ? () => pick(date) : undefined;
    const onPress = entries.length + planned.length > 0 ? open : whenEmpty;
    return <CalendarDay {...{ date, today, entries, planned, onPress }} />;
  };

  const count = diary.days.filter(date => date.startsWith(month)).length;
  return (
    <Screen
      testID="calendar-screen"
      title={t('menu.Calendar')}
      right={
        isOwn && (
          <IconButton
            testID="calendar-packing"
            label={t('days.packing.title')}
            icon={Luggage}
            variant="raised"
            onPress={() => navigation.navigate('Packing')}
          />
        )
      }
    >
      <WhenReady scope={scope}>
        <MonthCalendar
          testID="calendar"
          month={month}
          lastMonth={addMonths(monthOf(latest), isOwn ? MONTHS_AHEAD : 0)}
          onMonthChange={next => navigation.setParams({ month: next })}
          renderDay={renderDay}
        />
        <View>
          <Text testID="calendar-summary" variant="smallStrong" centered>
            {t('history.calendar.summary', { count })}
          </Text>
          {isOwn && (
            <Text variant="small" tone="muted" centered>
              {t('history.calendar.hint')}
            </Text>
          )}
        </View>
      </WhenReady>
      <DaySheet
        scope={scope}
        day={day}
        overlay={daySheet}
        entries={diary.on(day)}
        planned={openOn(lookbook, day)}
        onAdd={() => daySheet.closeThen(() => pick(day))}
        onNote={note.edit}
      />
      {note.sheet}
    </Screen>
  );
}
