import { type CalendarDate, monthOf } from '@lookbook/core/dates';
import { addMonths, weeksOf } from '@lookbook/core/insights/months';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMonth, formatWeekday } from '#/format/dates';
import { firstWeekday } from '#/format/locale';
import { sizes, space, TIGHT_FONT_SCALE } from '#/theme';
import { t } from '#/translations';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** The title gets `<testID>-month`, and the arrows `<testID>-previous` and so on. */
  testID: string;
  /** `YYYY-MM` */
  month: string;
  /** The arrows go no further. */
  lastMonth: string;
  firstMonth?: string;
  onMonthChange: (month: string) => void;
  renderDay: (date: CalendarDate) => ReactNode;
}

const STEPS = [
  { id: 'previous-year', label: 'previousYear', icon: ChevronsLeft, months: -12 },
  { id: 'previous', label: 'previousMonth', icon: ChevronLeft, months: -1 },
  { id: 'next', label: 'nextMonth', icon: ChevronRight, months: 1 },
  { id: 'next-year', label: 'nextYear', icon: ChevronsRight, months: 12 },
] as const;

/** A month's weeks under its name. The caller draws each day. */
export function MonthCalendar(props: Props) {
  const { testID, month, firstMonth = '', lastMonth, onMonthChange, renderDay } = props;
  const weeks = useMemo(() => weeksOf(month, firstWeekday()), [month]);
  const arrows = STEPS.map(({ id, label, icon, months }) => {
    const reached = addMonths(month, months);
    const target = reached < firstMonth ? firstMonth : reached < lastMonth ? reached : lastMonth;
    return (
      <IconButton
        key={id}
        testID={`${testID}-${id}`}
        label={t(`history.calendar.${label}`)}
        icon={icon}
        disabled={target === month}
        onPress={() => onMonthChange(target)}
      />
    );
  });

  return (
    <View testID={testID} style={styles.calendar}>
      <View style={styles.row}>
        {arrows.slice(0, 2)}
        <Text
          testID={`${testID}-month`}
          role="heading"
          accessibilityLiveRegion="polite"
          variant="heading"
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          centered
          style={styles.cell}
        >
          {formatMonth(month)}
        </Text>
        {arrows.slice(2)}
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0]?.map(date => (
          <Text
            key={date}
            variant="caption"
            tone="muted"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            style={styles.cell}
          >
            {formatWeekday(date)}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(date => (
            <View key={date} style={styles.cell}>
              {monthOf(date) === month && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export const dayOfMonth = (date: CalendarDate): number => Number(date.slice(-2));

const styles = StyleSheet.create({
  // On the narrowest phones it reaches into the margins, so that each day stays a full target.
  calendar: { width: '100%', minWidth: 7 * sizes.target, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: space.sm },
  cell: { flex: 1 },
});
