import { addDays, type CalendarDate, monthOf } from '@lookbook/core/dates';
import { addMonths } from '@lookbook/core/insights/months';
import { useState } from 'react';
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
import { t } from '#/translations';

/** How far ahead a day can be chosen. */
export const MONTHS_AHEAD = 12;

interface Choices {
  /** Days get `<testID>-day-<date>`, shortcuts `<testID>-<id>`, and clearing `<testID>-clear`. */
  testID: string;
  value?: CalendarDate;
  /** Without a value, the sheet opens at this day's month rather than today's. */
  near?: CalendarDate;
  /** Offers the days from this one on. Without it, today and the days before. */
  earliest?: CalendarDate;
  /** Days that have something already, and what a screen reader says of each. */
  marked?: { days: readonly CalendarDate[]; name: (date: string) => string };
  /** By default, today and yesterday. */
  shortcuts?: { id: string; label: string; date: CalendarDate }[];
  /** The caller closes the sheet, here and in `onClear`. */
  onPick: (date: CalendarDate) => void;
  /** Adds a button that takes the date away. */
  onClear?: () => void;
}

interface Props extends Choices, OverlayState {
  title: string;
  subtitle?: string;
}

/** Picks a date in one tap. */
export function DateSheet({ title, subtitle, visible, onClose, onClosed, ...choices }: Props) {
  return (
    <Sheet {...{ testID: choices.testID, title, subtitle, visible, onClose, onClosed }}>
      <Picker {...choices} />
    </Sheet>
  );
}

// Mounted each time the sheet opens, so it starts at the chosen date's month.
function Picker({ testID, value, near, earliest, marked, onPick, onClear, ...given }: Choices) {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value ?? near ?? earliest ?? today));

  const renderDay = (date: CalendarDate) => {
    const isMarked = marked?.days.includes(date);
    const name = formatFullDate(date);
    return (
      <Tappable
        testID={`${testID}-day-${date}`}
        label={marked && isMarked ? marked.name(name) : name}
        role="radio"
        aria-checked={date === value}
        disabled={earliest ? date < earliest : date > today}
        onPress={() => onPick(date)}
        style={styles.day}
      >
        <View
          style={[
            styles.disc,
            isMarked && styles.marked,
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

  const {
    shortcuts = [
      { id: 'today', label: t('when.today'), date: today },
      { id: 'yesterday', label: t('when.yesterday'), date: addDays(today, -1) },
    ],
  } = given;
  const buttons = [
    ...shortcuts.map(({ id, label, date }) => ({ id, label, onPress: () => onPick(date) })),
    ...(onClear ? [{ id: 'clear', label: t('history.calendar.noDate'), onPress: onClear }] : []),
  ];
  return (
    <>
      <View style={styles.steady}>
        <MonthCalendar
          testID={`${testID}-calendar`}
          month={month}
          firstMonth={earliest && monthOf(earliest)}
          lastMonth={addMonths(monthOf(today), earliest ? MONTHS_AHEAD : 0)}
          onMonthChange={setMonth}
          renderDay={renderDay}
        />
      </View>
      <View style={styles.shortcuts}>
        {buttons.map(({ id, ...button }) => (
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
  marked: { backgroundColor: colors.chip },
  today: { borderWidth: sizes.border, borderColor: colors.control },
  chosen: { backgroundColor: colors.control },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: { flexGrow: 1 },
});
