import { faultIn } from '@lookbook/core/api/fields';
import { notesField } from '@lookbook/core/records/look';
import { lacksStylistNotes } from '@lookbook/core/stylists/access';
import type { LookView } from '#/state/lookbook/lookbook';
import { edits } from '#/state/lookbook/lookbook-actions';
import { useAccount } from '#/state/session/account';
import { attempt, showToast } from '#/state/session/toasts';
import { t } from '#/translations';
import { useNoteDrafts } from './note-drafts';

type NotedLook = Pick<LookView, 'id' | 'ownerId'>;

const draftOf = (lookId: string) => useNoteDrafts.getState()[lookId];

export const typeNotes = (look: LookView, text: string) =>
  useNoteDrafts.setState({ [look.id]: { text, base: draftOf(look.id)?.base ?? look.notes } });

export function notesProblem(look: NotedLook, text: string): string | undefined {
  const byStylist = look.ownerId !== useAccount.getState().user?.id;
  if (byStylist && lacksStylistNotes(text)) return t('lookDetail.notes.neededFromStylist');
  return faultIn(notesField, text);
}

/** Resolves with whether nothing is left unsaved. */
export async function saveNotes(look: NotedLook): Promise<boolean> {
  const draft = draftOf(look.id);
  if (!draft) return true;
  if (notesProblem(look, draft.text)) return false;
  const edit = { lookId: look.id, changes: { notes: draft.text }, baseNotes: draft.base };
  if (!(await attempt(edits().editLooks(look.ownerId, [edit])))) return false;

  // Whatever was typed in the meantime builds on the text that has just been saved.
  const text = draftOf(look.id)?.text ?? draft.text;
  useNoteDrafts.setState({
    [look.id]: text === draft.text ? undefined : { text, base: draft.text },
  });
  return true;
}

export function saveNotesOnLeaving(look: NotedLook) {
  const draft = draftOf(look.id);
  const reason = draft && notesProblem(look, draft.text);
  if (reason) showToast(t('lookDetail.notes.notSaved', { reason }));
  else void saveNotes(look);
}
