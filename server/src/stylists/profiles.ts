import type { ProfileChanges, StylistCard, StylistProfile } from '@lookbook/core/api/stylists';
import { distinctNames } from '@lookbook/core/text';
import { requireRole } from '../access';
import { lockCaller } from '../accounts/lock';
import type { Account } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { nudge, transact } from '../database/transaction';
import { API_PREFIX } from '../http/routes';
import { attachImage, discardImages } from '../images/attachments';
import { signedOut } from '../refusal';

/** Every stylist's profile, or only those of the given users. */
export async function findProfiles(db: Db, userIds?: string[]): Promise<StylistProfile[]> {
  if (userIds?.length === 0) return [];
  const rows = await db
    .selectFrom('stylistProfiles')
    .innerJoin('users', 'users.id', 'stylistProfiles.userId')
    .leftJoin('quizResponses', 'quizResponses.userId', 'users.id')
    .selectAll('stylistProfiles')
    .select(['displayName', 'vector'])
    .where('users.id', 'in', userIds ?? db.selectFrom('stylistProfiles').select('userId'))
    .orderBy('users.createdAt')
    .orderBy('users.id')
    .execute();
  return rows.map(({ vector, ...row }) => ({
    ...row,
    specialties: JSON.parse(row.specialties) as string[],
    photoUrl: row.photoKey && `${API_PREFIX}/images/${row.photoKey}`,
    available: row.available === 1,
    quizVector: vector === null ? null : (JSON.parse(vector) as number[]),
  }));
}

export function toCard(profile: StylistProfile): StylistCard {
  const { userId, displayName, bio, specialties, photoKey, photoUrl, available } = profile;
  const { priceCents, currency, looksPromised } = profile;
  const terms = { priceCents, currency, looksPromised };
  return { userId, displayName, bio, specialties, photoKey, photoUrl, available, ...terms };
}

export async function ownProfile(db: Db, account: Account): Promise<StylistProfile> {
  requireRole(account, 'stylist');
  const [profile] = await findProfiles(db, [account.id]);
  if (!profile) throw signedOut();
  return profile;
}

export const changeProfile = (context: Context, account: Account, changes: ProfileChanges) =>
  transact(context, async write => {
    await lockCaller(write, account.id);
    const before = await ownProfile(write.db, account);
    const { bio, specialties, photoKey, available } = { ...before, ...changes };
    if (photoKey !== before.photoKey) {
      const holder = { kind: 'profile', id: account.id } as const;
      if (photoKey) await attachImage(write, account.id, photoKey, holder);
      if (before.photoKey) await discardImages(write, [before.photoKey]);
    }
    await write.db
      .updateTable('stylistProfiles')
      .set({
        bio,
        specialties: JSON.stringify(distinctNames(specialties)),
        photoKey,
        available: available ? 1 : 0,
      })
      .where('userId', '=', account.id)
      .execute();
    nudge(write, [account.id], { type: 'account_changed' });
    return ownProfile(write.db, account);
  });
