import { type LookEdit, lookEditSchema } from '@lookbook/core/api/looks';
import { BLANK_CONTENT, faultInLook, partEdit, withChanges } from '@lookbook/core/looks/changes';
import { withCurrentNames } from '@lookbook/core/looks/renames';
import { lookContentSchema } from '@lookbook/core/records/look';
import type { AxiosInstance } from 'axios';
import * as z from 'zod';
import type { Draft } from '#/sync/engine/records';
import { parked, type Queued, type Refusal, writeType } from '#/sync/engine/writes';
import { t } from '#/translations';
import { LOOKS, type SavedLook, stagedKey } from './look';
import { LOOKBOOK } from './lookbook';
import { lookName, parkIfLookDeleted, photoFields, pieceNames } from './parts';
import { PHOTOS, stagedRecord } from './photo';
import { PIECES, piecesIn, takeNamesBack } from './piece';

const addLookSchema = z.object({
  type: z.literal('addLook'),
  lookId: z.string(),
  content: lookContentSchema.partial().transform(content => ({ ...BLANK_CONTENT, ...content })),
  newPieces: z.array(z.string()).optional(),
  createdAt: z.string(),
  /** The first Look of the same Save. */
  savedWith: z.string().optional(),
  /** Its photo was drawn from the lookbook's own, and so leaves the device with them. */
  fromBoard: z.boolean().optional(),
  ...photoFields,
});

const editLookSchema = z.object({
  type: z.literal('editLook'),
  lookId: z.string(),
  editId: z.string(),
  changes: lookEditSchema,
  baseNotes: z.string().optional(),
});

const deleteLookSchema = z.object({
  type: z.literal('deleteLook'),
  lookId: z.string(),
  seenPhotoIds: z.array(z.string()).optional(),
});

export type AddLook = z.infer<typeof addLookSchema>;
export type EditLook = z.infer<typeof editLookSchema>;
export type DeleteLook = z.infer<typeof deleteLookSchema>;

function putEdited(draft: Draft, look: SavedLook, edit: LookEdit): void {
  const edited = withChanges(look, withCurrentNames(edit, piecesIn(draft)));
  draft.put(LOOKS, edited);
  takeNamesBack(draft, edited.pieces);
}

const addLook = writeType<AddLook>({
  schema: addLookSchema,
  feed: LOOKBOOK,
  creates: write => lookName(write.lookId),
  // Those saved together arrive in order, as the server dates them itself if this clock is ahead.
  changes: ({ lookId, savedWith = lookId }) => [lookName(lookId), lookName(savedWith, 'batch')],
  needs: write => pieceNames(write.content.pieces),
  apply(write, draft, user) {
    const { lookId: id, ownerId, createdAt, content, newPieces = [] } = write;
    if (draft.get(LOOKS, id)) return;
    const look: SavedLook = {
      ...content,
      id,
      ownerId,
      authorId: user.id,
      authorName: user.id === ownerId ? null : user.displayName,
      serviceId: null,
      imageKey: stagedKey(write.photo),
      createdAt,
      updatedAt: createdAt,
    };
    if (content.pieces.length > 0) putEdited(draft, look, { pieces: content.pieces, newPieces });
    else draft.put(LOOKS, look);
    draft.put(PHOTOS, stagedRecord(id, write));
  },
  send({ lookId: id, ownerId, content, newPieces = [], photo, ...write }, http) {
    const { createdAt, takenOn, fingerprint } = write;
    const facts = { createdAt, takenOn, fingerprint, imageKey: photo.imageKey };
    return http.post('/looks', { ...content, ...facts, id, ownerId, newPieces });
  },
  doneOn: ['look_deleted'],
  // An earlier attempt got through, and the service has ended since.
  refused: (write, { saved }) => (saved?.get(LOOKS, write.lookId) ? [] : undefined),
  describe: write => ({ title: t('sync.writes.addLook'), text: write.content.notes }),
});

const editBody = ({ changes, editId, baseNotes }: EditLook) => ({ ...changes, editId, baseNotes });

/** A later write that builds on these notes takes the clash over, so the user is asked once. */
function afterNotesClash(write: Queued<EditLook>, theirNotes: string, queue: Refusal['queue']) {
  const later = (queue as Queued<EditLook>[]).find(
    other =>
      other.type === 'editLook' &&
      other.lookId === write.lookId &&
      other.position > write.position &&
      other.changes.notes !== undefined &&
      other.baseNotes === write.changes.notes,
  );
  if (later) return [{ ...later, baseNotes: write.baseNotes }];
  return [parked(write, { kind: 'notesChanged', theirNotes })];
}

/** Only the names that would break a rule wait for the user. */
function afterBrokenRule(write: Queued<EditLook>, { saved, error, newId }: Refusal) {
  const look = saved?.get(LOOKS, write.lookId);
  if (!saved || !look) return undefined;
  const { fits, rest } = partEdit(
    look,
    withCurrentNames(write.changes, key => saved.get(PIECES, key)),
  );
  const { newPieces: _newPieces, ...asked } = fits;
  if (!rest || Object.keys(asked).length === 0) return undefined;
  const message = faultInLook(withChanges(withChanges(look, fits), rest))?.message ?? error.message;
  const waiting = { ...write, id: newId(), editId: newId(), changes: rest };
  return [{ ...write, changes: fits }, parked(waiting, { kind: 'refused', message })];
}

function describeEdit({ changes: { notes, add, remove } }: EditLook) {
  if (notes !== undefined) return { title: t('sync.writes.editNotes'), text: notes };
  const [added, removed] = [add, remove].map(lists =>
    Object.values(lists ?? {})
      .flat()
      .join(', '),
  );
  if (added && removed) return { title: t('sync.writes.swapNames', { added, removed }) };
  if (added) return { title: t('sync.writes.addNames', { added }) };
  return { title: removed ? t('sync.writes.removeNames', { removed }) : t('sync.writes.editLook') };
}

const editLook = writeType<EditLook>({
  schema: editLookSchema,
  feed: LOOKBOOK,
  changes: write => [lookName(write.lookId, 'content')],
  needs: ({ lookId, changes: { pieces = [], add, remove } }) => [
    lookName(lookId),
    ...pieceNames([...pieces, ...(add?.pieces ?? []), ...(remove?.pieces ?? [])]),
  ],
  apply(write, draft) {
    const look = draft.get(LOOKS, write.lookId);
    if (look) putEdited(draft, look, write.changes);
  },
  send: (write, http) => http.patch(`/looks/${write.lookId}`, editBody(write)),
  sendMany: (writes, http, ownerId) =>
    http.post('/looks/batch', {
      ownerId,
      edits: writes.map(write => ({ id: write.lookId, ...editBody(write) })),
    }),
  refused(write, refusal) {
    const { notes } = refusal.error.answer;
    if (notes !== undefined) return afterNotesClash(write, notes, refusal.queue);
    return parkIfLookDeleted(write, refusal) ?? afterBrokenRule(write, refusal);
  },
  describe: describeEdit,
});

const sendDeletions = (writes: DeleteLook[], http: AxiosInstance, ownerId: string) =>
  http.post('/looks/batch', {
    ownerId,
    deletions: writes.map(({ lookId: id, seenPhotoIds }) => ({ id, seenPhotoIds })),
  });

const deleteLook = writeType<DeleteLook>({
  schema: deleteLookSchema,
  feed: LOOKBOOK,
  changes: write => [lookName(write.lookId)],
  apply: (write, draft) => draft.remove(LOOKS, write.lookId),
  send: (write, http) => sendDeletions([write], http, write.ownerId),
  sendMany: sendDeletions,
  refused(write, { error, saved }) {
    if (!error.is('new_photos')) return undefined;
    // The Look is back in view with those photos, so Retry deletes what the user can see.
    const seenPhotoIds = saved?.childrenOf(PHOTOS, write.lookId).map(photo => photo.id);
    return [parked({ ...write, seenPhotoIds }, { kind: 'newPhotos' })];
  },
  describe: () => ({ title: t('sync.writes.deleteLook') }),
});

export const LOOK_WRITES = { addLook, editLook, deleteLook };
