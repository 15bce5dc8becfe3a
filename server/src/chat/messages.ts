import { randomUUID } from 'node:crypto';
import type { StylingService } from '@lookbook/core/api/services';
import type { NewMessage } from '@lookbook/core/api/threads';
import type { Message } from '@lookbook/core/records/thread';
import { requireMayDiscuss, requireParty } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context, Scope } from '../context';
import { insertNew } from '../database/insert';
import type { Db, Tables } from '../database/tables';
import { nudge, publish, transact, type Write } from '../database/transaction';
import { attachImage } from '../images/attachments';
import { actAtLook, requireLook } from '../looks/locate';
import { findServices } from '../styling/queries';
import { type LookbookWrite, withLookbook } from '../sync/lookbook-write';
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

type Subject = Pick<Tables['threads'], 'lookId' | 'serviceId' | 'stylistId'>;

const subjectOf = ({ id, stylistId }: StylingService): Subject => ({
  lookId: id,
  serviceId: id,
  stylistId,
});

async function openThread({ db, ownerId }: LookbookWrite, { serviceId, ...subject }: Subject) {
  const parties = { ...subject, clientId: ownerId };
  const standing = await db
    .selectFrom('threads')
    .selectAll()
    .where(({ and }) => and(parties))
    .executeTakeFirst();
  if (standing) return standing;
  const empty = { lastMessageAt: '', clientReadAt: '', stylistReadAt: '', position: 0 };
  const thread = { id: randomUUID(), ownerId, serviceId, ...parties, ...empty };
  await db.insertInto('threads').values(thread).execute();
  return thread;
}

async function addMessage(
  write: LookbookWrite,
  subject: Subject,
  senderId: string,
  { id, text, imageKey = null }: NewMessage,
): Promise<Message> {
  const { ownerId } = write;
  const thread = await openThread(write, subject);
  const readMark = READ_MARK[senderId === ownerId ? 'client' : 'stylist'];
  const sentAt = timeAfter(thread.lastMessageAt, write.now);
  const message = { id, threadId: thread.id, senderId, text, imageKey, sentAt };
  await insertNew(write.db, 'messages', {
    ...message,
    ownerId,
    position: write.nextThreadPosition(),
  });
  if (imageKey) await attachImage(write, senderId, imageKey, { kind: 'message', id });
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
  const userIds = [ownerId, subject.stylistId];
  publish(write, { type: 'message_posted', userIds, messageId: id });
  nudge(write, userIds, { type: 'threads_changed' });
  return message;
}

/** A replay is answered before `permit` is asked, since the thread may have closed meanwhile. */
async function postOnce(
  write: LookbookWrite,
  account: Account,
  sent: NewMessage,
  permit: () => Promise<Subject>,
) {
  const own = { id: sent.id, ownerId: write.ownerId, senderId: account.id };
  const replayed = await selectMessages(write.db)
    .where(({ and }) => and(own))
    .executeTakeFirst();
  const message = replayed ?? (await addMessage(write, await permit(), account.id, sent));
  return { message, isNew: !replayed };
}

export const postMessage = (context: Context, account: Account, lookId: string, sent: NewMessage) =>
  actAtLook(context, account, lookId, write =>
    postOnce(write, account, sent, async () => {
      const meant = { stylistId: sent.stylistId };
      const { stylistId } = await requireMayDiscuss(write, account, write.ownerId, meant);
      return { lookId: (await requireLook(write, lookId)).id, serviceId: null, stylistId };
    }),
  );

export const postToService = (context: Context, account: Account, id: string, sent: NewMessage) =>
  transact(context, async write => {
    const { clientId } = requireParty(account, (await findServices(write, { id }))[0]);
    return withLookbook(write, clientId, lookbook =>
      postOnce(lookbook, account, sent, async () =>
        subjectOf(await requireMayDiscuss(lookbook, account, clientId, { id })),
      ),
    );
  });

/** Opens a service's thread with the note of its request. */
export const postRequestNote = (write: Write, service: StylingService, text: string) =>
  withLookbook(write, service.clientId, lookbook =>
    addMessage(lookbook, subjectOf(service), service.clientId, { id: randomUUID(), text }),
  );
