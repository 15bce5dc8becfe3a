import type { Thread } from '@lookbook/core/records/thread';
import { type RawBuilder, sql } from 'kysely';
import { maySeeThread, seesThread, serviceAllowing } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context, Scope } from '../context';
import type { Db } from '../database/tables';
import { nudge, transact } from '../database/transaction';
import { notFound } from '../refusal';
import { PARTY_COLUMN, servicesOf } from '../styling/queries';
import { withLookbook } from '../sync/lookbook-write';
import { storedTime } from '../time';

export const READ_MARK = { client: 'clientReadAt', stylist: 'stylistReadAt' } as const;
const PARTNER_COLUMN = { client: 'threads.stylistId', stylist: 'threads.clientId' } as const;

export const selectMessages = (db: Db) =>
  db
    .selectFrom('messages')
    .select(['messages.id', 'threadId', 'senderId', 'text', 'imageKey', 'sentAt']);

/** Strictly later than the message before, whatever the clock says. */
export const timeAfter = (previous: string, now: Date) =>
  new Date(Math.max(now.getTime(), previous ? Date.parse(previous) + 1 : 0)).toISOString();

/** The thread, if the caller may see it. */
export async function findThread(scope: Scope, account: Account, id: string) {
  const thread = await scope.db
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return thread && (await maySeeThread(scope, account, thread)) ? thread : undefined;
}

export async function requireThread(scope: Scope, account: Account, id: string) {
  const thread = await findThread(scope, account, id);
  if (!thread) throw notFound('thread');
  return thread;
}

/** A condition on the `threads` table. */
type Which = RawBuilder<boolean>;

function threadRows({ db }: Scope, account: Account, which: Which) {
  return (
    db
      .selectFrom('threads')
      // A removed Look's id can turn up again in someone else's lookbook.
      .leftJoin('looks', join =>
        join.onRef('looks.id', '=', 'threads.lookId').onRef('looks.ownerId', '=', 'clientId'),
      )
      .leftJoin('users as partner', 'partner.id', PARTNER_COLUMN[account.role])
      .selectAll('threads')
      .select(['looks.imageKey as lookImageKey', 'displayName as partnerName'])
      .where(PARTY_COLUMN[account.role], '=', account.id)
      .where(which)
      .orderBy('lastMessageAt', 'desc')
      .orderBy('threads.id')
      .execute()
  );
}

async function lastMessages({ db }: Scope, account: Account, which: Which) {
  const messages = await selectMessages(db)
    .innerJoin('threads', join =>
      join.onRef('threadId', '=', 'threads.id').onRef('sentAt', '=', 'lastMessageAt'),
    )
    .where(PARTY_COLUMN[account.role], '=', account.id)
    .where(which)
    .execute();
  return new Map(messages.map(message => [message.threadId, message]));
}

/** The most recently written to first. */
export async function listThreads(scope: Scope, account: Account, which: Which = sql`true`) {
  const rows = await threadRows(scope, account, which);
  if (rows.length === 0) return [];
  const services = await servicesOf(scope, account);
  const latest = await lastMessages(scope, account, which);
  return rows.flatMap((row): Thread[] => {
    const { id, serviceId, clientId, stylistId, lastMessageAt, lookImageKey, partnerName } = row;
    const between = services.filter(s => s.clientId === clientId && s.stylistId === stylistId);
    if (!seesThread(scope, account, row, between)) return [];
    const lastMessage = latest.get(id) ?? null;
    const readUpTo = row[READ_MARK[account.role]] || null;
    const unread = lastMessage !== null && lastMessageAt > (readUpTo ?? '');
    const under = between.filter(service => (serviceId ? service.id === serviceId : lookImageKey));
    const readOnly = !serviceAllowing(under, 'discuss', scope.now);
    const subject = { lookId: serviceId ? null : row.lookId, serviceId, lookImageKey };
    const record = { id, ...subject, clientId, stylistId, lastMessageAt, partnerName };
    return [{ ...record, lastMessage, readUpTo, unread, readOnly }];
  });
}

/** A mark never moves back. It passes the caller's own messages, if only those follow. */
export const markRead = (context: Context, account: Account, id: string, upTo: string) =>
  transact(context, async write => {
    const { clientId } = await requireThread(write, account, id);
    await withLookbook(write, clientId, async lookbook => {
      // Read again: a message may have come before the lock was free.
      const thread = await requireThread(write, account, id);
      const column = READ_MARK[account.role];
      const seen = storedTime(upTo, Date.parse(thread.lastMessageAt));
      if (seen <= thread[column]) return;
      const unseen = await selectMessages(write.db)
        .where('threadId', '=', id)
        .where('sentAt', '>', seen)
        .where('senderId', '!=', account.id)
        .limit(1)
        .executeTakeFirst();
      const mark = unseen ? seen : thread.lastMessageAt;
      await write.db
        .updateTable('threads')
        .set({ [column]: mark, position: lookbook.nextThreadPosition() })
        .where('id', '=', id)
        .execute();
      nudge(write, [account.id], { type: 'threads_changed' });
    });
  });
