import type { CalendarDate } from '@lookbook/core/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { IconButton } from '#/components/design-system/IconButton';
import { useOverlay } from '#/components/design-system/useOverlay';
import { PastDateSheet } from '#/components/looks/PastDateSheet';
import { logWear } from '#/state/lookbook/look-actions';
import type { LookView } from '#/state/lookbook/lookbook';
import { today as todayNow } from '#/state/session/today';

/** The narrowest screen on which the quiet buttons share one line with their full labels. */
const ROOMY = 384;

interface Props {
  look: LookView;
  today: CalendarDate;
  onAddNote: () => void;
  onEdit: () => void;
  /** Given when a stylist is linked. */
  onDiscuss?: () => void;
}

/** The owner's pinned buttons. */
export function WearPanel({ look, today, onAddNote, onEdit, onDiscuss }: Props) {
  const { t } = useTranslation();
  const earlier = useOverlay();
  const { width, fontScale } = useWindowDimensions();
  const worn = look.wears.map(wear => wear.wornOn);
  const log = (date: CalendarDate) => void logWear(look, date, onAddNote);
  const edit = { testID: 'look-edit', label: t('common.edit'), icon: SquarePen, onPress: onEdit };

  return (
    <>
      <Button
        testID="look-wear-today"
        label={t('look.wearToday')}
        icon={worn.includes(today) ? Check : CalendarPlus}
        onPress={() => log(todayNow())}
      />
      <View style={styles.quiet}>
        <Button
          testID="look-wore-it-on"
          label={t('lookDetail.wear.earlier')}
          icon={CalendarDays}
          variant="text"
          compact
          onPress={earlier.open}
        />
        {onDiscuss ? (
          <>
            <Button
              testID="look-discuss"
              label={t(
                width / fontScale < ROOMY ? 'lookDetail.discussShort' : 'lookDetail.discuss',
              )}
              icon={MessageCircle}
              variant="text"
              compact
              onPress={onDiscuss}
            />
            <IconButton {...edit} />
          </>
        ) : (
          <Button {...edit} variant="text" compact />
        )}
      </View>
      <PastDateSheet
        {...earlier.props}
        testID="wore-it-on"
        title={t('lookDetail.wear.earlierTitle')}
        worn={worn}
        onPick={date => earlier.closeThen(() => log(date))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quiet: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
