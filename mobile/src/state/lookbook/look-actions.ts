import type { CalendarDate } from '@lookbook/core/dates';
import { formatDay } from '#/format/dates';
import { attempt, showErrorToast, showRemoval, showToast, undoWith } from '#/state/session/toasts';
import { today } from '#/state/session/today';
import { t } from '#/translations';
import type { LookView } from './lookbook';
import { edits } from './lookbook-actions';

/** Logs the wear and says so, with Undo and the offer of a note. */
export async function logWear(
  look: Pick<LookView, 'id'>,
  wornOn: CalendarDate,
  onAddNote: () => void,
) {
  const outcome = await edits().logWear(look.id, wornOn).catch(showErrorToast);
  const date = wornOn !== today() && formatDay(wornOn, today());
  if (outcome === 'logged') {
    showToast(
      date ? t('lookDetail.wear.loggedOn', { date }) : t('lookDetail.wear.logged'),
      { testID: 'toast-add-note', label: t('lookDetail.wear.addNote'), onPress: onAddNote },
      undoWith(() => edits().undoWear(look.id, wornOn)),
    );
  } else if (outcome === 'alreadyLogged') {
    // A double tap has just replaced the toast that held Undo.
    showToast(date ? t('lookDetail.wear.alreadyOn', { date }) : t('lookDetail.wear.already'), {
      ...undoWith(() => edits().removeWear(look.id, wornOn)),
      testID: 'toast-remove',
      label: t('common.remove'),
    });
  }
}

/** With Undo. Resolves with whether that was stored. */
export async function removeWear(lookId: string, wornOn: CalendarDate) {
  if (!(await attempt(edits().removeWear(lookId, wornOn)))) return false;
  showRemoval(t('lookDetail.wear.removed', { date: formatDay(wornOn, today()) }), () =>
    edits().logWear(lookId, wornOn),
  );
  return true;
}

/** Archives or restores, with Undo. Resolves with whether that was stored. */
export async function setArchived(given: readonly LookView[], archived: boolean) {
  const looks = given.filter(look => look.archived !== archived);
  const [first] = looks;
  if (!first) return true;
  const mark = (value: boolean) =>
    edits().editLooks(
      first.ownerId,
      looks.map(look => ({ lookId: look.id, changes: { archived: value } })),
    );
  if (!(await attempt(mark(archived)))) return false;
  const [count, undo] = [looks.length, () => mark(!archived)];
  if (archived) showRemoval(t('lookDetail.archive.archived', { count }), undo);
  else showToast(t('lookDetail.archive.restored', { count }), undoWith(undo));
  return true;
}

export const toggleFavourite = (look: LookView) =>
  attempt(
    edits().editLooks(look.ownerId, [{ lookId: look.id, changes: { favourite: !look.favourite } }]),
  );
