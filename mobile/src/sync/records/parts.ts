// What the lookbook's writes have in common.
import { foldName } from '@lookbook/core/text';
import * as z from 'zod';
import { isNotFound } from '#/api/errors';
import { parked, type Queued, type Refusal } from '#/sync/engine/writes';
import { lookIdOf } from '#/sync/lookbook-view';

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

/** The Look is not there, and the user has deleted it as well. */
export function isAboutOwnDeletion(write: Queued, { error, queue }: Refusal): boolean {
  const lookId = lookIdOf(write);
  const deletesIt = (other: Queued) => other.type === 'deleteLook' && lookIdOf(other) === lookId;
  const isGone = error.is('look_deleted') || isNotFound(error);
  return isGone && write.type !== 'deleteLook' && queue.some(deletesIt);
}

/** The delete wins, and the user is told. */
export const parkIfLookDeleted = (write: Queued, { error }: Refusal) =>
  error.is('look_deleted') ? [parked(write, { kind: 'lookDeleted' })] : undefined;
