import type { CalendarDate } from '@lookbook/core/dates';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { dayOfMonth } from '#/components/design-system/MonthCalendar';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { Photo } from '#/components/looks/Photo';
import type { Entry } from '#/components/looks/wears/WearRow';
import { formatFullDate } from '#/format/dates';
import { lookName } from '#/format/looks';
import { photoOn } from '#/state/lookbook/lookbook';
import { colors, grid, radii, space, TIGHT_FONT_SCALE } from '#/theme';

interface Props {
  date: CalendarDate;
  today: CalendarDate;
  entries: readonly Entry[];
  onPress?: () => void;
}

/** A day's number over the photo of what was worn, or over an empty frame. */
export function CalendarDay({ date, today, entries, onPress }: Props) {
  const { t } = useTranslation();
  const [latest] = entries;
  const names = {
    date: formatFullDate(date),
    looks: entries.map(({ look }) => lookName(look)).join('; '),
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
      <View style={[styles.frame, date <= today && styles.past]}>
        {latest && <Photo photo={photoOn(latest.look, date)} style={StyleSheet.absoluteFill} />}
        {!latest && onPress && <Icon glyph={Plus} tone="muted" small />}
        {entries.length > 1 && (
          <View style={styles.more}>
            <Icon glyph={Layers} small />
          </View>
        )}
      </View>
    </>
  );

  const testID = `calendar-day-${date}`;
  return onPress ? (
    <Tappable
      testID={testID}
      label={latest ? t('history.calendar.day', names) : t('history.calendar.fillDay', names)}
      onPress={onPress}
      style={styles.day}
    >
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
  more: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: space.xxs,
    borderTopLeftRadius: radii.control,
    backgroundColor: colors.overPhoto,
  },
});
