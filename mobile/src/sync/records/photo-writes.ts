import type { CalendarDate } from '@lookbook/core/dates';
import { splitContent } from '@lookbook/core/looks/merge';
import { photoNamed } from '@lookbook/core/records/photo';
import * as z from 'zod';
import type { Draft } from '#/sync/engine/records';
import type { QueueChange, Writer } from '#/sync/engine/writer';
import { type Queued, type StagedPhoto, type Write, writeType } from '#/sync/engine/writes';
import { t } from '#/translations';
import { LOOKS, subjectOf } from './look';
import type { AddLook } from './look-writes';
import { LOOKBOOK } from './lookbook';
import { lookName, parkIfLookDeleted, photoFields } from './parts';
import { coverOf, type PhotoFacts, PHOTOS, photosOf, stagedRecord } from './photo';
import { WEARS } from './wear';
import { newWear } from './wear-writes';

const aboutPhoto = <Type extends string>(type: Type) =>
  z.object({ type: z.literal(type), lookId: z.string(), photoId: z.string() });

const addPhotoSchema = aboutPhoto('addPhoto').extend({
  ...photoFields,
  cover: z.boolean().optional(),
  replaces: z.string().optional(),
  /** It was cut from a photo that is in the lookbook, and so is the owner's like that one. */
  isCut: z.boolean().optional(),
});
const removePhotoSchema = aboutPhoto('removePhoto');
const chooseCoverSchema = aboutPhoto('chooseCover').extend({ editId: z.string() });
const splitPhotoSchema = aboutPhoto('splitPhoto').extend({
  newLookId: z.string(),
  wearId: z.string(),
  createdAt: z.string(),
});

export type AddPhoto = z.infer<typeof addPhotoSchema>;
type RemovePhoto = z.infer<typeof removePhotoSchema>;
type ChooseCover = z.infer<typeof chooseCoverSchema>;
type SplitPhoto = z.infer<typeof splitPhotoSchema>;

const ofItsLook = {
  feed: LOOKBOOK,
  changes: (write: { lookId: string }) => [lookName(write.lookId, 'photos')],
  needs: (write: { lookId: string }) => [lookName(write.lookId)],
};

/** Gives its Look the cover that it has without the photo. Nothing, if it is the only one. */
function leaveLook(draft: Draft, photoId: string) {
  const photo = draft.get(PHOTOS, photoId);
  const look = photo && draft.get(LOOKS, photo.lookId);
  const others = look ? photosOf(look, draft).filter(({ id }) => id !== photoId) : [];
  if (!photo || !look || !others[0]) return undefined;
  draft.put(LOOKS, { ...look, imageKey: others[0].imageKey });
  return { photo, look, others };
}

const addPhoto = writeType<AddPhoto>({
  ...ofItsLook,
  schema: addPhotoSchema,
  apply(write, draft) {
    const look = draft.get(LOOKS, write.lookId);
    if (!look || draft.get(PHOTOS, write.photoId)) return;
    const photo = stagedRecord(write.photoId, write);
    const replaced = photoNamed(photosOf(look, draft), write.replaces);
    draft.put(PHOTOS, photo);
    if (replaced) draft.remove(PHOTOS, replaced.id);
    if (write.cover || replaced?.imageKey === look.imageKey) {
      draft.put(LOOKS, { ...look, imageKey: photo.imageKey });
    }
  },
  send({ lookId, photoId: id, photo: { imageKey }, takenOn, fingerprint, cover, replaces }, http) {
    const photo = { id, imageKey, takenOn, fingerprint, cover, replaces };
    return http.post(`/looks/${lookId}/photos`, photo);
  },
  doneOn: ['photo_deleted'],
  refused: (write, refusal) =>
    refusal.saved?.get(PHOTOS, write.photoId) ? [] : parkIfLookDeleted(write, refusal),
  describe: () => ({ title: t('sync.writes.addPhoto') }),
});

const removePhoto = writeType<RemovePhoto>({
  ...ofItsLook,
  schema: removePhotoSchema,
  apply(write, draft) {
    if (leaveLook(draft, write.photoId)) draft.remove(PHOTOS, write.photoId);
  },
  send: ({ photoId, ownerId }, http) => http.delete(`/photos/${photoId}`, { params: { ownerId } }),
  describe: () => ({ title: t('sync.writes.removePhoto') }),
});

const chooseCover = writeType<ChooseCover>({
  ...ofItsLook,
  schema: chooseCoverSchema,
  apply(write, draft) {
    const [look, photo] = [draft.get(LOOKS, write.lookId), draft.get(PHOTOS, write.photoId)];
    if (look && photo?.lookId === look.id) draft.put(LOOKS, { ...look, imageKey: photo.imageKey });
  },
  send: ({ lookId, photoId, editId }, http) =>
    http.patch(`/looks/${lookId}`, { coverId: photoId, editId }),
  doneOn: ['look_deleted'],
  describe: () => ({ title: t('sync.writes.chooseCover') }),
});

const splitPhoto = writeType<SplitPhoto>({
  schema: splitPhotoSchema,
  feed: LOOKBOOK,
  changes: ({ lookId, newLookId }) => [
    lookName(newLookId),
    ...['photos', 'wears'].map(part => lookName(lookId, part)),
  ],
  needs: ({ lookId }) => [lookName(lookId), lookName(lookId, 'content')],
  apply({ photoId, newLookId: lookId, wearId, createdAt }, draft, user) {
    const left = !draft.get(LOOKS, lookId) && leaveLook(draft, photoId);
    if (!left) return;
    const { photo, look, others } = left;
    const own = { id: lookId, authorId: user.id, authorName: null, serviceId: null, createdAt };
    draft.put(LOOKS, { ...look, ...splitContent(look), ...own, imageKey: photo.imageKey });
    draft.put(PHOTOS, { ...photo, lookId });
    for (const wear of draft.childrenOf(WEARS, look.id)) {
      if (wear.wornOn !== photo.takenOn) continue;
      draft.put(WEARS, { ...wear, id: wearId, lookId, pending: true });
      if (!others.some(other => other.takenOn === wear.wornOn)) draft.remove(WEARS, wear.id);
    }
  },
  send: ({ photoId, newLookId: lookId, wearId, createdAt }, http) =>
    http.post(`/photos/${photoId}/split`, { lookId, wearId, createdAt }),
  doneOn: ['look_deleted'],
  describe: () => ({ title: t('sync.writes.splitPhoto') }),
});

export const PHOTO_WRITES = { addPhoto, removePhoto, chooseCover, splitPhoto };

const photoIdOf = (write: AddLook | AddPhoto) =>
  write.type === 'addLook' ? write.lookId : write.photoId;

/** The write that brings this photo, if the server cannot have taken it. */
const unsentWriteOf = (writer: Writer, photoId: string) =>
  (writer.queue as Queued<AddLook | AddPhoto>[]).find(
    write =>
      photoIdOf(write) === photoId && write.photo && (write.problem || !write.photo.imageKey),
  );

interface NewPhoto extends PhotoFacts, Pick<AddPhoto, 'isCut'> {
  lookId: string;
  photo: StagedPhoto;
  replaces?: string;
}

/** A photo that has not left the device is swapped where it waits, so the old one never goes. */
export function replacePhoto(writer: Writer, ownerId: string, wanted: NewPhoto): QueueChange {
  const { lookId, photo, replaces, takenOn, fingerprint, isCut } = wanted;
  const unsent = replaces && unsentWriteOf(writer, replaces);
  if (unsent) {
    // A cut of the user's own unsent photo is still theirs.
    const facts = {
      takenOn,
      fingerprint,
      isCut: unsent.type === 'addPhoto' ? isCut && unsent.isCut : undefined,
    };
    return { amended: [{ ...unsent, photo, ...facts, problem: undefined }] };
  }
  const records = writer.records(LOOKBOOK, ownerId);
  const look = records.get(LOOKS, lookId);
  const write: AddPhoto & Write = {
    type: 'addPhoto',
    photoId: writer.newId(),
    cover: look && Boolean(photoNamed([coverOf(look, records)], replaces)),
    ...{ lookId, photo, replaces, takenOn, fingerprint, isCut, subject: subjectOf(look) },
  };
  return { added: [write] };
}

export interface WantedPhoto extends PhotoFacts, Pick<AddPhoto, 'isCut'> {
  photoUri: string;
  /** The photo that it takes the place of, such as the one that it was cropped from. */
  replaces?: string;
  /** Logs that day in the same step, unless it is logged. */
  wornOn?: CalendarDate;
}

export function photoEdits(writer: Writer) {
  const { userId, newId } = writer;
  const about = (ownerId: string, lookId: string, photoId: string) => {
    const subject = subjectOf(writer.records(LOOKBOOK, ownerId).get(LOOKS, lookId));
    return { lookId, photoId, subject };
  };
  const queue = (ownerId: string, write: () => RemovePhoto | ChooseCover | SplitPhoto) =>
    writer.write(ownerId, () => ({ added: [write()] }));

  return {
    async addPhoto(ownerId: string, lookId: string, wanted: WantedPhoto): Promise<void> {
      const { photoUri, wornOn, ...facts } = wanted;
      const photo = await writer.stagePhoto(photoUri);
      await writer.write(ownerId, () => {
        const change = replacePhoto(writer, ownerId, { ...facts, lookId, photo });
        const wears = writer.records(LOOKBOOK, ownerId).childrenOf(WEARS, lookId);
        if (!wornOn || wears.some(wear => wear.wornOn === wornOn)) return change;
        return { ...change, added: [newWear(writer, lookId, wornOn), ...(change.added ?? [])] };
      });
    },

    /** It is sent on `release`: the server erases the image at once. */
    removePhoto: (ownerId: string, lookId: string, photoId: string) =>
      writer.writeUndoably(ownerId, () => ({
        added: [{ type: 'removePhoto', ...about(ownerId, lookId, photoId) }],
      })),

    async chooseCover(ownerId: string, lookId: string, photoId: string): Promise<void> {
      await queue(ownerId, () => ({
        type: 'chooseCover',
        editId: newId(),
        ...about(ownerId, lookId, photoId),
      }));
    },

    /** Makes the photo a Look of its own, with its day's wear. Resolves with that Look's id. */
    async splitPhoto(lookId: string, photoId: string): Promise<string> {
      const ids = { newLookId: newId(), wearId: newId(), createdAt: writer.nextTime() };
      await queue(userId, () => ({
        type: 'splitPhoto',
        ...ids,
        ...about(userId, lookId, photoId),
      }));
      return ids.newLookId;
    },
  };
}
