import { faultIn } from '@lookbook/core/api/fields';
import { notesField } from '@lookbook/core/records/look';
import { lacksStylistNotes } from '@lookbook/core/stylists/access';
import pLimit from 'p-limit';
import { edits } from '#/state/lookbook/lookbook-actions';
import { useAccount } from '#/state/session/account';
import { attempt, showToast } from '#/state/session/toasts';
import { t } from '#/translations';
import { holdsWork } from './draft';
import type { DraftStore } from './draft-store';

const notesOf = (lookId: string) => ({ kind: 'notes', id: lookId }) as const;

export function notesProblem(ownerId: string, text: string): string | undefined {
  const byStylist = ownerId !== useAccount.getState().user?.id;
  if (byStylist && lacksStylistNotes(text)) return t('lookDetail.notes.neededFromStylist');
  return faultIn(notesField, text);
}

async function save(store: DraftStore, lookId: string): Promise<boolean> {
  const draft = store.find(notesOf(lookId));
  if (!draft) return true;
  const { text, base } = draft.value;
  if (holdsWork(draft)) {
    if (notesProblem(draft.ownerId, text)) return false;
    const edit = { lookId, changes: { notes: text }, baseNotes: base };
    if (!(await attempt(edits().editLooks(draft.ownerId, [edit])))) return false;
  }
  // Whatever was typed in the meantime builds on the text that has just been saved.
  if (store.find(draft)?.value.text === text) store.discard(draft);
  else store.update(draft, ({ value }) => ({ value: { ...value, base: text } }));
  return true;
}

/** In turn, so that Done and Back in quick succession make one write. */
const inTurn = pLimit(1);

/**
 * Call it when the user stops typing, not during a pause: each write that clashes with notes from
 * elsewhere is a question to them. Resolves with whether the notes could be saved.
 */
export const saveNotes = (store: DraftStore, lookId: string): Promise<boolean> =>
  inTurn(() => (store.closed ? false : save(store, lookId)));

export function saveNotesOnLeaving(store: DraftStore, lookId: string): void {
  const draft = store.find(notesOf(lookId));
  const reason = draft && !store.closed && notesProblem(draft.ownerId, draft.value.text);
  if (reason) showToast(t('lookDetail.notes.notSaved', { reason }));
  else void saveNotes(store, lookId);
}

/** Closing the app ended the typing too. */
export async function saveLeftoverNotes(store: DraftStore): Promise<void> {
  const openedAt = Date.now();
  await store.stored;
  for (const { kind, id, startedAt } of store.drafts) {
    if (kind === 'notes' && startedAt < openedAt) await saveNotes(store, id);
  }
}
