import type { LookChanges, NewLook } from '@lookbook/core/api/looks';
import { LIMITS } from '@lookbook/core/limits';
import { withChanges } from '@lookbook/core/looks/changes';
import { hasAnyTag, NO_TAGS } from '@lookbook/core/looks/tags';
import type { Look, LookContent } from '@lookbook/core/records/look';
import { lacksStylistNotes } from '@lookbook/core/stylists/access';
import {
  requireLookWriter,
  requireMayDelete,
  requireMayEdit,
  requireMaySet,
  type Viewer,
} from '../access';
import type { Account } from '../accounts/sessions';
import { announceThreadsAbout } from '../chat/announce';
import type { Context } from '../context';
import { attachImage, discardImage } from '../images/attachments';
import { conflict, invalid } from '../refusal';
import { recountDelivered } from '../styling/queries';
import { deleted, leaveTombstone, refuseIfDeleted } from '../sync/tombstones';
import { storedTime } from '../time';
import { writeAtLook } from './locate';
import { countLooks, insertLook, saveLook } from './queries';

const BLANK = { ...NO_TAGS, pieces: [], notes: '', favourite: false, archived: false };

function requireComplete(viewer: Viewer, content: LookContent): void {
  if (!hasAnyTag(content)) throw invalid('A Look needs at least one tag.', 'tags');
  if (!viewer.isOwner && lacksStylistNotes(content.notes)) {
    throw invalid('A Look for a client needs styling notes.', 'notes');
  }
}

function buildLook(draft: NewLook, ownerId: string, author: Account, viewer: Viewer, now: Date) {
  const look: Look = {
    id: draft.id,
    ownerId,
    authorId: author.id,
    authorName: viewer.isOwner ? null : author.displayName,
    serviceId: viewer.isOwner ? null : viewer.service.id,
    imageKey: draft.imageKey,
    kind: draft.kind,
    ...BLANK,
    createdAt: storedTime(draft.createdAt ?? now.toISOString(), now.getTime()),
    updatedAt: now.toISOString(),
    lastWornAt: null,
    wearCount: 0,
  };
  return withChanges(look, draft);
}

export function addLook(context: Context, account: Account, draft: NewLook) {
  const { id } = draft;
  const ownerId = draft.ownerId ?? account.id;
  return writeAtLook(context, account, { id, ownerId }, async (lookbook, viewer, standing) => {
    requireLookWriter(lookbook, account, viewer);
    if (draft.favourite || draft.archived) requireMaySet(viewer, draft);
    await refuseIfDeleted(lookbook, 'look', id);
    if (standing) return { look: standing, isNew: false };

    const look = buildLook(draft, ownerId, account, viewer, lookbook.now);
    requireComplete(viewer, look);
    if ((await countLooks(lookbook.db, ownerId)) >= LIMITS.looksPerAccount) {
      const most = LIMITS.looksPerAccount.toLocaleString('en');
      throw conflict('lookbook_full', `A lookbook can hold at most ${most} Looks.`);
    }
    await insertLook(lookbook, look);
    await attachImage(lookbook, account.id, look.imageKey, { kind: 'look', id });
    await recountDelivered(lookbook, look.serviceId);
    return { look, isNew: true };
  });
}

function refuseIfNotesChanged(look: Look, { notes, baseNotes }: LookChanges): void {
  if (notes === undefined || typeof baseNotes !== 'string') return;
  if (look.notes === baseNotes || look.notes === notes) return;
  throw conflict('notes_changed', 'These notes were changed somewhere else.', {
    notes: look.notes,
  });
}

export const editLook = (context: Context, account: Account, id: string, changes: LookChanges) =>
  writeAtLook(context, account, { id }, async (lookbook, viewer, look) => {
    requireLookWriter(lookbook, account, viewer);
    requireMaySet(viewer, changes);
    if (!look) throw deleted('look');
    requireMayEdit(viewer, look);
    if (await lookbook.isRepeat(changes.editId)) return look;

    refuseIfNotesChanged(look, changes);
    const { imageKey = look.imageKey } = changes;
    const edited = { ...withChanges(look, changes), imageKey };
    requireComplete(viewer, edited);
    if (imageKey !== look.imageKey) {
      await attachImage(lookbook, account.id, imageKey, { kind: 'look', id });
      await discardImage(lookbook, look.imageKey);
      await announceThreadsAbout(lookbook, look);
    }
    return saveLook(lookbook, edited);
  });

/** With an owner named, a Look that has not arrived yet is deleted in advance. */
export const deleteLook = (context: Context, account: Account, id: string, ownerId?: string) =>
  writeAtLook(context, account, { id, ownerId }, async (lookbook, viewer, look) => {
    requireLookWriter(lookbook, account, viewer);
    if (look) {
      requireMayDelete(viewer, look);
      await lookbook.db.deleteFrom('looks').where('id', '=', id).execute();
      await discardImage(lookbook, look.imageKey);
      await recountDelivered(lookbook, look.serviceId);
      await announceThreadsAbout(lookbook, look);
    }
    await leaveTombstone(lookbook, 'look', id);
  });
