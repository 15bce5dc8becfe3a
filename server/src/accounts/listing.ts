import type { Db } from '../database/tables';
import { storedBytes } from '../images/quota';

/** For the operator, longest-standing first. An account that is being erased has no lookbook. */
export const listAccounts = (db: Db) =>
  db
    .selectFrom('users')
    .innerJoin('lookbooks', 'lookbooks.ownerId', 'users.id')
    .select(['users.id', 'email', 'role', 'displayName', 'users.createdAt'])
    .select(({ selectFrom, ref }) => [
      selectFrom('looks')
        .whereRef('looks.ownerId', '=', 'users.id')
        .select(({ fn }) => fn.countAll<number | string>().as('count'))
        .as('looks'),
      selectFrom('sessions')
        .whereRef('sessions.userId', '=', 'users.id')
        .select(({ fn }) => fn.max('lastUsedAt').as('latest'))
        .as('lastUsedAt'),
      storedBytes(db, ref('users.id')).as('bytes'),
    ])
    .orderBy('users.createdAt')
    .orderBy('users.id')
    .execute();

export type ListedAccount = Awaited<ReturnType<typeof listAccounts>>[number];
