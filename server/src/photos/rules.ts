import type { NewPhoto, Split } from '@lookbook/core/api/looks';
import { latestPhotoFirst, splitContent } from '@lookbook/core/looks/merge';
import type { Look } from '@lookbook/core/records/look';
import { type LookPhoto, photoNamed } from '@lookbook/core/records/photo';
import { requireLookWriter, requireWearer } from '../access';
import { type Act, followLook, requireLook } from '../looks/locate';
import { createLook, editableLook, saveWithCover } from '../looks/rules';
import { conflict, notFound } from '../refusal';
import { deleted, findTombstone, leaveTombstones, refuseIfDeleted } from '../sync/tombstones';
import { eraseWear, findWear, insertWear, recountWears } from '../wears/queries';
import { attachPhoto, findPhoto, movePhoto, photosOf, removePhotoRow } from './queries';

/** If two devices replace one photo, the second finds it gone and the Look keeps both of theirs. */
export async function addPhoto(act: Act, lookId: string, photo: NewPhoto) {
  const look = await editableLook(act, lookId);
  await refuseIfDeleted(act, 'photo', photo.id);
  const replayed = await findPhoto(act, photo.id);
  if (replayed) return { photo: replayed, isNew: false };

  const replaced = photoNamed(await photosOf(act, look.id), photo.replaces);
  await attachPhoto(act, look, photo);
  if (replaced) await removePhotoRow(act, replaced);
  if (photo.cover || replaced?.imageKey === look.imageKey) {
    await saveWithCover(act, look, photo.imageKey);
  }
  const { id, imageKey, takenOn = null, fingerprint = null } = photo;
  return { photo: { id, lookId: look.id, imageKey, takenOn, fingerprint }, isNew: true };
}

/** The Look's other photos, and the cover that it has without this one. */
async function without(act: Act, look: Look, photo: LookPhoto) {
  const others = (await photosOf(act, look.id)).filter(({ id }) => id !== photo.id);
  const [next] = others.sort(latestPhotoFirst);
  if (!next) throw conflict('last_photo', "That is now the Look's only photo, so it stays.");
  return { others, cover: look.imageKey === photo.imageKey ? next.imageKey : look.imageKey };
}

/** A photo that has not arrived yet is removed in advance. */
export async function removePhoto(act: Act, id: string): Promise<void> {
  requireLookWriter(act, act.account, act.viewer);
  const photo = await findPhoto(act, id);
  if (!photo) return leaveTombstones(act, 'photo', [id]);
  const look = await editableLook(act, photo.lookId);
  const { cover } = await without(act, look, photo);
  await removePhotoRow(act, photo);
  await saveWithCover(act, look, cover);
}

/** The day's wear goes along. It also stays if another of the Look's photos is of that day. */
export async function splitPhoto(act: Act, id: string, split: Split) {
  requireWearer(act.account, act.viewer);
  const replayed = await followLook(act, split.lookId);
  if (replayed) return { look: replayed, isNew: false };
  await refuseIfDeleted(act, 'look', split.lookId);
  const photo = await findPhoto(act, id);
  if (!photo) throw (await findTombstone(act, 'photo', id)) ? deleted('photo') : notFound('photo');

  const source = await requireLook(act, photo.lookId);
  const { others, cover } = await without(act, source, photo);
  const { imageKey, takenOn } = photo;
  const { lookId, createdAt, wearId } = split;
  const look = await createLook(act, { ...splitContent(source), id: lookId, imageKey, createdAt });
  await movePhoto(act, photo, lookId);
  const wear = takenOn && (await findWear(act.db, { lookId: source.id, wornOn: takenOn }));
  if (wear) {
    await insertWear(act, { ...wear, id: wearId, lookId });
    if (!others.some(other => other.takenOn === takenOn)) await eraseWear(act, wear.id);
  }
  await saveWithCover(act, await recountWears(act, source), cover);
  return { look: await recountWears(act, look), isNew: true };
}
