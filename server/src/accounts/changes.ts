import type { AccountChanges, User } from '@lookbook/core/api/accounts';
import type { Context } from '../context';
import { nudge, transact, type Write } from '../database/transaction';
import { renameAuthor } from '../looks/authors';
import { servicesOf } from '../styling/queries';
import { lockCaller, lockUser } from './lock';
import type { Account } from './sessions';
import { emailTaken, findUserBy, getUser } from './users';

/** Locks a user and, for a stylist, every client whose data names them. */
export async function lockWithClients(write: Write, account: Pick<Account, 'id' | 'role'>) {
  await lockCaller(write, account.id);
  if (account.role !== 'stylist') return;
  const clientIds = (await servicesOf(write, account)).map(service => service.clientId);
  for (const clientId of new Set(clientIds.sort())) await lockUser(write, clientId);
}

export const changeAccount = (context: Context, account: Account, changes: AccountChanges) =>
  transact(context, async (write): Promise<User> => {
    await lockWithClients(write, account);
    const user = await getUser(write, account.id);
    const { displayName = user.displayName, units = user.units } = changes;
    await write.db
      .updateTable('users')
      .set({ displayName, units })
      .where('id', '=', account.id)
      .execute();
    if (displayName !== user.displayName) await renameAuthor(write, account.id, displayName);
    nudge(write, [account.id], { type: 'account_changed' });
    return { ...user, displayName, units };
  });

/** Also for the operator, who needs no password. A reset code made for the old address goes. */
export const setEmail = (context: Context, userId: string, email: string) =>
  transact(context, async (write): Promise<User> => {
    await lockCaller(write, userId);
    const holder = await findUserBy(write.db, 'email', email);
    if (holder && holder.id !== userId) throw emailTaken();
    await write.db.updateTable('users').set({ email }).where('id', '=', userId).execute();
    await write.db.deleteFrom('resetCodes').where('userId', '=', userId).execute();
    nudge(write, [userId], { type: 'account_changed' });
    return getUser(write, userId);
  });
