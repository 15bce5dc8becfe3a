import type { CalendarDate } from '@lookbook/core/dates';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { useOverlay } from '#/components/design-system/useOverlay';
import { DateSheet } from '#/components/looks/DateSheet';
import { logWear } from '#/state/lookbook/look-actions';
import type { LookView } from '#/state/lookbook/lookbook';
import { today as todayNow } from '#/state/session/today';
import { space } from '#/theme';
import { t } from '#/translations';

interface Props {
  look: LookView;
  today: CalendarDate;
  onAddNote: () => void;
}

/** The owner's pinned buttons. */
export function WearPanel({ look, today, onAddNote }: Props) {
  const earlier = useOverlay();
  const worn = look.wears.map(wear => wear.wornOn);
  const log = (date: CalendarDate) => void logWear(look, date, onAddNote);

  return (
    <View style={styles.buttons}>
      <Button
        testID="look-wore-it-on"
        label={t('lookDetail.wear.earlier')}
        variant="outline"
        onPress={earlier.open}
        style={styles.earlier}
      />
      <Button
        testID="look-wear-today"
        label={t('look.wearToday')}
        icon={worn.includes(today) ? Check : undefined}
        onPress={() => log(todayNow())}
        style={styles.today}
      />
      <DateSheet
        {...earlier.props}
        testID="wore-it-on"
        title={t('lookDetail.wear.earlierTitle')}
        marked={{ days: worn, name: date => t('history.calendar.wornAlready', { date }) }}
        onPick={date => earlier.closeThen(() => log(date))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  earlier: { maxWidth: '50%', marginRight: space.sm },
  today: { flex: 1 },
});
