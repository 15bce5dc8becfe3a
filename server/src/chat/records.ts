import { LIMITS } from '@lookbook/core/limits';
import { MESSAGE, type Message, THREAD, type Thread } from '@lookbook/core/records/thread';
import { paged } from '../cursor';
import { PARTY_COLUMN } from '../styling/queries';
import type { LookbookWrite } from '../sync/lookbook-write';
import { type SyncedType, within } from '../sync/synced-type';
import { leaveTombstones } from '../sync/tombstones';
import { mergeThreads } from './merge';
import { listThreads, selectMessages } from './threads';

export const SYNCED_THREADS: SyncedType<Thread> = {
  record: THREAD,
  table: 'threads',
  read: span => listThreads(span, span.account, within(span, 'threads')),
  merge: mergeThreads,

  exported: {
    file: 'threads.json',
    async *records(scope, account) {
      for (const thread of (await listThreads(scope, account)).reverse()) {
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
      for (const thread of (await listThreads(scope, account)).reverse()) {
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
  const ids = messages.map(message => message.id);
  await leaveTombstones(lookbook, 'message', ids, { stylistId });
}
