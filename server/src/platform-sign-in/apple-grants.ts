/**
 * Apple asks that deleting an account also ends what the person granted to the app. A grant is
 * loose while no account holds it: before sign-up is finished, and after deletion.
 */
import { daysAfter } from '@lookbook/core/dates';
import { type Context, reading, type Scope } from '../context';
import type { Tables } from '../database/tables';
import type { Write } from '../database/transaction';
import { hashSecret } from '../secrets';
import { appleApi } from './apple-api';

const DAYS_TO_SIGN_UP = 1;
const DAYS_OF_TRYING = 29;

async function holdLoose({ db, now }: Scope, grant: Omit<Tables['looseGrants'], 'expiresAt'>) {
  const row = { ...grant, expiresAt: daysAfter(now, DAYS_OF_TRYING) };
  await db
    .insertInto('looseGrants')
    .values(row)
    .onConflict(clash => clash.column('subjectHash').doUpdateSet(row))
    .execute();
}

/** Trades the code at once, since choosing a role can take longer than it lasts. */
export async function receiveGrant(context: Context, subject: string, code: string) {
  const apple = appleApi(context);
  const known = { subjectHash: hashSecret(subject), codeHash: hashSecret(code) };
  const traded = context.db
    .selectFrom('looseGrants')
    .selectAll()
    .where(({ and }) => and(known));
  if (!apple || (await traded.executeTakeFirst())) return;
  const refreshToken = await apple.trade(subject, code);
  const revokeAt = daysAfter(context.now(), DAYS_TO_SIGN_UP);
  await holdLoose(reading(context), { ...known, refreshToken, revokeAt });
}

/** Also calls off a revocation that still waits, which would end the new account's grant too. */
export async function adoptGrant({ db }: Scope, subject: string): Promise<void> {
  const loose = await db
    .deleteFrom('looseGrants')
    .where('subjectHash', '=', hashSecret(subject))
    .returning('refreshToken')
    .executeTakeFirst();
  if (!loose) return;
  await db
    .updateTable('platformIdentities')
    .set(loose)
    .where(({ and }) => and({ provider: 'apple', subject }))
    .execute();
}

export async function releaseGrantOf(write: Write, userId: string): Promise<void> {
  const identity = await write.db
    .selectFrom('platformIdentities')
    .select(['subject', 'refreshToken'])
    .where(({ and }) => and({ provider: 'apple', userId }))
    .executeTakeFirst();
  if (!identity?.refreshToken) return;
  await holdLoose(write, {
    subjectHash: hashSecret(identity.subject),
    codeHash: null,
    refreshToken: identity.refreshToken,
    revokeAt: write.now.toISOString(),
  });
}

/** One that fails stays for the next job. */
export async function revokeLooseGrants(context: Context): Promise<void> {
  const { db } = context;
  const apple = appleApi(context);
  if (!apple) return;
  const due = db.selectFrom('looseGrants').where('revokeAt', '<=', context.now().toISOString());
  const revoke = async ({ refreshToken }: { refreshToken: string }) => {
    await apple.revoke(refreshToken);
    await db.deleteFrom('looseGrants').where('refreshToken', '=', refreshToken).execute();
  };
  const grants = await due.select('refreshToken').execute();
  await Promise.all(
    grants.map(grant => revoke(grant).catch((error: unknown) => context.log.error(error))),
  );
}
