import type { Role } from '@lookbook/core/api/accounts';
import { daysAfter } from '@lookbook/core/dates';
import type { Context } from '../context';
import type { ServiceTerms } from '../database/tables';
import type { Write } from '../database/transaction';
import { invalid } from '../refusal';
import { hashCode, newCode } from '../secrets';

const INVITE_DAYS = 14;

const NO_TERMS: ServiceTerms = { priceCents: 0, currency: '', looksPromised: 0 };

/** A stylist's invite has terms, and a client's has none. The code is stored only as a hash. */
export async function createInvite({ db, now }: Context, terms?: ServiceTerms): Promise<string> {
  const code = newCode();
  const expiresAt = daysAfter(now(), INVITE_DAYS);
  const role = terms ? 'stylist' : 'client';
  await db
    .insertInto('invites')
    .values({ ...(terms ?? NO_TERMS), role, codeHash: hashCode(code), expiresAt })
    .execute();
  return code;
}

const CODE_NEEDED: Record<Role, string> = {
  client: 'This server takes new accounts by invite. Enter your code.',
  stylist: 'Stylists need an invite code.',
};

/** Uses the invite up, and gives a new stylist a profile on its terms. */
export async function redeemInvite(write: Write, userId: string, role: Role, code?: string | null) {
  if (!code) throw invalid(CODE_NEEDED[role], 'inviteCode');
  const invite = await write.db
    .deleteFrom('invites')
    .where('codeHash', '=', hashCode(code))
    .where('expiresAt', '>', write.now.toISOString())
    .returning(['role', 'priceCents', 'currency', 'looksPromised'])
    .executeTakeFirst();
  if (!invite) throw invalid('That invite code is wrong, used or expired.', 'inviteCode');
  const { role: invited, ...terms } = invite;
  if (invited !== role) throw invalid(`That invite code is for a ${invited}.`, 'inviteCode');
  if (role === 'client') return;
  await write.db
    .insertInto('stylistProfiles')
    .values({ ...terms, userId, bio: '', specialties: '[]', photoKey: null, available: 1 })
    .execute();
}
