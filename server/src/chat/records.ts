import { LIMITS } from '@lookbook/core/limits';
import { MESSAGE, type Message, THREAD, type Thread } from '@lookbook/core/records/thread';
import { sql } from 'kysely';
import { paged } from '../cursor';
import type { Tables } from '../database/tables';
import { PARTY_COLUMN } from '../styling/queries';
import type { LookbookWrite } from '../sync/lookbook-write';
import { type SyncedType, within } from '../sync/synced-type';
import { leaveTombstone } from '../sync/tombstones';
import { announceThreadsAbout } from './announce';
import { listThreads, READ_MARK, selectMessages, timeAfter } from './threads';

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
  await leaveTombstone(lookbook, 'thread', from.id, { stylistId: from.stylistId });
}

export const SYNCED_THREADS: SyncedType<Thread> = {
  record: THREAD,
  table: 'threads',
  read: span => listThreads(span, span.account, within(span, 'threads')),

  async merge(lookbook, from, into) {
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
  },

  exported: {
    file: 'threads.json',
    async *records(scope, account) {
      for (const thread of (await listThreads(scope, account, sql`true`)).reverse()) {
        const { id, lookId, serviceId, clientId, stylistId, lastMessageAt } = thread;
        yield { id, lookId, serviceId, clientId, stylistId, lastMessageAt };
      }
    },
  },
};

export const SYNCED_MESSAGES: SyncedType<Message> = {
  record: MESSAGE,
  table: 'messages',
  read: span =>
    selectMessages(span.db)
      .innerJoin('threads', 'threads.id', 'threadId')
      .where(within(span, 'messages'))
      .where(PARTY_COLUMN[span.account.role], '=', span.account.id)
      .execute(),

  exported: {
    file: 'messages.json',
    /** A client takes whole threads. A stylist takes their own words, and leaves the client's. */
    async *records(scope, account) {
      for (const thread of (await listThreads(scope, account, sql`true`)).reverse()) {
        yield* paged<Message>(last =>
          selectMessages(scope.db)
            .where('threadId', '=', thread.id)
            .$if(account.role === 'stylist', own => own.where('senderId', '=', account.id))
            .where('sentAt', '>', last?.sentAt ?? '')
            .orderBy('sentAt')
            .limit(LIMITS.page)
            .execute(),
        );
      }
    },
  },
};

/** Tells the client's devices of the messages that go with a stylist's account. */
export async function eraseMessagesFrom(lookbook: LookbookWrite, stylistId: string) {
  const messages = await selectMessages(lookbook.db)
    .where('ownerId', '=', lookbook.ownerId)
    .where('senderId', '=', stylistId)
    .execute();
  for (const { id } of messages) await leaveTombstone(lookbook, 'message', id, { stylistId });
}
