import { addDays, type CalendarDate } from '@lookbook/core/dates';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAfterClose, type OverlayState } from '../../components/useOverlay';
import { formatDay } from '../../format/dates';
import type { LookView } from '../../stores/lookbook';

interface Props extends OverlayState {
  look: LookView;
  today: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

export function WoreItOnSheet({ look, today, onPick, visible, onClose }: Props) {
  const { t } = useTranslation();
  const { closeThen, onClosed } = useAfterClose(onClose);
  const pick = (date: CalendarDate) => closeThen(() => onPick(date));
  const yesterday = addDays(today, -1);
  return (
    <Sheet
      {...{ visible, onClose, onClosed }}
      testID="wore-it-on"
      title={t('lookDetail.wear.earlierTitle')}
    >
      <Button
        testID="wore-it-on-yesterday"
        label={`${t('when.yesterday')} · ${formatDay(yesterday)}`}
        onPress={() => pick(yesterday)}
      />
    </Sheet>
  );
}
