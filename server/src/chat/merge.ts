import type { Look } from '@lookbook/core/records/look';
import type { Tables } from '../database/tables';
import type { LookbookWrite } from '../sync/lookbook-write';
import { leaveTombstones } from '../sync/tombstones';
import { announceThreadsAbout } from './announce';
import { READ_MARK, selectMessages, timeAfter } from './threads';

type ThreadRow = Tables['threads'];

/** The earliest message that one side has not read stays unread, with all that follow it. */
function joinedMark(threads: ThreadRow[], mark: 'clientReadAt' | 'stylistReadAt', last: string) {
  const unread = threads.filter(thread => thread[mark] < thread.lastMessageAt);
  return unread.map(thread => thread[mark]).sort()[0] ?? last;
}

async function joinThreads(lookbook: LookbookWrite, from: ThreadRow, into: ThreadRow) {
  const { db } = lookbook;
  const both = selectMessages(db).where('threadId', 'in', [from.id, into.id]);
  const messages = await both.orderBy('sentAt').orderBy('position').execute();
  const taken = new Set(messages.filter(m => m.threadId === into.id).map(m => m.sentAt));
  for (const message of messages.filter(({ threadId }) => threadId === from.id)) {
    let { sentAt } = message;
    while (taken.has(sentAt)) sentAt = timeAfter(sentAt, new Date(0));
    taken.add(sentAt);
    const moved = { threadId: into.id, sentAt, position: lookbook.nextThreadPosition() };
    await db.updateTable('messages').set(moved).where('id', '=', message.id).execute();
  }
  const lastMessageAt = [...taken].sort().at(-1) ?? into.lastMessageAt;
  const marks = Object.values(READ_MARK).map(
    mark => [mark, joinedMark([from, into], mark, lastMessageAt)] as const,
  );
  const joined = { lastMessageAt, ...Object.fromEntries(marks) };
  await db.updateTable('threads').set(joined).where('id', '=', into.id).execute();
  await db.deleteFrom('threads').where('id', '=', from.id).execute();
  await leaveTombstones(lookbook, 'thread', [from.id], { stylistId: from.stylistId });
}

/** Where a stylist has a thread on both Looks, the two become one. */
export async function mergeThreads(lookbook: LookbookWrite, from: Look, into: Look) {
  const { db, ownerId } = lookbook;
  const own = db.selectFrom('threads').selectAll().where('clientId', '=', ownerId);
  const moving = await own.where('lookId', '=', from.id).execute();
  for (const thread of moving) {
    const match = { lookId: into.id, stylistId: thread.stylistId };
    const standing = await own.where(({ and }) => and(match)).executeTakeFirst();
    if (standing) await joinThreads(lookbook, thread, standing);
    else await db.updateTable('threads').set(match).where('id', '=', thread.id).execute();
  }
  if (moving.length > 0) await announceThreadsAbout(lookbook, into);
}
