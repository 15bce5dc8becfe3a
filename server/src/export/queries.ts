import type { Account } from '../accounts/sessions';
import { getUser } from '../accounts/users';
import type { Scope } from '../context';
import { blocksBy, reportsBy } from '../safety/queries';
import { findProfiles } from '../stylists/profiles';
import { findQuizResponse } from '../stylists/quiz';

export async function accountRecord(scope: Scope, { id }: Account) {
  const { db } = scope;
  const [stylistProfile = null] = await findProfiles(db, [id]);
  return {
    user: await getUser(scope, id),
    platformIdentities: await db
      .selectFrom('platformIdentities')
      .select(['provider', 'subject'])
      .where('userId', '=', id)
      .execute(),
    stylistProfile,
    reports: await reportsBy(db, id),
    blocks: await blocksBy(db, id),
    quizResponse: (await findQuizResponse(db, id)) ?? null,
  };
}
