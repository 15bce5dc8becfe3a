import { edits } from '#/state/lookbook/lookbook-actions';
import type { DraftPhoto } from './draft';
import type { DraftStore } from './draft-store';
import { changesIn, contentOfFields } from './fields';
import { fieldsOf, type LookDraft, wearOf } from './look-draft';

/** Undefined when its file has gone from the device, which the draft then says. */
async function photoUri(store: DraftStore, { id, file }: DraftPhoto): Promise<string | undefined> {
  const uri = file && (await store.folder.uri(file));
  if (file && !uri) store.updatePhoto(id, { file: undefined, problem: 'missing' });
  return uri ?? undefined;
}

export async function lookToAdd(store: DraftStore, draft: LookDraft, photo: DraftPhoto) {
  const uri = await photoUri(store, photo);
  if (!uri) return undefined;
  const content = contentOfFields(fieldsOf(draft.value, photo));
  const wornOn = wearOf(draft.value, photo);
  // A day that the user gave a selfie corrects the file's.
  const takenOn = (content.kind === 'selfie' ? wornOn : undefined) ?? photo.takenOn;
  const { id, fingerprint } = photo;
  return { id, photoUri: uri, content, wornOn, takenOn, fingerprint, fromBoard: draft.fromBoard };
}

/** Hands a new Look or an edit to the queue and drops the draft, unless its photo has gone. */
export async function saveLook(store: DraftStore, draft: LookDraft): Promise<void> {
  const [photo] = draft.photos;
  if (draft.kind === 'edit') {
    const uri = photo && (await photoUri(store, photo));
    if (photo?.file && !uri) return;
    const from = contentOfFields(draft.value.start);
    const { takenOn, fingerprint } = photo ?? {};
    const edit = { from, changes: changesIn(draft.value), photoUri: uri, takenOn, fingerprint };
    const { lookId = draft.id } = draft;
    // After a merge, a new photo replaces the one that the form showed, not the survivor's cover.
    const replaces = lookId === draft.id ? undefined : draft.lookPhotoId;
    await edits().editLooks(draft.ownerId, [{ lookId, replaces, ...edit }]);
  } else {
    const look = photo && (await lookToAdd(store, draft, photo));
    if (!look) return;
    await edits().addLooks(draft.ownerId, [look]);
  }
  store.discard(draft);
}
