import type { CalendarDate } from '@lookbook/core/dates';
import { attempt, showErrorToast, showToast } from '../../components/toast';
import { formatDay } from '../../format/dates';
import { edits } from '../../stores/lookbook-actions';
import { t } from '../../translations';
import type { Entry } from './WearRow';

const undo = (edit: () => Promise<unknown>) => ({
  testID: 'toast-undo',
  label: t('common.undo'),
  onPress: () => void attempt(edit()),
});

export async function removeWithUndo({ wear: { lookId, wornOn } }: Entry): Promise<void> {
  if (!(await attempt(edits().removeWear(lookId, wornOn)))) return;
  showToast(
    t('history.worn.removed', { date: formatDay(wornOn) }),
    undo(() => edits().logWear(lookId, wornOn)),
  );
}

export async function logWithUndo(lookId: string, wornOn: CalendarDate): Promise<void> {
  const date = formatDay(wornOn);
  try {
    if ((await edits().logWear(lookId, wornOn)) === 'alreadyLogged') {
      return showToast(t('history.calendar.loggedAlready', { date }));
    }
    showToast(
      t('history.calendar.logged', { date }),
      undo(() => edits().removeWear(lookId, wornOn)),
    );
  } catch (error) {
    showErrorToast(error);
  }
}
