import type { AccountChanges, User } from '@lookbook/core/api/accounts';
import type { Context } from '../context';
import { nudge, transact, type Write } from '../database/transaction';
import { discardImagesOf } from '../images/attachments';
import { renameAuthor } from '../looks/authors';
import { announceService, endService, servicesOf } from '../styling/queries';
import { lockCaller, lockUser } from './lock';
import { type Account, endSessions } from './sessions';
import { getUser } from './users';

/** Locks a user and, for a stylist, every client whose data names them. */
async function lockWithClients(write: Write, account: Account) {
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

/** Erases the rows at once. The image files, unreachable from then on, go with the next job. */
export async function deleteAccount(context: Context, account: Account): Promise<void> {
  for (const hook of context.beforeAccountDeletion) {
    await hook(account.id).catch((error: unknown) => context.log.error(error));
  }
  await transact(context, async write => {
    await lockWithClients(write, account);
    await endSessions(write, account.id);
    for (const service of await servicesOf(write, account)) {
      await endService(write, service);
      announceService(write, service);
    }
    await renameAuthor(write, account.id, null);
    await discardImagesOf(write, account.id);
    await write.db.deleteFrom('users').where('id', '=', account.id).execute();
  });
}
