import type { NewReport } from '@lookbook/core/api/safety';
import { accessLevel } from '@lookbook/core/stylists/access';
import { lockUser } from '../accounts/lock';
import type { Account } from '../accounts/sessions';
import { findUserBy } from '../accounts/users';
import type { Context } from '../context';
import { insertNew } from '../database/insert';
import { transact, type Write } from '../database/transaction';
import { conflict, notFound } from '../refusal';
import { announceService, endService, findServices } from '../styling/queries';
import { reportsBy } from './queries';

const OPEN_REPORTS = 100;

interface Parties {
  clientId: string;
  stylistId: string;
}

export const partiesOf = ({ id, role }: Pick<Account, 'id' | 'role'>, otherId: string): Parties =>
  role === 'client' ? { clientId: id, stylistId: otherId } : { clientId: otherId, stylistId: id };

/** Locks both. A client may know of any stylist; a stylist, of those who have requested them. */
async function lockParties(write: Write, account: Account, otherId: string): Promise<Parties> {
  const { clientId, stylistId } = partiesOf(account, otherId);
  const isKnown =
    account.role === 'client'
      ? (await findUserBy(write.db, 'id', otherId))?.role === 'stylist'
      : (await findServices(write, { clientId, stylistId })).length > 0;
  if (!isKnown) throw notFound('person');
  for (const id of [stylistId, clientId]) {
    if ((await lockUser(write, id)) === undefined) throw notFound('person');
  }
  return { clientId, stylistId };
}

async function requireMessage({ db }: Write, id: string, senderId: string, parties: Parties) {
  const message = await db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select('messages.id')
    .where('messages.id', '=', id)
    .where('senderId', '=', senderId)
    .where('threads.clientId', '=', parties.clientId)
    .where('threads.stylistId', '=', parties.stylistId)
    .executeTakeFirst();
  if (!message) throw notFound('message');
}

/** Resolves with false for a replay. */
export const report = (context: Context, account: Account, sent: NewReport) =>
  transact(context, async (write): Promise<boolean> => {
    const { id, userId, messageId = null, reason } = sent;
    const parties = await lockParties(write, account, userId);
    const open = await reportsBy(write.db, account.id);
    if (open.some(each => each.id === id)) return false;
    if (open.length >= OPEN_REPORTS) {
      throw conflict('too_many_reports', `${OPEN_REPORTS} of your reports are waiting already.`);
    }
    if (messageId) await requireMessage(write, messageId, userId, parties);
    const createdAt = write.now.toISOString();
    await insertNew(write.db, 'reports', {
      id,
      reporterId: account.id,
      userId,
      messageId,
      reason,
      createdAt,
    });
    return true;
  });

/** Closes their services, without the days of reading that follow any other close. */
export async function keepApart(write: Write, blockerId: string, parties: Parties): Promise<void> {
  const userId = blockerId === parties.clientId ? parties.stylistId : parties.clientId;
  const now = write.now.toISOString();
  await write.db
    .insertInto('blocks')
    .values({ blockerId, userId, createdAt: now })
    .onConflict(clash => clash.doNothing())
    .execute();
  for (const service of await findServices(write, parties)) {
    if (accessLevel(service, write.now) === 'none') continue;
    await write.db
      .updateTable('services')
      .set({ revokedAt: now })
      .where('id', '=', service.id)
      .execute();
    await endService(write, service);
    announceService(write, service);
  }
}

export const block = (context: Context, account: Account, userId: string) =>
  transact(context, async write =>
    keepApart(write, account.id, await lockParties(write, account, userId)),
  );

/** The two can be matched again. What the block ended stays ended. */
export const unblock = (context: Context, account: Account, userId: string) =>
  transact(context, async ({ db }) => {
    await db
      .deleteFrom('blocks')
      .where(({ and }) => and({ blockerId: account.id, userId }))
      .execute();
  });
