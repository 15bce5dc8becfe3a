import type { CalendarDate } from '@lookbook/core/dates';
import type { Shelving } from '@lookbook/core/looks/resting';
import { formatDay } from '#/format/dates';
import { session } from '#/state/session/session';
import { attempt, showErrorToast, showRemoval, showToast, undoWith } from '#/state/session/toasts';
import { today } from '#/state/session/today';
import { t } from '#/translations';
import type { LookView } from './lookbook';
import { edits } from './lookbook-actions';
import { lookbookNow } from './replica-state';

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
      onPress: () => void removeWear(look.id, wornOn),
      testID: 'toast-remove',
      label: t('common.remove'),
    });
  }
}

/** With Undo. Resolves with whether that was stored. */
export async function removeWear(lookId: string, wornOn: CalendarDate) {
  const look = lookbookNow(session().space.userId)?.lookById.get(lookId);
  const note = look?.wears.find(wear => wear.wornOn === wornOn)?.note;
  if (!(await attempt(edits().removeWear(lookId, wornOn)))) return false;
  showRemoval(t('lookDetail.wear.removed', { date: formatDay(wornOn, today()) }), () =>
    edits().logWear(lookId, wornOn, note),
  );
  return true;
}

/** Resolves with how to put each Look back as it was, or with nothing if that was not stored. */
async function shelve(looks: readonly LookView[], wanted: Shelving) {
  const mark = (as: (look: LookView) => Shelving) =>
    edits().editLooks(
      session().space.userId,
      looks.map(look => ({ lookId: look.id, changes: as(look) })),
    );
  if (!(await attempt(mark(() => wanted)))) return undefined;
  return () => mark(({ archived, restsUntil }) => ({ archived, restsUntil }));
}

/** Archives for good or restores, with Undo. Resolves with whether that was stored. */
export async function setArchived(given: readonly LookView[], archived: boolean) {
  const looks = given.filter(look => look.archived !== archived || look.restsUntil);
  const count = looks.length;
  if (count === 0) return true;
  const undo = await shelve(looks, { archived, restsUntil: null });
  if (!undo) return false;
  if (archived) showRemoval(t('lookDetail.archive.archived', { count }), undo);
  else showToast(t('lookDetail.archive.restored', { count }), undoWith(undo));
  return true;
}

export const toggleFavourite = (look: LookView) =>
  attempt(
    edits().editLooks(look.ownerId, [{ lookId: look.id, changes: { favourite: !look.favourite } }]),
  );

/** Archives it until that day, with Undo. */
export async function restLook(look: LookView, restsUntil: CalendarDate): Promise<void> {
  const undo = await shelve([look], { archived: true, restsUntil });
  const date = formatDay(restsUntil, today());
  if (undo) showToast(t('days.rest.until', { date }), undoWith(undo));
}
