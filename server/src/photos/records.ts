import { LIMITS } from '@lookbook/core/limits';
import { type LookPhoto, PHOTO } from '@lookbook/core/records/photo';
import { paged } from '../cursor';
import { type SyncedType, within } from '../sync/synced-type';
import { movePhoto, photosOf, selectPhotos } from './queries';

export const SYNCED_PHOTOS: SyncedType<LookPhoto> = {
  record: PHOTO,
  table: 'photos',
  read: span => selectPhotos(span.db).where(within(span, 'photos')).execute(),

  async merge(lookbook, from, into) {
    for (const photo of await photosOf(lookbook, from.id))
      await movePhoto(lookbook, photo, into.id);
  },

  exported: {
    file: 'photos.json',
    records: ({ db }, account) =>
      paged<LookPhoto>(last => {
        const own = selectPhotos(db).where('ownerId', '=', account.id).orderBy('id');
        return (last ? own.where('id', '>', last.id) : own).limit(LIMITS.page).execute();
      }),
  },
};
