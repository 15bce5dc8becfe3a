// What the lookbook's writes have in common.
import { foldName } from '@lookbook/core/text';
import * as z from 'zod';
import { parked, type Queued, type Refusal } from '#/sync/engine/writes';

/** Names a Look in a write's `changes` and `needs`: that it exists or, with a part, that part. */
export const lookName = (lookId: string, part = '') => `look ${lookId} ${part}`;

export const pieceNames = (names: readonly string[]) =>
  names.map(name => `piece ${foldName(name)}`);

export const stagedPhotoSchema = z.object({ file: z.string(), imageKey: z.string().optional() });

/** The fields of a write that brings a Look a photo. */
export const photoFields = {
  photo: stagedPhotoSchema,
  takenOn: z.string().nullish(),
  fingerprint: z.string().nullish(),
};

/** The delete wins. The user is told, unless they have deleted that Look as well. */
export function parkIfLookDeleted(write: Queued & { lookId: string }, { error, queue }: Refusal) {
  if (!error.is('look_deleted')) return undefined;
  const isDeletion = (other: Queued) =>
    other.type === 'deleteLook' && 'lookId' in other && other.lookId === write.lookId;
  return queue.some(isDeletion) ? [] : [parked(write, { kind: 'lookDeleted' })];
}
