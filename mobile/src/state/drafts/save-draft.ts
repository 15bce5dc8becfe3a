import { edits, type LookDraft } from '#/state/lookbook/lookbook-actions';
import { changesIn, type Draft, type DraftLook, fieldsOf } from './draft';
import type { DraftStore } from './draft-store';
import { contentOfFields } from './fields';

async function photoUri(store: DraftStore, look?: DraftLook): Promise<string | undefined> {
  if (!look?.file) return undefined;
  const uri = await store.folder.uri(look.file);
  if (!uri) store.updateLook(look.id, () => ({ file: undefined, problem: 'missing' }));
  return uri ?? undefined;
}

/**
 * Hands the draft to the queue and drops it. If a photo has gone from the device nothing is saved,
 * and the draft stays and names the photo.
 */
export async function saveDraft(store: DraftStore, draft: Draft): Promise<void> {
  const uris = await Promise.all(draft.looks.map(look => photoUri(store, look)));
  if (draft.looks.some((look, index) => look.file && !uris[index])) return;

  if (draft.type === 'edit') {
    const edit = { changes: changesIn(draft), baseNotes: draft.start.notes, photoUri: uris[0] };
    await edits().editLooks(draft.ownerId, [{ lookId: draft.id, ...edit }]);
  } else {
    const looks = draft.looks.flatMap((look, index): LookDraft[] => {
      const fields = fieldsOf(draft, look);
      const uri = uris[index];
      const wornOn = fields.wornOn ?? undefined;
      return uri ? [{ id: look.id, photoUri: uri, content: contentOfFields(fields), wornOn }] : [];
    });
    await edits().addLooks(draft.ownerId, looks);
  }
  store.discard(draft.id);
}
