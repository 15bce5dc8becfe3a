import type { Role, SignedIn } from '@lookbook/core/api/accounts';
import type { Db } from '../database/tables';
import { publish, type Write } from '../database/transaction';
import { hashSecret, newToken } from '../secrets';
import { getUser } from './users';

/** Who is calling, and through which session. */
export interface Account {
  id: string;
  role: Role;
  displayName: string;
  tokenHash: string;
}

export const findAccount = (db: Db, tokenHash: string): Promise<Account | undefined> =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'role', 'displayName', 'tokenHash'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();

export async function startSession(write: Write, userId: string): Promise<SignedIn> {
  const user = await getUser(write, userId);
  const token = newToken();
  await write.db
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, createdAt: write.now.toISOString() })
    .execute();
  return { token, user };
}

/** Ends one session if its hash is given, and otherwise all of the user's. */
export async function endSessions(write: Write, userId: string, tokenHash?: string) {
  const all = write.db.deleteFrom('sessions').where('userId', '=', userId);
  await (tokenHash ? all.where('tokenHash', '=', tokenHash) : all).execute();
  publish(write, { type: 'sessions_ended', userIds: [userId] });
}
