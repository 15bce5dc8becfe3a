import { randomUUID } from 'node:crypto';
import type { NewMessage } from '@lookbook/core/api/threads';
import type { Look } from '@lookbook/core/records/look';
import type { Message } from '@lookbook/core/records/thread';
import { requireMayDiscuss } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context, Scope } from '../context';
import type { Db } from '../database/tables';
import { nudge, publish, type Write } from '../database/transaction';
import { attachImage } from '../images/attachments';
import { writeAtLook } from '../looks/locate';
import { idTaken } from '../refusal';
import { deleted } from '../sync/tombstones';
import { storedTime } from '../time';
import { READ_MARK, requireThread } from './threads';

export const findMessage = (db: Db, id: string): Promise<Message | undefined> =>
  db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();

/** Oldest first, from `since` inclusive. */
export async function listMessages(scope: Scope, account: Account, id: string, since?: string) {
  await requireThread(scope, account, id);
  return scope.db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', id)
    .where('sentAt', '>=', since ? storedTime(since) : '')
    .orderBy('sentAt')
    .execute();
}

async function openThread({ db }: Write, look: Look, stylistId: string) {
  const parties = { lookId: look.id, clientId: look.ownerId, stylistId };
  const standing = await db
    .selectFrom('threads')
    .selectAll()
    .where(({ and }) => and(parties))
    .executeTakeFirst();
  if (standing) return standing;
  const empty = { lastMessageAt: '', clientReadAt: '', stylistReadAt: '' };
  const thread = { id: randomUUID(), ...parties, ...empty };
  await db.insertInto('threads').values(thread).execute();
  return thread;
}

/** Strictly later than the message before, whatever the clock says. */
const timeAfter = (previous: string, now: Date) =>
  new Date(Math.max(now.getTime(), previous ? Date.parse(previous) + 1 : 0)).toISOString();

export const postMessage = (context: Context, account: Account, lookId: string, sent: NewMessage) =>
  writeAtLook(context, account, { id: lookId }, async (write, _viewer, look) => {
    const { stylistId } = await requireMayDiscuss(write, account, write.ownerId);
    if (!look) throw deleted('look');
    const thread = await openThread(write, look, stylistId);
    const { id, text, imageKey = null } = sent;
    const replayed = await findMessage(write.db, id);
    if (replayed?.threadId === thread.id && replayed.senderId === account.id) {
      return { message: replayed, isNew: false };
    }

    const sentAt = timeAfter(thread.lastMessageAt, write.now);
    const message = { id, threadId: thread.id, senderId: account.id, text, imageKey, sentAt };
    await write.db
      .insertInto('messages')
      .values(message)
      .onConflict(clash => clash.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(idTaken);
    if (imageKey) await attachImage(write, account.id, imageKey, { kind: 'message', id });
    await write.db
      .updateTable('threads')
      .set({ lastMessageAt: sentAt, [READ_MARK[account.role]]: sentAt })
      .where('id', '=', thread.id)
      .execute();
    const userIds = [thread.clientId, stylistId];
    publish(write, { type: 'message_posted', userIds, messageId: id });
    nudge(write, userIds, { type: 'threads_changed' });
    return { message, isNew: true };
  });
