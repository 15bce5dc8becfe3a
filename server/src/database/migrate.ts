import { Migrator, type Migration } from 'kysely';
import * as accounts from './migrations/01-accounts';
import * as images from './migrations/02-images';
import * as lookbooks from './migrations/03-lookbooks';
import * as stylists from './migrations/04-stylists';
import * as chat from './migrations/05-chat';
import * as forecasts from './migrations/06-forecasts';
import * as platformIdentities from './migrations/07-platform-identities';
import type { Db } from './tables';

const MIGRATIONS: Record<string, Migration> = {
  '01-accounts': accounts,
  '02-images': images,
  '03-lookbooks': lookbooks,
  '04-stylists': stylists,
  '05-chat': chat,
  '06-forecasts': forecasts,
  '07-platform-identities': platformIdentities,
};

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
}
