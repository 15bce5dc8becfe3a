import type {
  ChangePassword,
  ResetPassword,
  SignedIn,
  SignIn,
  SignUp,
} from '@lookbook/core/api/accounts';
import { daysAfter } from '@lookbook/core/dates';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { transact, type Write } from '../database/transaction';
import { invalid, notFound, Refusal } from '../refusal';
import { hashCode, newCode } from '../secrets';
import { lockCaller, lockUser } from './lock';
import { endSessions, startSession } from './sessions';
import { createUser, findUserBy, findUserByEmail } from './users';

const RESET_CODE_DAYS = 1;

/** Argon2id shares Node's four threads with photos and files, so it never takes them all. */
const hashingTurn = pLimit(2);

// Keyboards differ in how they compose an accent.
const hashPassword = (password: string) => hashingTurn(() => hash(password.normalize()));

/** Takes as long without a stored hash, so that timing does not tell who has an account. */
const matches = (password: string, passwordHash: string | null | undefined) =>
  passwordHash
    ? hashingTurn(() => verify(passwordHash, password.normalize()))
    : hashPassword(password).then(() => false);

export async function signUp(context: Context, { password, ...user }: SignUp): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return transact(context, async write =>
    startSession(write, await createUser(write, { ...user, passwordHash }, context.policy.signUp)),
  );
}

export async function signIn(context: Context, { email, password }: SignIn): Promise<SignedIn> {
  const wrong = new Refusal(401, 'wrong_credentials', 'That email or password is not right.');
  const user = await findUserByEmail(context.db, email);
  if (!(await matches(password, user?.passwordHash)) || !user) throw wrong;
  return transact(context, async write => {
    await lockUser(write, user.id);
    // The password may have been changed while it was being checked.
    const current = await findUserBy(write.db, 'id', user.id);
    if (current?.passwordHash !== user.passwordHash) throw wrong;
    return startSession(write, user.id);
  });
}

async function replacePassword(write: Write, userId: string, passwordHash: string) {
  const password = { passwordHash, passwordChangedAt: write.now.toISOString() };
  await write.db.updateTable('users').set(password).where('id', '=', userId).execute();
  await write.db.deleteFrom('resetCodes').where('userId', '=', userId).execute();
  await endSessions(write, userId);
  return startSession(write, userId);
}

export async function requirePassword(
  { db }: Context,
  userId: string,
  password: string,
  field = 'password',
) {
  const user = await findUserBy(db, 'id', userId);
  if (await matches(password, user?.passwordHash)) return;
  throw new Refusal(403, 'wrong_password', 'That is not your current password.', { field });
}

export async function changePassword(context: Context, userId: string, change: ChangePassword) {
  await requirePassword(context, userId, change.currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(change.newPassword);
  return transact(context, async write => {
    await lockCaller(write, userId);
    return replacePassword(write, userId, passwordHash);
  });
}

/** For the operator to pass on. It replaces any earlier code and works once, within a day. */
export async function issueResetCode(context: Context, email: string): Promise<string> {
  const user = await findUserByEmail(context.db, email);
  if (!user) throw notFound('account');
  const code = newCode();
  const issued = { codeHash: hashCode(code), expiresAt: daysAfter(context.now(), RESET_CODE_DAYS) };
  await context.db
    .insertInto('resetCodes')
    .values({ userId: user.id, ...issued })
    .onConflict(clash => clash.column('userId').doUpdateSet(issued))
    .execute();
  return code;
}

export async function resetPassword(context: Context, reset: ResetPassword): Promise<SignedIn> {
  const wrong = invalid('That code is wrong or has expired.', 'code');
  const passwordHash = await hashPassword(reset.newPassword);
  return transact(context, async write => {
    const user = await findUserByEmail(write.db, reset.email);
    if (!user) throw wrong;
    await lockUser(write, user.id);
    const issued = await write.db
      .selectFrom('resetCodes')
      .select('userId')
      .where('userId', '=', user.id)
      .where('codeHash', '=', hashCode(reset.code))
      .where('expiresAt', '>', write.now.toISOString())
      .executeTakeFirst();
    if (!issued) throw wrong;
    return replacePassword(write, user.id, passwordHash);
  });
}
