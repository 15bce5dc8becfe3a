import type { LookChanges, LookDeletion, NewLook } from '@lookbook/core/api/looks';
import { LIMITS } from '@lookbook/core/limits';
import {
  BLANK_CONTENT,
  changedFields,
  faultInLook,
  withChanges,
} from '@lookbook/core/looks/changes';
import { withCurrentNames } from '@lookbook/core/looks/renames';
import type { Look, LookContent } from '@lookbook/core/records/look';
import { type LookPhoto, photoNamed } from '@lookbook/core/records/photo';
import { lacksStylistNotes } from '@lookbook/core/stylists/access';
import {
  requireLookWriter,
  requireMayDelete,
  requireMayEdit,
  requireMayRemovePhotos,
  requireMaySet,
} from '../access';
import { announceThreadsAbout } from '../chat/announce';
import { discardImages } from '../images/attachments';
import { attachPhoto, photosOf, removePhotoRow } from '../photos/queries';
import { renamesIn, takeNamesBack } from '../pieces/queries';
import { conflict, invalid } from '../refusal';
import { recountDelivered } from '../styling/queries';
import { leaveTombstones, refuseIfDeleted } from '../sync/tombstones';
import { storedTime } from '../time';
import { type Act, requireLook } from './locate';
import { countLooks, findLook, insertLook, saveLook } from './queries';

export function requireComplete({ viewer }: Act, content: LookContent): void {
  const fault = faultInLook(content);
  if (fault) throw invalid(fault.message, fault.field);
  if (!viewer.isOwner && lacksStylistNotes(content.notes)) {
    throw invalid('A Look for a client needs styling notes.', 'notes');
  }
}

/** Stores a Look by the caller. Its photo is the caller's to add. */
export async function createLook(act: Act, draft: NewLook): Promise<Look> {
  const { account, viewer, ownerId, now } = act;
  const blank: Look = {
    id: draft.id,
    ownerId,
    authorId: account.id,
    authorName: viewer.isOwner ? null : account.displayName,
    serviceId: viewer.isOwner ? null : viewer.service.id,
    imageKey: draft.imageKey,
    ...BLANK_CONTENT,
    createdAt: storedTime(draft.createdAt ?? now.toISOString(), now.getTime()),
    updatedAt: now.toISOString(),
    lastWornAt: null,
    wearCount: 0,
  };
  const renames = await renamesIn(act, draft);
  const look = withChanges(blank, withCurrentNames(draft, renames));
  requireComplete(act, look);
  if ((await countLooks(act.db, ownerId)) >= LIMITS.looksPerAccount) {
    const most = LIMITS.looksPerAccount.toLocaleString('en');
    throw conflict('lookbook_full', `A lookbook can hold at most ${most} Looks.`);
  }
  await insertLook(act, look);
  await takeNamesBack(act, look, renames);
  await recountDelivered(act, look.serviceId);
  return look;
}

export async function addLook(act: Act, draft: NewLook) {
  const { id, imageKey, takenOn, fingerprint } = draft;
  requireLookWriter(act, act.account, act.viewer);
  requireMaySet(act.viewer, changedFields(BLANK_CONTENT, draft));
  await refuseIfDeleted(act, 'look', id);
  const standing = await findLook(act.db, act.ownerId, id);
  if (standing) return { look: standing, isNew: false };

  const look = await createLook(act, draft);
  await attachPhoto(act, look, { id, imageKey, takenOn, fingerprint });
  return { look, isNew: true };
}

/** The Look that the caller may change under that id. */
export async function editableLook(act: Act, id: string): Promise<Look> {
  requireLookWriter(act, act.account, act.viewer);
  const look = await requireLook(act, id);
  requireMayEdit(act.viewer, look);
  return look;
}

export async function saveWithCover(act: Act, look: Look, imageKey: string): Promise<Look> {
  if (imageKey !== look.imageKey) await announceThreadsAbout(act, look);
  return saveLook(act, { ...look, imageKey });
}

function refuseIfNotesChanged(look: Look, { notes, baseNotes }: LookChanges): void {
  if (notes === undefined || typeof baseNotes !== 'string') return;
  if (look.notes === baseNotes || look.notes === notes) return;
  throw conflict('notes_changed', 'These notes were changed somewhere else.', {
    notes: look.notes,
  });
}

/** A photo that has since left the Look cannot become its cover, and changes nothing. */
async function coverAfter(act: Act, look: Look, { imageKey, coverId }: LookChanges) {
  if (!imageKey && !coverId) return look.imageKey;
  const photos = await photosOf(act, look.id);
  const chosen = photos.find(photo => photo.id === coverId || photo.imageKey === imageKey);
  if (chosen || !imageKey) return chosen?.imageKey ?? look.imageKey;

  const cover = photos.find(photo => photo.imageKey === look.imageKey);
  await attachPhoto(act, look, { id: imageKey, imageKey });
  if (cover) await removePhotoRow(act, cover);
  return imageKey;
}

export async function editLook(act: Act, id: string, changes: LookChanges): Promise<Look> {
  requireMaySet(act.viewer, changes);
  const look = await editableLook(act, id);
  if (await act.isRepeat(changes.editId)) return look;

  refuseIfNotesChanged(look, changes);
  const renames = await renamesIn(act, changes);
  const edited = withChanges(look, withCurrentNames(changes, renames));
  requireComplete(act, edited);
  await takeNamesBack(act, edited, renames);
  return saveWithCover(act, edited, await coverAfter(act, look, changes));
}

/** A Look that has not arrived yet is deleted in advance. One that was merged is gone already. */
export async function deleteLooks(act: Act, deletions: readonly LookDeletion[]): Promise<void> {
  requireLookWriter(act, act.account, act.viewer);
  const goneIds: string[] = [];
  const gonePhotos: LookPhoto[] = [];
  for (const { id, seenPhotoIds } of deletions) {
    const look = await findLook(act.db, act.ownerId, id);
    if (!look) {
      await leaveTombstones(act, 'look', [id]);
      continue;
    }
    requireMayDelete(act.viewer, look);
    const photos = await photosOf(act, id);
    await requireMayRemovePhotos(act, act.account, act.viewer, photos);
    const seen = seenPhotoIds?.map(name => photoNamed(photos, name));
    if (seen && photos.some(photo => !seen.includes(photo))) {
      throw conflict('new_photos', 'That Look has photos that were added somewhere else.');
    }
    await act.db.deleteFrom('looks').where('id', '=', id).execute();
    goneIds.push(id);
    gonePhotos.push(...photos);
    await recountDelivered(act, look.serviceId);
    await announceThreadsAbout(act, look);
  }
  await leaveTombstones(act, 'look', goneIds);
  // A device may know a photo under the Look that it was split from, which stays.
  await leaveTombstones(
    act,
    'photo',
    gonePhotos.map(photo => photo.id),
  );
  await discardImages(
    act,
    gonePhotos.map(photo => photo.imageKey),
  );
}
