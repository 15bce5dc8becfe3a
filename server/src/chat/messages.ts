import { randomUUID } from 'node:crypto';
import type { NewMessage } from '@lookbook/core/api/threads';
import type { Look } from '@lookbook/core/records/look';
import type { Message } from '@lookbook/core/records/thread';
import { requireMayDiscuss } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context, Scope } from '../context';
import type { Db } from '../database/tables';
import { nudge, publish } from '../database/transaction';
import { attachImage } from '../images/attachments';
import { actAtLook, requireLook } from '../looks/locate';
import { idTaken } from '../refusal';
import type { LookbookWrite } from '../sync/lookbook-write';
import { storedTime } from '../time';
import { READ_MARK, requireThread, selectMessages, timeAfter } from './threads';

export const findMessage = (db: Db, id: string): Promise<Message | undefined> =>
  selectMessages(db).where('id', '=', id).executeTakeFirst();

/** Oldest first, from `since` inclusive. */
export async function listMessages(scope: Scope, account: Account, id: string, since?: string) {
  await requireThread(scope, account, id);
  return selectMessages(scope.db)
    .where('threadId', '=', id)
    .where('sentAt', '>=', since ? storedTime(since) : '')
    .orderBy('sentAt')
    .execute();
}

async function openThread({ db, ownerId }: LookbookWrite, look: Look, stylistId: string) {
  const parties = { lookId: look.id, clientId: look.ownerId, stylistId };
  const standing = await db
    .selectFrom('threads')
    .selectAll()
    .where(({ and }) => and(parties))
    .executeTakeFirst();
  if (standing) return standing;
  const empty = { lastMessageAt: '', clientReadAt: '', stylistReadAt: '', position: 0 };
  const thread = { id: randomUUID(), ownerId, ...parties, ...empty };
  await db.insertInto('threads').values(thread).execute();
  return thread;
}

export const postMessage = (context: Context, account: Account, lookId: string, sent: NewMessage) =>
  actAtLook(context, account, lookId, async write => {
    const { ownerId } = write;
    const { id, text, imageKey = null } = sent;
    const own = selectMessages(write.db).where(({ and }) => and({ id, ownerId }));
    const replayed = await own.where('senderId', '=', account.id).executeTakeFirst();
    if (replayed) return { message: replayed, isNew: false };

    const { stylistId } = await requireMayDiscuss(write, account, ownerId, sent.stylistId);
    const thread = await openThread(write, await requireLook(write, lookId), stylistId);
    const readMark = READ_MARK[account.role];
    const sentAt = timeAfter(thread.lastMessageAt, write.now);
    const message = { id, threadId: thread.id, senderId: account.id, text, imageKey, sentAt };
    await write.db
      .insertInto('messages')
      .values({ ...message, ownerId, position: write.nextThreadPosition() })
      .onConflict(clash => clash.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(idTaken);
    if (imageKey) await attachImage(write, account.id, imageKey, { kind: 'message', id });
    await write.db
      .updateTable('threads')
      .set({
        lastMessageAt: sentAt,
        // Writing reads nothing: a reply that came in meanwhile stays unread.
        [readMark]: thread[readMark] < thread.lastMessageAt ? thread[readMark] : sentAt,
        position: write.nextThreadPosition(),
      })
      .where('id', '=', thread.id)
      .execute();
    const userIds = [thread.clientId, stylistId];
    publish(write, { type: 'message_posted', userIds, messageId: id });
    nudge(write, userIds, { type: 'threads_changed' });
    return { message, isNew: true };
  });
