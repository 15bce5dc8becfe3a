// A restore must not let anybody back in who has been shut out since the backup was made.
import type { Db } from '../database/tables';
import { noteDeletionsAndBlocks } from './deletions';

/** Reads from the data about to be replaced. Resolves with how to apply it to the restored data. */
export async function noteRevocations(old: Db): Promise<(db: Db) => Promise<void>> {
  const installation = await old.selectFrom('installation').select('id').executeTakeFirstOrThrow();
  const passwords = await old
    .selectFrom('users')
    .select(['id', 'passwordHash', 'passwordChangedAt'])
    .execute();
  const invites = await old.selectFrom('invites').select('codeHash').execute();
  const deleteAndBlockAgain = await noteDeletionsAndBlocks(old);

  // The data may be older than the backup, as after a machine was rolled back.
  async function keepLaterPasswords(db: Db) {
    for (const { id, ...password } of passwords) {
      await db
        .updateTable('users')
        .set(password)
        .where('id', '=', id)
        .where(({ eb, or }) =>
          or([
            eb('passwordChangedAt', 'is', null),
            eb('passwordChangedAt', '<', password.passwordChangedAt),
          ]),
        )
        .execute();
    }
  }

  async function dropUsedInvites(db: Db) {
    const { id } = await db.selectFrom('installation').select('id').executeTakeFirstOrThrow();
    if (id !== installation.id) return;
    const unused = new Set(invites.map(invite => invite.codeHash));
    for (const { codeHash } of await db.selectFrom('invites').select('codeHash').execute()) {
      if (!unused.has(codeHash))
        await db.deleteFrom('invites').where('codeHash', '=', codeHash).execute();
    }
  }

  return async db => {
    await deleteAndBlockAgain(db);
    await db.deleteFrom('sessions').execute();
    await db.deleteFrom('resetCodes').execute();
    await keepLaterPasswords(db);
    await dropUsedInvites(db);
  };
}
