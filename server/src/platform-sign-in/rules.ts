import type { SignedIn } from '@lookbook/core/api/accounts';
import type { NewPlatformUser, Provider } from '@lookbook/core/api/platform-sign-in';
import { lockCaller } from '../accounts/lock';
import { startSession } from '../accounts/sessions';
import { createUser } from '../accounts/users';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { transact, type Write } from '../database/transaction';
import { conflict, Refusal } from '../refusal';
import { adoptGrant } from './apple-grants';

/** A platform account is this pair alone. It is never merged with another account by email. */
interface Identity {
  provider: Provider;
  subject: string;
}

const findHolder = (db: Db, identity: Identity) =>
  db
    .selectFrom('platformIdentities')
    .select('userId')
    .where(({ and }) => and(identity))
    .executeTakeFirst();

async function register(
  context: Context,
  write: Write,
  identity: Identity,
  newUser?: NewPlatformUser,
) {
  if (!newUser) throw conflict('role_needed', 'Choose a name and a role to finish signing up.');
  const userId = await createUser(write, newUser, context.policy.signUp);
  await write.db
    .insertInto('platformIdentities')
    .values({ ...identity, userId, refreshToken: null })
    .onConflict(clash => clash.columns(['provider', 'subject']).doNothing())
    .returning('userId')
    .executeTakeFirstOrThrow(() =>
      conflict('just_signed_up', 'That account has just been created. Sign in again.'),
    );
  return userId;
}

/** `newUser` counts only for an identity that has no account yet. */
export const signInAs = (context: Context, identity: Identity, newUser?: NewPlatformUser) =>
  transact(context, async (write): Promise<SignedIn> => {
    const known = await findHolder(write.db, identity);
    if (known) await lockCaller(write, known.userId);
    const userId = known?.userId ?? (await register(context, write, identity, newUser));
    if (identity.provider === 'apple') await adoptGrant(write, identity.subject);
    return startSession(write, userId);
  });

export async function requireOwnIdentity({ db }: Context, userId: string, identity: Identity) {
  if ((await findHolder(db, identity))?.userId === userId) return;
  throw new Refusal(403, 'wrong_identity', 'That is not the sign-in which this account uses.');
}
