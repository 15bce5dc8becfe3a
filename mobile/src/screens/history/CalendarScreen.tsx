import { type CalendarDate, monthOf } from '@lookbook/core/dates';
import { diaryOf } from '@lookbook/core/insights/diary';
import { isMonth } from '@lookbook/core/insights/months';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthCalendar } from '#/components/design-system/MonthCalendar';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { useOverlay } from '#/components/design-system/useOverlay';
import { useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { LookPickerSheet } from '#/components/looks/LookPickerSheet';
import { formatFullDate } from '#/format/dates';
import type { ScreenProps } from '#/navigation/types';
import { logWear } from '#/state/lookbook/look-actions';
import { CalendarDay } from './components/CalendarDay';
import { DaySheet } from './components/DaySheet';

export function CalendarScreen({ route, navigation }: ScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const scope = useScope(route.params?.ownerId);
  const { looks, today, isOwn } = scope;
  const diary = diaryOf(looks);
  const asked = route.params?.month;
  const month = isMonth(asked) ? asked : monthOf(today);
  const latest = diary.days[0] && diary.days[0] > today ? diary.days[0] : today;

  const [day, setDay] = useState(today);
  const daySheet = useOverlay();
  const picker = useOverlay();
  const choices = useMemo(() => looks.filter(look => !look.archived), [looks]);

  const renderDay = (date: CalendarDate) => {
    const entries = diary.on(date);
    const sheet = entries.length ? daySheet : isOwn && date <= today ? picker : undefined;
    const open = () => {
      setDay(date);
      sheet?.open();
    };
    return <CalendarDay {...{ date, today, entries }} onPress={sheet && open} />;
  };

  const addNote = (lookId: string) => navigation.navigate('LookDetail', { lookId, focus: 'notes' });
  const count = diary.days.filter(date => date.startsWith(month)).length;
  return (
    <Screen testID="calendar-screen" title={t('menu.Calendar')}>
      <WhenReady scope={scope}>
        <MonthCalendar
          testID="calendar"
          month={month}
          lastMonth={monthOf(latest)}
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
        onAdd={() => daySheet.closeThen(picker.open)}
      />
      <LookPickerSheet
        {...picker.props}
        testID="calendar-picker"
        title={t('history.calendar.pickTitle')}
        subtitle={formatFullDate(day)}
        looks={choices}
        onPress={look => picker.closeThen(() => void logWear(look, day, () => addNote(look.id)))}
      />
    </Screen>
  );
}
