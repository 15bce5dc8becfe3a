import type { CalendarDate } from '@lookbook/core/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useOverlay } from '../../components/useOverlay';
import type { LookView } from '../../stores/lookbook';
import { today as todayNow } from '../../stores/today';
import { logWear } from './look-actions';
import { WoreItOnSheet } from './WoreItOnSheet';

interface Props {
  look: LookView;
  today: CalendarDate;
  onAddNote: () => void;
  onEdit: () => void;
}

/** The owner's pinned buttons. */
export function WearPanel({ look, today, onAddNote, onEdit }: Props) {
  const { t } = useTranslation();
  const earlier = useOverlay();
  const [justLogged, setJustLogged] = useState<CalendarDate>();
  const wasWornOn = (date?: CalendarDate) => look.wears.some(wear => wear.wornOn === date);
  const log = async (date: CalendarDate) => (await logWear(look, date)) && setJustLogged(date);

  return (
    <>
      {wasWornOn(justLogged) && (
        <Button
          testID="look-add-note"
          label={t('lookDetail.notes.add')}
          icon={NotebookPen}
          variant="outline"
          compact
          onPress={onAddNote}
        />
      )}
      <Button
        testID="look-wear-today"
        label={t('look.wearToday')}
        icon={wasWornOn(today) ? Check : CalendarPlus}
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
        <Button
          testID="look-edit"
          label={t('common.edit')}
          icon={SquarePen}
          variant="text"
          compact
          onPress={onEdit}
        />
      </View>
      <WoreItOnSheet {...earlier.props} look={look} today={today} onPick={log} />
    </>
  );
}

const styles = StyleSheet.create({
  quiet: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
