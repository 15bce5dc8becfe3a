import type { NewPhoto } from '@lookbook/core/api/looks';
import type { Look } from '@lookbook/core/records/look';
import type { LookPhoto } from '@lookbook/core/records/photo';
import { requireMayRemovePhotos } from '../access';
import { insertNew } from '../database/insert';
import type { Db } from '../database/tables';
import { attachImage, discardImages } from '../images/attachments';
import type { Act } from '../looks/locate';
import type { LookbookWrite } from '../sync/lookbook-write';
import { leaveTombstones } from '../sync/tombstones';

export const selectPhotos = (db: Db) =>
  db.selectFrom('photos').select(['id', 'lookId', 'imageKey', 'takenOn', 'fingerprint']);

export const photosOf = ({ db }: LookbookWrite, lookId: string): Promise<LookPhoto[]> =>
  selectPhotos(db).where('lookId', '=', lookId).execute();

export const findPhoto = ({ db, ownerId }: LookbookWrite, id: string) =>
  selectPhotos(db).where('id', '=', id).where('ownerId', '=', ownerId).executeTakeFirst();

export async function attachPhoto(act: Act, look: Look, photo: NewPhoto): Promise<void> {
  const { id, imageKey, takenOn = null, fingerprint = null } = photo;
  const row = { id, lookId: look.id, imageKey, takenOn, fingerprint, ownerId: act.ownerId };
  await attachImage(act, act.account.id, imageKey, { kind: 'look', id: look.id });
  await insertNew(act.db, 'photos', { ...row, position: act.nextPosition() });
}

export async function movePhoto(lookbook: LookbookWrite, photo: LookPhoto, lookId: string) {
  const { db } = lookbook;
  const position = lookbook.nextPosition();
  await db.updateTable('photos').set({ lookId, position }).where('id', '=', photo.id).execute();
  await db
    .updateTable('images')
    .set({ holderId: lookId })
    .where('key', '=', photo.imageKey)
    .execute();
}

export async function removePhotoRow(act: Act, photo: LookPhoto): Promise<void> {
  await requireMayRemovePhotos(act, act.account, act.viewer, [photo]);
  await act.db.deleteFrom('photos').where('id', '=', photo.id).execute();
  await leaveTombstones(act, 'photo', [photo.id]);
  await discardImages(act, [photo.imageKey]);
}
