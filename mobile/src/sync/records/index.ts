import * as z from 'zod';
import type { Writer } from '#/sync/engine/writer';
import {
  type Model,
  parked,
  type Queued,
  type Refusal,
  type WriteType,
} from '#/sync/engine/writes';
import { lookEdits } from './look-edits';
import { LOOK_WRITES } from './look-writes';
import { LOOKBOOK } from './lookbook';
import { MERGE_WRITES, mergeEdits } from './merge';
import { isAboutOwnDeletion, stagedPhotoSchema } from './parts';
import { PHOTO_WRITES, photoEdits } from './photo-writes';
import { PIECE_WRITES, pieceEdits } from './piece-writes';
import { PLAN_WRITES, planEdits } from './plan-writes';
import { CHAT } from './thread';
import { THREAD_WRITES, threadEdits } from './thread-writes';
import { WEAR_WRITES, wearEdits } from './wear-writes';
import { withdrawEdit, withWithdrawal } from './withdrawal';

const WRITE_TYPES = {
  ...LOOK_WRITES,
  ...MERGE_WRITES,
  ...WEAR_WRITES,
  ...PHOTO_WRITES,
  ...PIECE_WRITES,
  ...PLAN_WRITES,
  ...THREAD_WRITES,
  withdrawEdit,
};

type WriteName = keyof typeof WRITE_TYPES;

export type QueuedWrite<Name extends WriteName = WriteName> = Queued<
  z.infer<(typeof WRITE_TYPES)[Name]['schema']>
>;

/** Every change that the user can make, online or not. */
export function editorFor(writer: Writer) {
  const looks = lookEdits(writer);
  return {
    ...looks,
    ...mergeEdits(writer),
    ...wearEdits(writer),
    ...photoEdits(writer),
    ...pieceEdits(writer),
    ...planEdits(writer),
    ...threadEdits(writer),
    retry: (writeIds: readonly string[]) => writer.retry(writeIds),

    /** Gives a write up. A new Look takes its wears and edits along, and goes even if it was sent. */
    async discard(write: QueuedWrite): Promise<'discarded' | 'alreadySent'> {
      if (write.type !== 'addLook') return writer.discard(write.id);
      await looks.deleteLooks(write.ownerId, [write.lookId]);
      return 'discarded';
    },
  };
}

export type Editor = ReturnType<typeof editorFor>;

const entrySchema = z.object({
  type: z.enum(Object.keys(WRITE_TYPES) as WriteName[]),
  id: z.string(),
  position: z.number(),
  ownerId: z.string(),
  problem: z.looseObject({ kind: z.string() }).optional(),
  subject: z.object({ names: z.array(z.string()), imageKey: z.string() }).optional(),
});

/** Format 1 replaced a cover as part of an edit. Every cover then had its Look's id. */
const editWithPhoto = z.looseObject({
  type: z.literal('editLook'),
  id: z.string(),
  lookId: z.string(),
  editId: z.string(),
  photo: stagedPhotoSchema,
});

function upgraded(stored: unknown): unknown[] {
  const { data: edit } = editWithPhoto.safeParse(stored);
  if (!edit) return [stored];
  const { photo, ...rest } = edit;
  const cover = { photoId: edit.editId, photo, cover: true, replaces: edit.lookId };
  return [rest, { ...rest, ...cover, type: 'addPhoto', id: `${edit.id}.photo` }];
}

const typeOf: Model['typeOf'] = write =>
  WRITE_TYPES[write.type as WriteName] as unknown as WriteType;

function afterRefusal(write: Queued, refusal: Refusal): Queued[] {
  if (isAboutOwnDeletion(write, refusal)) return [];
  const { error, newId } = refusal;
  const type = typeOf(write);
  const kept = type.refused?.(write, refusal) ?? [
    parked(write, { kind: 'refused', message: error.message }),
  ];
  // A deleted Look refuses every later attempt too.
  if (error.is('look_deleted')) return kept;
  return withWithdrawal(write, kept, { newId, names: type.changes(write) });
}

export const MODEL: Model = {
  feeds: [LOOKBOOK, CHAT],
  typeOf,
  afterRefusal,
  readWrites: stored =>
    upgraded(stored).map(each => {
      const entry = entrySchema.parse(each);
      return { ...entry, ...WRITE_TYPES[entry.type].schema.parse(each) } as Queued;
    }),
};
