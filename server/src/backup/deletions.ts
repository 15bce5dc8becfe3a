import { deleteAccountAtOnce } from '../accounts/deletion';
import type { Db } from '../database/tables';
import type { Write } from '../database/transaction';
import { keepApart, partiesOf } from '../safety/rules';
import { hashSecret } from '../secrets';

/** Reads from the data about to be replaced. Resolves with how to delete and block the same again. */
export async function noteDeletionsAndBlocks(old: Db): Promise<(db: Db) => Promise<void>> {
  const noted = {
    deletedAccounts: await old.selectFrom('deletedAccounts').selectAll().execute(),
    deletedSignIns: await old.selectFrom('deletedSignIns').selectAll().execute(),
  };
  const blocks = await old.selectFrom('blocks').selectAll().execute();

  return async db => {
    for (const table of ['deletedAccounts', 'deletedSignIns'] as const) {
      for (const row of noted[table]) {
        await db
          .insertInto(table)
          .values(row)
          .onConflict(clash => clash.doNothing())
          .execute();
      }
    }
    // No server runs, so there is nobody to tell; the restore's own sweep erases the images.
    const write: Write = { db, now: new Date(), afterCommit: () => {} };
    const deleted = new Set(noted.deletedAccounts.map(account => account.idHash));
    const users = await db
      .selectFrom('users')
      .innerJoin('lookbooks', 'lookbooks.ownerId', 'users.id')
      .select(['users.id', 'role'])
      .execute();
    const remaining = new Map(users.map(user => [user.id, user]));
    for (const user of users.filter(({ id }) => deleted.has(hashSecret(id)))) {
      await deleteAccountAtOnce(write, user);
      remaining.delete(user.id);
    }
    for (const { blockerId, userId } of blocks) {
      const blocker = remaining.get(blockerId);
      if (blocker && remaining.has(userId))
        await keepApart(write, blockerId, partiesOf(blocker, userId));
    }
  };
}
