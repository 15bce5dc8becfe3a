import type { Message, Thread } from '@lookbook/core/records/thread';
import { maySeeThread, seesThread, serviceAllowing } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context, Scope } from '../context';
import { nudge, transact } from '../database/transaction';
import { notFound } from '../refusal';
import { PARTY_COLUMN, servicesOf } from '../styling/queries';
import { storedTime } from '../time';

export const READ_MARK = { client: 'clientReadAt', stylist: 'stylistReadAt' } as const;
const PARTNER_COLUMN = { client: 'threads.stylistId', stylist: 'threads.clientId' } as const;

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

function threadRows({ db }: Scope, account: Account, lookId?: string) {
  const own = db
    .selectFrom('threads')
    .leftJoin('looks', 'looks.id', 'threads.lookId')
    .leftJoin('users as partner', 'partner.id', PARTNER_COLUMN[account.role])
    .selectAll('threads')
    .select(['looks.imageKey as lookImageKey', 'looks.ownerId', 'displayName as partnerName'])
    .where(PARTY_COLUMN[account.role], '=', account.id)
    .orderBy('lastMessageAt', 'desc')
    .orderBy('threads.id');
  return (lookId ? own.where('lookId', '=', lookId) : own).execute();
}

async function lastMessages({ db }: Scope, account: Account): Promise<Map<string, Message>> {
  const messages = await db
    .selectFrom('threads')
    .innerJoin('messages', join =>
      join.onRef('threadId', '=', 'threads.id').onRef('sentAt', '=', 'lastMessageAt'),
    )
    .selectAll('messages')
    .where(PARTY_COLUMN[account.role], '=', account.id)
    .execute();
  return new Map(messages.map(message => [message.threadId, message]));
}

/** The most recently written to first. */
export async function listThreads(scope: Scope, account: Account, lookId?: string) {
  const services = await servicesOf(scope, account);
  const rows = await threadRows(scope, account, lookId);
  const latest = await lastMessages(scope, account);
  return rows.flatMap((row): Thread[] => {
    const { id, clientId, stylistId, lastMessageAt, partnerName } = row;
    const between = services.filter(s => s.clientId === clientId && s.stylistId === stylistId);
    if (!seesThread(scope, account, row, between)) return [];
    // A removed Look's id can turn up again in someone else's lookbook.
    const lookImageKey = row.ownerId === clientId ? row.lookImageKey : null;
    const lastMessage = latest.get(id) ?? null;
    const unread = lastMessage !== null && lastMessageAt > row[READ_MARK[account.role]];
    const readOnly = lookImageKey === null || !serviceAllowing(between, 'discuss', scope.now);
    const record = { id, lookId: row.lookId, clientId, stylistId, lastMessageAt };
    return [{ ...record, lookImageKey, partnerName, lastMessage, unread, readOnly }];
  });
}

/** A mark never moves back, nor past the last message. */
export const markRead = (context: Context, account: Account, id: string, upTo: string) =>
  transact(context, async write => {
    const { lastMessageAt } = await requireThread(write, account, id);
    const mark = storedTime(upTo, Date.parse(lastMessageAt));
    const moved = await write.db
      .updateTable('threads')
      .set(READ_MARK[account.role], mark)
      .where('id', '=', id)
      .where(READ_MARK[account.role], '<', mark)
      .returning('id')
      .executeTakeFirst();
    if (moved) nudge(write, [account.id], { type: 'threads_changed' });
  });
