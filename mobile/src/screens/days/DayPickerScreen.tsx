import { dateField } from '@lookbook/core/api/fields';
import type { CalendarDate } from '@lookbook/core/dates';
import { NO_FILTER } from '@lookbook/core/looks/filter';
import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddLookSheet } from '#/components/capture/lazy-add-look-sheet';
import { Button } from '#/components/design-system/Button';
import { Screen } from '#/components/design-system/Screen';
import { useOverlay } from '#/components/design-system/useOverlay';
import { FirstSync } from '#/components/sync/FirstSync';
import { formatDay } from '#/format/dates';
import { type ScreenProps, useAppNavigation } from '#/navigation/types';
import { planLook } from '#/state/days/plan-actions';
import { logWear } from '#/state/lookbook/look-actions';
import { type LookbookView, type LookView, useLookbook } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';
import { space } from '#/theme';
import { t } from '#/translations';
import { DayChoices } from './components/DayChoices';
import { useRound } from './hooks/useRound';

/** Chooses a day's Look: a wear up to today, and a plan after it. */
export function DayPickerScreen({ route }: ScreenProps<'DayPicker'>) {
  const lookbook = useLookbook();
  const today = useToday();
  const first = dateField.safeParse(route.params.date).data ?? today;
  if (lookbook.status === 'ready') return <Picker key={first} {...{ lookbook, first, today }} />;
  return (
    <Screen testID="day-picker" title={t('days.picker.worn')} scroll={false}>
      <FirstSync shape="tiles" />
    </Screen>
  );
}

interface Props {
  lookbook: LookbookView;
  first: CalendarDate;
  today: CalendarDate;
}

function Picker({ lookbook, first, today }: Props) {
  const navigation = useAppNavigation();
  const { day, left, skip } = useRound(lookbook, first, today);
  const [filter, setFilter] = useState(NO_FILTER);
  const adding = useOverlay();
  const isAhead = day > today;

  const isFocused = useIsFocused();
  useEffect(() => {
    if (left === 0 && isFocused) navigation.goBack();
  }, [left, isFocused, navigation]);

  const choose = (look: LookView) => {
    setFilter(now => (now.search ? { ...now, search: '' } : now));
    if (isAhead) return void planLook(look.id, day);
    void logWear(look, day, () =>
      navigation.navigate('LookDetail', { lookId: look.id, focus: 'notes' }),
    );
  };

  const choice = { variant: 'outline', compact: true, style: styles.choice } as const;
  const question = t(isAhead ? 'days.picker.ahead' : 'days.picker.worn');
  return (
    <Screen
      testID="day-picker"
      title={formatDay(day, today)}
      subtitle={left > 1 ? t('days.picker.left', { question, count: left }) : question}
      scroll={false}
      footer={
        !isAhead && (
          <View style={styles.choices}>
            <Button
              {...choice}
              testID="day-picker-photo"
              label={t('days.picker.addPhoto')}
              icon={Camera}
              onPress={adding.open}
            />
            {skip && (
              <Button
                {...choice}
                key={day}
                testID="day-picker-skip"
                label={t('days.nothingToLog')}
                onPress={skip}
              />
            )}
          </View>
        )
      }
    >
      {/* Each day's tiles are new controls, so a double tap cannot log the next day too. */}
      <DayChoices
        key={day}
        {...{ lookbook, day, today, filter }}
        onFilter={setFilter}
        onPress={choose}
      />
      <AddLookSheet {...adding.props} wornOn={day} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1, flexBasis: '40%' },
});
