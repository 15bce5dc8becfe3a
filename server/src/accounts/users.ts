import { randomUUID } from 'node:crypto';
import type { Role, User } from '@lookbook/core/api/accounts';
import { tidyEmail } from '@lookbook/core/email';
import type { Policy, Scope } from '../context';
import type { Db } from '../database/tables';
import type { Write } from '../database/transaction';
import { conflict, signedOut } from '../refusal';
import { linkedService } from '../styling/queries';
import { redeemInvite } from '../stylists/invites';

/** A platform account has neither email nor password. */
export interface NewUser {
  role: Role;
  displayName: string;
  email?: string;
  passwordHash?: string;
  inviteCode?: string | null;
}

export const emailTaken = () =>
  conflict('email_taken', 'That email address already has an account.', { field: 'email' });

/** Returns the new user's id. A stylist uses up an invite, as all do where sign-up is by invite. */
export async function createUser(
  write: Write,
  user: NewUser,
  signUp?: Policy['signUp'],
): Promise<string> {
  const { role, displayName, email = null, passwordHash = null } = user;
  const id = randomUUID();
  const createdAt = write.now.toISOString();
  const created = await write.db
    .insertInto('users')
    .values({ id, role, displayName, email, passwordHash, units: 'metric', createdAt })
    .onConflict(clash => clash.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw emailTaken();
  await write.db
    .insertInto('lookbooks')
    .values({ ownerId: id, position: 0, changedAt: createdAt })
    .execute();
  if (role === 'stylist' || signUp === 'invite')
    await redeemInvite(write, id, role, user.inviteCode);
  return id;
}

export const findUserBy = (db: Db, column: 'id' | 'email', value: string) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

/** As typed comes first: an address from version 0.1 may differ from another's only by its spelling. */
export const spellingsOf = (typed: string) =>
  [typed.trim().toLowerCase(), tidyEmail(typed)] as const;

export async function findUserByEmail(db: Db, typed: string) {
  const [asTyped, tidy] = spellingsOf(typed);
  return (await findUserBy(db, 'email', asTyped)) ?? findUserBy(db, 'email', tidy);
}

export async function getUser(scope: Scope, id: string): Promise<User> {
  const row = await findUserBy(scope.db, 'id', id);
  if (!row) throw signedOut();
  const { passwordHash, passwordChangedAt, ...user } = row;
  const linkedStylistId = (await linkedService(scope, id))?.stylistId ?? null;
  return { ...user, hasPassword: passwordHash !== null, linkedStylistId };
}
