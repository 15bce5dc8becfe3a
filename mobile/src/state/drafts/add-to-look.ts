import type { CalendarDate } from '@lookbook/core/dates';
import { contentOf } from '@lookbook/core/looks/changes';
import { joinNotes } from '@lookbook/core/looks/merge';
import { enteredNames, nameEntry } from '@lookbook/core/looks/names';
import type { LookContent } from '@lookbook/core/records/look';
import { PhotoError } from '#/device/photos/photo-error';
import { newId } from '#/device/system/ids';
import type { LookView } from '#/state/lookbook/lookbook';
import { lookbookNow } from '#/state/lookbook/replica-state';
import { session } from '#/state/session/session';
import type { DraftPhoto } from './draft';
import type { DraftStore } from './draft-store';
import { changesIn, fieldsOfLook, type LookForm } from './fields';
import { type LookDraft, wearOf } from './look-draft';
import { lookToAdd } from './save-draft';

const current = ({ ownerId, id }: LookView) => lookbookNow(ownerId)?.lookById.get(id);

/** A selfie of a Look that exists is a wear of it, unless the user has switched that off. */
export function wearIfKnown(form: LookForm, photo: DraftPhoto, today: CalendarDate) {
  const isWear = form.fields.kind === 'selfie' && form.own[photo.id]?.wornOn !== null;
  return wearOf(form, photo) ?? (isWear ? today : undefined);
}

/** What the user had already entered in the form, added to what the Look has. */
function withEntered(look: LookView, { value: form }: LookDraft): Partial<LookContent> {
  const start = fieldsOfLook(look);
  const joined = (name: 'tags' | 'pieces') =>
    nameEntry([...start[name].names, ...enteredNames(form.fields[name])]);
  const notes = form.fields.notes.trim()
    ? joinNotes([start.notes, form.fields.notes])
    : start.notes;
  const fields = { ...start, tags: joined('tags'), pieces: joined('pieces'), notes };
  return changesIn({ ...form, start, fields });
}

/**
 * Saves a new Look's draft as one more photo and wear of a Look that exists. Resolves with the way
 * back to the draft, or with nothing if its photo has gone from the device.
 */
export async function addToLook(
  store: DraftStore,
  draft: LookDraft,
  look: LookView,
  wornOn: CalendarDate | undefined,
): Promise<(() => Promise<void>) | undefined> {
  // Taken first, so that slow work cannot end in the next person's queue.
  const { editor, photos } = session().replica;
  const [photo] = draft.photos;
  const source = photo && (await lookToAdd(store, draft, photo));
  if (!source) return undefined;
  const { id: lookId, ownerId } = look;
  const { photoUri, fingerprint } = source;
  const takenOn = draft.value.fields.kind === 'selfie' ? wornOn : undefined;

  // It may have the photo from an earlier try that was cut short.
  if (!fingerprint || !look.photos.some(one => one.fingerprint === fingerprint)) {
    await editor.addPhoto(ownerId, lookId, {
      photoUri,
      fingerprint,
      takenOn: takenOn ?? source.takenOn,
    });
  }
  const addedId = current(look)?.photos.find(
    ({ id }) => !look.photos.some(old => old.id === id),
  )?.id;
  const logged = wornOn && (await editor.logWear(lookId, wornOn)) === 'logged';
  const [before, changes] = [contentOf(look), withEntered(look, draft)];
  await editor.editLooks(ownerId, [{ lookId, from: before, changes }]);
  store.discard(draft);

  return async () => {
    const kept = current(look)?.photos.find(
      one => one.id === addedId || one.fingerprint === fingerprint,
    );
    const uri = kept && (await photos.uri(kept.photo, 'full'));
    if (!uri) throw new PhotoError('missing');
    const file = `${newId()}.jpg`;
    await store.folder.keep(file, uri);
    store.own(file);
    store.add({ ...draft, photos: [{ ...photo, file }] });
    await store.stored;
    if (addedId) (await editor.removePhoto(ownerId, lookId, addedId)).release();
    if (logged) await editor.undoWear(lookId, wornOn);
    await editor.editLooks(ownerId, [{ lookId, from: { ...before, ...changes }, changes: before }]);
  };
}
