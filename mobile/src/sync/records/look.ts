import { contentOf, editBetween } from '@lookbook/core/looks/changes';
import { allTags } from '@lookbook/core/looks/tags';
import { LOOK, type Look } from '@lookbook/core/records/look';
import { remembered } from '@lookbook/core/remembered';
import type { PhotoRef } from '#/sync/engine/photo-store';
import type { Loss, Offer, StoredType } from '#/sync/engine/records';
import type { StagedPhoto } from '#/sync/engine/writes';
import type { AddLook, EditLook } from './look-writes';

/** The device counts wears itself, so it does not keep the server's tally. */
export type SavedLook = Omit<Look, 'wearCount' | 'lastWornAt'>;

const STAGED = 'outbox:';

/** Stands for an image in a record until the server has given it a key. */
export const stagedKey = ({ file }: StagedPhoto) => STAGED + file;

export const photoAt = (ownerId: string, imageKey: string): PhotoRef =>
  imageKey.startsWith(STAGED) ? { file: imageKey.slice(STAGED.length) } : { ownerId, imageKey };

/** For a write about this Look, so that the Sync screen can show it even once it is deleted. */
export const subjectOf = (look?: SavedLook) =>
  look && { names: allTags(look), imageKey: look.imageKey };

// Rows are arrays, which halves what is parsed at every start. Their order is the stored format:
// add at the end, and read what an older row lacks as its default.
const lookRow = (look: SavedLook) =>
  [
    look.id,
    look.imageKey,
    look.kind,
    look.occasionTags,
    look.weatherTags,
    look.moodTags,
    look.customTags,
    look.pieces,
    look.notes,
    look.favourite,
    look.archived,
    look.createdAt,
    look.updatedAt,
    look.authorId === look.ownerId ? null : look.authorId,
    look.authorName,
    look.serviceId,
    look.restsUntil,
  ] as const;

/** One string for each name takes less memory, and is far quicker to look up than thousands of equal ones. */
const sharedName = remembered(name => name);

const lookIn = (row: ReturnType<typeof lookRow>, ownerId: string): SavedLook => ({
  id: row[0],
  ownerId,
  imageKey: row[1],
  kind: row[2],
  occasionTags: row[3],
  weatherTags: row[4],
  moodTags: row[5],
  customTags: row[6],
  pieces: row[7].map(sharedName),
  notes: row[8],
  favourite: row[9],
  archived: row[10],
  createdAt: row[11],
  updatedAt: row[12],
  authorId: row[13] ?? ownerId,
  authorName: row[14],
  serviceId: row[15],
  restsUntil: row[16] ?? null,
});

/** Whether the user may restore this Look or its parts, and has not dealt with it some other way. */
export function isRecoverable(lookId: string, loss: Loss): boolean {
  const { saved, ownerId, userId } = loss;
  const look = saved.get(LOOKS, lookId);
  const isWaiting = ['addLook', 'deleteLook'].some(type => loss.isWaiting(type, 'lookId', lookId));
  if (!look || loss.isDeleted(lookId) || isWaiting) return false;
  return ownerId === userId || look.authorId === userId;
}

function recover(look: SavedLook, loss: Loss): Offer<AddLook | EditLook>[] {
  const { id: lookId, createdAt, imageKey } = look;
  if (!isRecoverable(lookId, loss)) return [];
  const standing = loss.server.get(LOOKS, lookId);
  if (!standing) {
    const photo = { file: `${loss.newId()}.jpg` };
    const content = contentOf(look);
    return [{ write: { type: 'addLook', lookId, content, createdAt, photo }, imageKey }];
  }
  // Both times are the server's own. They only choose what to offer, and the user decides.
  if (!loss.lostAfter || look.updatedAt <= loss.lostAfter) return [];
  // What only the server has may have been added since it went back, so nothing is removed.
  const { notes, remove: _remove, ...rest } = editBetween(standing, contentOf(look));
  const edits = [
    { changes: rest },
    { changes: notes === undefined ? {} : { notes }, baseNotes: standing.notes },
  ];
  return edits
    .filter(edit => Object.keys(edit.changes).length > 0)
    .map(edit => ({ write: { type: 'editLook', lookId, editId: loss.newId(), ...edit } }));
}

export const LOOKS: StoredType<SavedLook> = {
  record: LOOK,
  table: 'looks',
  recordsPerShard: 28,
  rows: { write: lookRow, read: lookIn },
  imageOf: look => look.imageKey,
  recover,
};
