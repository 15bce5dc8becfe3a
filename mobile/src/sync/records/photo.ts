import { latestPhotoFirst } from '@lookbook/core/looks/merge';
import { type LookPhoto, PHOTO } from '@lookbook/core/records/photo';
import type { Loss, Offer, Records, StoredType } from '#/sync/engine/records';
import type { StagedPhoto } from '#/sync/engine/writes';
import { isRecoverable, LOOKS, type SavedLook, stagedKey } from './look';
import type { AddPhoto } from './photo-writes';

/** What the device read from the original file. */
export type PhotoFacts = Partial<Pick<LookPhoto, 'takenOn' | 'fingerprint'>>;

export const stagedRecord = (
  id: string,
  write: PhotoFacts & { lookId: string; photo: StagedPhoto },
): LookPhoto => ({
  id,
  lookId: write.lookId,
  imageKey: stagedKey(write.photo),
  takenOn: write.takenOn ?? null,
  fingerprint: write.fingerprint ?? null,
});

/** Until its record has been fetched, the cover goes by its image's key: any id would be a guess. */
export const coverOf = ({ id, imageKey }: SavedLook, records: Records): LookPhoto =>
  records.childrenOf(PHOTOS, id).find(photo => photo.imageKey === imageKey) ?? {
    ...{ id: imageKey, lookId: id, imageKey },
    ...{ takenOn: null, fingerprint: null },
  };

/** The cover, and then the others, the latest first. */
export function photosOf(look: SavedLook, records: Records): readonly LookPhoto[] {
  const photos = records.childrenOf(PHOTOS, look.id);
  if (photos.length === 1 && photos[0]?.imageKey === look.imageKey) return photos;
  const cover = coverOf(look, records);
  return [cover, ...photos.filter(photo => photo !== cover).sort(latestPhotoFirst)];
}

const photoRow = ({ id, lookId, imageKey, takenOn, fingerprint }: LookPhoto) =>
  [id === lookId ? null : id, lookId, imageKey, takenOn, fingerprint] as const;

function recover(photo: LookPhoto, loss: Loss): Offer<AddPhoto>[] {
  const { id, lookId, imageKey, takenOn, fingerprint } = photo;
  const isRemoved = loss.isWaiting('removePhoto', 'photoId', id);
  if (loss.server.get(PHOTOS, id) || loss.isDeleted(id) || isRemoved) return [];
  const cover = loss.saved.get(LOOKS, lookId)?.imageKey === imageKey;
  const isLookLost = !loss.server.get(LOOKS, lookId);
  // A lost Look comes back with its cover, which then takes the Look's id.
  if (!isRecoverable(lookId, loss) || (isLookLost && cover)) return [];
  const write: AddPhoto = {
    type: 'addPhoto',
    photoId: id === lookId ? loss.newId() : id,
    photo: { file: `${loss.newId()}.jpg` },
    ...{ lookId, takenOn, fingerprint, cover },
  };
  return [{ write, imageKey, follows: isLookLost }];
}

export const PHOTOS: StoredType<LookPhoto> = {
  record: PHOTO,
  table: 'photos',
  recordsPerShard: 500,
  rows: {
    write: photoRow,
    read: (row: ReturnType<typeof photoRow>) => ({
      id: row[0] ?? row[1],
      lookId: row[1],
      imageKey: row[2],
      takenOn: row[3],
      fingerprint: row[4],
    }),
  },
  isDeferred: true,
  imageOf: photo => photo.imageKey,
  recover,
};
