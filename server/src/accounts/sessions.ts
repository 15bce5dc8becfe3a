import type { Role, SignedIn } from '@lookbook/core/api/accounts';
import { daysAfter, msAfter } from '@lookbook/core/dates';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { publish, transact, type Write } from '../database/transaction';
import { Refusal } from '../refusal';
import { hashSecret, newToken } from '../secrets';
import { getUser } from './users';

export const IDLE_DAYS = 180;
/** A use is recorded this often at most, so that reading does not become writing. */
const USE_RECORDED_EVERY_MS = 3_600_000;
const CONFIRMED_FOR_MS = 10 * 60_000;

/** Who is calling, and through which session. */
export interface Account {
  id: string;
  role: Role;
  displayName: string;
  tokenHash: string;
}

const selectAccount = (db: Db, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'role', 'displayName', 'tokenHash'])
    .where('tokenHash', '=', tokenHash);

/** For a socket that has authenticated: whether its session has been ended since. */
export const findAccount = (db: Db, tokenHash: string): Promise<Account | undefined> =>
  selectAccount(db, tokenHash).executeTakeFirst();

/** Who holds this token, unless it has ended or lain unused too long. Counts as a use. */
export async function authenticate(context: Context, token: string): Promise<Account | undefined> {
  const now = context.now();
  const session = await selectAccount(context.db, hashSecret(token))
    .select('lastUsedAt')
    .where('lastUsedAt', '>', daysAfter(now, -IDLE_DAYS))
    .executeTakeFirst();
  if (!session) return undefined;
  const { lastUsedAt, ...account } = session;
  if (lastUsedAt < msAfter(now, -USE_RECORDED_EVERY_MS)) {
    await context.db
      .updateTable('sessions')
      .set({ lastUsedAt: now.toISOString() })
      .where('tokenHash', '=', account.tokenHash)
      .execute()
      // A full disk must not stop anybody from reading.
      .catch((error: unknown) => context.log.error(error));
  }
  return account;
}

/** The password or the provider has just vouched for this session again. */
export async function markConfirmed({ db, now }: Context, { tokenHash }: Account): Promise<void> {
  const confirmedAt = now().toISOString();
  await db
    .updateTable('sessions')
    .set({ confirmedAt })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function requireConfirmed({ db, now }: Context, { tokenHash }: Account) {
  const recent = await selectAccount(db, tokenHash)
    .where('confirmedAt', '>=', msAfter(now(), -CONFIRMED_FOR_MS))
    .executeTakeFirst();
  if (recent) return;
  throw new Refusal(403, 'confirmation_needed', 'Sign in again, or confirm your password, first.');
}

export async function startSession(write: Write, userId: string): Promise<SignedIn> {
  const user = await getUser(write, userId);
  const token = newToken();
  const createdAt = write.now.toISOString();
  const times = { createdAt, lastUsedAt: createdAt, confirmedAt: createdAt };
  await write.db
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, ...times })
    .execute();
  return { token, user };
}

/** Ends one session if its hash is given, and otherwise all of the user's. */
export async function endSessions(write: Write, userId: string, tokenHash?: string) {
  const all = write.db.deleteFrom('sessions').where('userId', '=', userId);
  await (tokenHash ? all.where('tokenHash', '=', tokenHash) : all).execute();
  publish(write, { type: 'sessions_ended', userIds: [userId] });
}

/** For a device that has signed out, and has kept only the token's hash. */
export const revokeSession = (context: Context, tokenHash: string) =>
  transact(context, async write => {
    const account = await findAccount(write.db, tokenHash);
    if (account) await endSessions(write, account.id, tokenHash);
  });

export async function forgetIdleSessions({ db, now }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', daysAfter(now(), -IDLE_DAYS)).execute();
}
