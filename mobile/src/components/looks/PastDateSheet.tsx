import { addDays, type CalendarDate, monthOf } from '@lookbook/core/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { dayOfMonth, MonthCalendar } from '#/components/design-system/MonthCalendar';
import { Sheet } from '#/components/design-system/Sheet';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import type { OverlayState } from '#/components/design-system/useOverlay';
import { formatFullDate } from '#/format/dates';
import { useToday } from '#/state/session/today';
import { colors, radii, sizes, space, TIGHT_FONT_SCALE } from '#/theme';

interface Props extends OverlayState {
  /** Days get `<testID>-day-<date>`; the buttons `<testID>-today`, `-yesterday` and `-clear`. */
  testID: string;
  title: string;
  subtitle?: string;
  value?: CalendarDate;
  /** Without a value, the sheet opens at this day's month rather than today's. */
  near?: CalendarDate;
  /** Days on which the Look was worn already. */
  worn?: readonly CalendarDate[];
  /** The caller closes the sheet, here and in `onClear`. */
  onPick: (date: CalendarDate) => void;
  /** Adds a button that takes the date away. */
  onClear?: () => void;
}

/** Picks today or an earlier date in one tap. */
export function PastDateSheet({ value, near, worn, onPick, onClear, ...sheet }: Props) {
  return (
    <Sheet {...sheet}>
      <Picker {...{ testID: sheet.testID, value, near, worn, onPick, onClear }} />
    </Sheet>
  );
}

type PickerProps = Pick<Props, 'testID' | 'value' | 'near' | 'worn' | 'onPick' | 'onClear'>;

// Mounted each time the sheet opens, so it starts at the chosen date's month.
function Picker({ testID, value, near, worn = [], onPick, onClear }: PickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value ?? near ?? today));

  const renderDay = (date: CalendarDate) => {
    const isWorn = worn.includes(date);
    const name = formatFullDate(date);
    return (
      <Tappable
        testID={`${testID}-day-${date}`}
        label={isWorn ? t('history.calendar.wornAlready', { date: name }) : name}
        role="radio"
        aria-checked={date === value}
        disabled={date > today}
        onPress={() => onPick(date)}
        style={styles.day}
      >
        <View
          style={[
            styles.disc,
            isWorn && styles.worn,
            date === today && styles.today,
            date === value && styles.chosen,
          ]}
        >
          <Text
            tone={date === value ? 'inverse' : 'default'}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          >
            {dayOfMonth(date)}
          </Text>
        </View>
      </Tappable>
    );
  };

  const shortcuts = [
    { id: 'today', label: t('when.today'), onPress: () => onPick(today) },
    { id: 'yesterday', label: t('when.yesterday'), onPress: () => onPick(addDays(today, -1)) },
    ...(onClear ? [{ id: 'clear', label: t('history.calendar.noDate'), onPress: onClear }] : []),
  ];
  return (
    <>
      <View style={styles.steady}>
        <MonthCalendar
          testID={`${testID}-calendar`}
          month={month}
          lastMonth={monthOf(today)}
          onMonthChange={setMonth}
          renderDay={renderDay}
        />
      </View>
      <View style={styles.shortcuts}>
        {shortcuts.map(({ id, ...button }) => (
          <Button
            key={id}
            {...button}
            testID={`${testID}-${id}`}
            variant="outline"
            compact
            style={styles.shortcut}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay under the thumb from month to month.
  steady: { minHeight: 7 * sizes.target + space.xxl },
  day: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: sizes.target - space.xs,
    height: sizes.target - space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  worn: { backgroundColor: colors.chip },
  today: { borderWidth: sizes.border, borderColor: colors.control },
  chosen: { backgroundColor: colors.control },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: { flexGrow: 1 },
});
