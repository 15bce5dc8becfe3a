import { randomBytes } from 'node:crypto';
import { daysAfter } from '@lookbook/core/dates';
import { viewerIdsOf } from '../access';
import { lockUser } from '../accounts/lock';
import type { Context } from '../context';
import { nudge, transact, type Write } from '../database/transaction';
import { notFound } from '../refusal';

const DAYS_WRITES_REMEMBERED = 90;

/** A transaction that holds one lookbook's lock. */
export interface LookbookWrite extends Write {
  ownerId: string;
  /** The position for a changed row. Each row takes its own, so a page can end anywhere. */
  nextPosition(): number;
  /** Whether this edit has been applied before. If not, it is remembered with this write. */
  isRepeat(editId: string | undefined): Promise<boolean>;
}

/** Locks the lookbook's counter, runs the work, and tells its viewers if anything changed. */
export async function withLookbook<Result>(
  write: Write,
  ownerId: string,
  work: (lookbook: LookbookWrite) => Promise<Result>,
): Promise<Result> {
  const { db } = write;
  const before = await lockUser(write, ownerId);
  if (before === undefined) throw notFound('lookbook');
  let position = before;
  let editId: string | null = null;

  const result = await work({
    ...write,
    ownerId,
    nextPosition: () => ++position,
    async isRepeat(id) {
      if (!id) return false;
      editId = id;
      const earlier = db.selectFrom('lookbookWrites').select('editId');
      const seen = earlier.where('ownerId', '=', ownerId).where('editId', '=', id);
      return (await seen.executeTakeFirst()) !== undefined;
    },
  });
  if (position === before) return result;

  const writtenAt = write.now.toISOString();
  const stamp = randomBytes(6).toString('hex');
  await db
    .updateTable('lookbooks')
    .set({ position, changedAt: writtenAt })
    .where('ownerId', '=', ownerId)
    .execute();
  await db
    .insertInto('lookbookWrites')
    .values({
      ownerId,
      firstPosition: before + 1,
      lastPosition: position,
      stamp,
      editId,
      writtenAt,
    })
    .execute();
  nudge(write, await viewerIdsOf(write, ownerId), { type: 'lookbook_changed', ownerId });
  return result;
}

export const writeLookbook = <Result>(
  context: Context,
  ownerId: string,
  work: (lookbook: LookbookWrite) => Promise<Result>,
): Promise<Result> => transact(context, write => withLookbook(write, ownerId, work));

export async function forgetOldWrites({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('lookbookWrites')
    .where('writtenAt', '<', daysAfter(now(), -DAYS_WRITES_REMEMBERED))
    .execute();
}
