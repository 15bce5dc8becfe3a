import { edits } from '#/state/lookbook/lookbook-actions';
import { type DraftPhoto } from './draft';
import type { DraftStore } from './draft-store';
import { changesIn, contentOfFields } from './fields';
import { fieldsOf, type LookDraft } from './look-draft';

async function photoUri(store: DraftStore, look?: DraftPhoto): Promise<string | undefined> {
  if (!look?.file) return undefined;
  const uri = await store.folder.uri(look.file);
  if (!uri) store.updatePhoto(look.id, () => ({ file: undefined, problem: 'missing' }));
  return uri ?? undefined;
}

/**
 * Hands the draft to the queue and drops it. If a photo has gone from the device nothing is saved,
 * and the draft stays and names the photo.
 */
export async function saveDraft(store: DraftStore, draft: LookDraft): Promise<void> {
  const uris = await Promise.all(draft.photos.map(look => photoUri(store, look)));
  if (draft.photos.some((look, index) => look.file && !uris[index])) return;

  if (draft.kind === 'edit') {
    const edit = {
      changes: changesIn(draft.value),
      baseNotes: draft.value.start.notes,
      photoUri: uris[0],
    };
    await edits().editLooks(draft.ownerId, [{ lookId: draft.id, ...edit }]);
  } else {
    const looks = draft.photos.flatMap((look, index) => {
      const fields = fieldsOf(draft.value, look);
      const uri = uris[index];
      const wornOn = fields.wornOn ?? undefined;
      return uri ? [{ id: look.id, photoUri: uri, content: contentOfFields(fields), wornOn }] : [];
    });
    await edits().addLooks(draft.ownerId, looks);
  }
  store.discard(draft);
}
