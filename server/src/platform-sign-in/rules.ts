import type { SignedIn } from '@lookbook/core/api/accounts';
import type { NewPlatformUser, Provider } from '@lookbook/core/api/platform-sign-in';
import { lockCaller } from '../accounts/lock';
import { startSession } from '../accounts/sessions';
import { createUser } from '../accounts/users';
import type { Context } from '../context';
import { transact, type Write } from '../database/transaction';
import { conflict } from '../refusal';

/** A platform account is this pair alone. It is never merged with another account by email. */
interface Identity {
  provider: Provider;
  subject: string;
}

async function register(write: Write, identity: Identity, newUser?: NewPlatformUser) {
  if (!newUser) throw conflict('role_needed', 'Choose a name and a role to finish signing up.');
  const userId = await createUser(write, newUser);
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
    const known = await write.db
      .selectFrom('platformIdentities')
      .select('userId')
      .where(({ and }) => and(identity))
      .executeTakeFirst();
    if (known) await lockCaller(write, known.userId);
    return startSession(write, known?.userId ?? (await register(write, identity, newUser)));
  });
