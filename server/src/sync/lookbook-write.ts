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
  /** The same for a row of a thread, which is no news to the lookbook's other viewers. */
  nextThreadPosition(): number;
  /** Whether this edit has been applied before. If not, it is remembered with what follows. */
  isRepeat(editId: string | undefined): Promise<boolean>;
}

/** The positions that one edit took. */
interface Edit {
  editId: string | null;
  firstPosition: number;
  lastPosition: number;
}

const holds = (write: Write, ownerId: string): write is LookbookWrite =>
  'ownerId' in write && write.ownerId === ownerId;

/** Locks the lookbook's counter, runs the work, and tells its viewers if anything changed. */
export async function withLookbook<Result>(
  write: Write,
  ownerId: string,
  work: (lookbook: LookbookWrite) => Promise<Result>,
): Promise<Result> {
  if (holds(write, ownerId)) return work(write);
  const { db } = write;
  const before = await lockUser(write, ownerId);
  if (before === undefined) throw notFound('lookbook');
  let edit: Edit = { editId: null, firstPosition: before + 1, lastPosition: before };
  const edits = [edit];
  let isNews = false;

  const result = await work({
    ...write,
    ownerId,
    nextPosition() {
      isNews = true;
      return ++edit.lastPosition;
    },
    nextThreadPosition: () => ++edit.lastPosition,
    async isRepeat(editId) {
      if (!editId) return false;
      const earlier = db.selectFrom('lookbookWrites').select('editId');
      const seen = earlier.where('ownerId', '=', ownerId).where('editId', '=', editId);
      if (await seen.executeTakeFirst()) return true;
      // It takes a position of its own, so that an edit which changes nothing is remembered too.
      const position = edit.lastPosition + 1;
      edits.push((edit = { editId, firstPosition: position, lastPosition: position }));
      return false;
    },
  });
  const position = edit.lastPosition;
  if (position === before) return result;

  const writtenAt = write.now.toISOString();
  const stamp = randomBytes(6).toString('hex');
  await db
    .updateTable('lookbooks')
    .set(isNews ? { position, changedAt: writtenAt } : { position })
    .where('ownerId', '=', ownerId)
    .execute();
  const done = edits.filter(each => each.lastPosition >= each.firstPosition);
  await db
    .insertInto('lookbookWrites')
    .values(done.map(each => ({ ...each, ownerId, stamp, writtenAt })))
    .execute();
  if (isNews) {
    nudge(write, await viewerIdsOf(write, ownerId), { type: 'lookbook_changed', ownerId });
  }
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
