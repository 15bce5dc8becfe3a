import { daysAfter } from '@lookbook/core/dates';
import type { Context } from '../context';
import type { ServiceTerms } from '../database/tables';
import type { Write } from '../database/transaction';
import { invalid } from '../refusal';
import { hashCode, newCode } from '../secrets';

const INVITE_DAYS = 14;

/** Returns the code, which is stored only as a hash. */
export async function createInvite({ db, now }: Context, terms: ServiceTerms): Promise<string> {
  const code = newCode();
  await db
    .insertInto('invites')
    .values({ ...terms, codeHash: hashCode(code), expiresAt: daysAfter(now(), INVITE_DAYS) })
    .execute();
  return code;
}

/** Uses the invite up, and gives the new stylist a profile on its terms. */
export async function redeemInvite(write: Write, userId: string, code?: string | null) {
  if (!code) throw invalid('Stylists need an invite code.', 'inviteCode');
  const terms = await write.db
    .deleteFrom('invites')
    .where('codeHash', '=', hashCode(code))
    .where('expiresAt', '>', write.now.toISOString())
    .returning(['priceCents', 'currency', 'looksPromised'])
    .executeTakeFirst();
  if (!terms) throw invalid('That invite code is wrong, used or expired.', 'inviteCode');
  await write.db
    .insertInto('stylistProfiles')
    .values({ ...terms, userId, bio: '', specialties: '[]', photoKey: null, available: 1 })
    .execute();
}
