import type { CalendarDate } from '@lookbook/core/dates';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { dayOfMonth } from '#/components/design-system/MonthCalendar';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { Photo } from '#/components/looks/Photo';
import type { Entry } from '#/components/looks/wears/WearRow';
import { formatFullDate } from '#/format/dates';
import { lookName } from '#/format/looks';
import { type LookView, photoOn } from '#/state/lookbook/lookbook';
import { colors, grid, opacities, radii, sizes, space, TIGHT_FONT_SCALE } from '#/theme';
import { t } from '#/translations';

interface Props {
  date: CalendarDate;
  today: CalendarDate;
  entries: readonly Entry[];
  /** The Looks that are planned for it and not yet logged. */
  planned: readonly LookView[];
  onPress?: () => void;
}

/** A day's number over the photo of what was worn, or over an empty frame. */
export function CalendarDay({ date, today, entries, planned, onPress }: Props) {
  const [latest] = entries;
  const plan = latest ? undefined : planned[0];
  const names = {
    date: formatFullDate(date),
    looks: (latest ? entries.map(({ look }) => look) : planned).map(lookName).join('; '),
  };
  const content = (
    <>
      <View style={[styles.number, date === today && styles.today]}>
        <Text
          variant={date > today ? 'caption' : 'captionStrong'}
          tone={date === today ? 'inverse' : date > today ? 'muted' : 'default'}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        >
          {dayOfMonth(date)}
        </Text>
      </View>
      <View style={[styles.frame, date <= today ? styles.past : onPress && styles.ahead]}>
        {latest && <Photo photo={photoOn(latest.look, date)} style={StyleSheet.absoluteFill} />}
        {plan && <Photo photo={plan.photo} style={[StyleSheet.absoluteFill, styles.planned]} />}
        {!latest && !plan && onPress && date <= today && <Icon glyph={Plus} tone="muted" small />}
        {(plan || entries.length > 1) && (
          <View style={styles.more}>
            <Icon glyph={plan ? Clock : Layers} small />
          </View>
        )}
      </View>
    </>
  );

  const label = () => {
    if (latest) return 'history.calendar.day';
    if (plan) return 'days.plan.calendarDay';
    return date > today ? 'days.plan.planDay' : 'history.calendar.fillDay';
  };
  const testID = `calendar-day-${date}`;
  return onPress ? (
    <Tappable testID={testID} label={t(label(), names)} onPress={onPress} style={styles.day}>
      {content}
    </Tappable>
  ) : (
    <View testID={testID} style={styles.day}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.xxs, paddingHorizontal: grid.gap / 2, paddingBottom: space.sm },
  number: { alignSelf: 'center', paddingHorizontal: space.sm, borderRadius: radii.full },
  today: { backgroundColor: colors.control },
  frame: {
    aspectRatio: grid.tileRatio,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  past: { backgroundColor: colors.surface },
  ahead: { borderWidth: sizes.border, borderColor: colors.divider },
  planned: { opacity: opacities.pressed },
  more: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: space.xxs,
    borderTopLeftRadius: radii.control,
    backgroundColor: colors.overPhoto,
  },
});
