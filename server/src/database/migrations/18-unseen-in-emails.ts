import { tidyEmail } from '@lookbook/core/email';
import type { Kysely } from 'kysely';

type Db = Kysely<{ users: { email: string; createdAt: string } }>;

/** Addresses lose more unseen characters now. One keeps them only where it would be another's. */
export async function up(db: Db): Promise<void> {
  const users = db.selectFrom('users').select('email').where('email', 'is not', null);
  const stored = (await users.orderBy('createdAt').execute()).map(user => user.email);
  const taken = new Set(stored);
  for (const email of stored) {
    const tidy = tidyEmail(email);
    if (taken.has(tidy) || !/.@./.test(tidy)) continue;
    taken.add(tidy);
    await db.updateTable('users').set({ email: tidy }).where('email', '=', email).execute();
  }
}
