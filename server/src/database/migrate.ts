import { type Migration, sql } from 'kysely';
import * as accounts from './migrations/01-accounts';
import * as images from './migrations/02-images';
import * as lookbooks from './migrations/03-lookbooks';
import * as stylists from './migrations/04-stylists';
import * as chat from './migrations/05-chat';
import * as forecasts from './migrations/06-forecasts';
import * as platformIdentities from './migrations/07-platform-identities';
import * as backups from './migrations/08-backups';
import * as recordTypes from './migrations/09-record-types';
import * as restores from './migrations/10-restores';
import * as accountLimits from './migrations/11-accounts';
import * as safety from './migrations/12-safety';
import * as recognition from './migrations/13-recognition';
import * as namesAndPrices from './migrations/14-names-and-prices';
import * as serviceThreads from './migrations/15-service-threads';
import * as plans from './migrations/16-plans';
import * as pieceDetails from './migrations/17-piece-details';
import * as unseenInEmails from './migrations/18-unseen-in-emails';
import * as fewerIndexes from './migrations/19-fewer-indexes';
import * as notedWears from './migrations/20-noted-wears';
import type { Db } from './tables';

/** Only ever added to: old data and old backups are brought up to date by these very steps. */
const MIGRATIONS: Record<string, Migration> = {
  '01-accounts': accounts,
  '02-images': images,
  '03-lookbooks': lookbooks,
  '04-stylists': stylists,
  '05-chat': chat,
  '06-forecasts': forecasts,
  '07-platform-identities': platformIdentities,
  '08-backups': backups,
  '09-record-types': recordTypes,
  '10-restores': restores,
  '11-accounts': accountLimits,
  '12-safety': safety,
  '13-recognition': recognition,
  '14-names-and-prices': namesAndPrices,
  '15-service-threads': serviceThreads,
  '16-plans': plans,
  '17-piece-details': pieceDetails,
  '18-unseen-in-emails': unseenInEmails,
  '19-fewer-indexes': fewerIndexes,
  '20-noted-wears': notedWears,
};

/** Each version of the schema is named after its last step. Oldest first. */
export const SCHEMA_VERSIONS = Object.keys(MIGRATIONS);

/** Kysely's own name, which its introspection leaves out. */
export const MIGRATIONS_TABLE = 'kysely_migration';

export const fromNewerVersion = (subject: string) =>
  new Error(`${subject} comes from a newer version of Lookbook. Upgrade Lookbook to open it.`);

function requireKnown(applied: string[]): void {
  if (applied.some(name => !SCHEMA_VERSIONS.includes(name))) throw fromNewerVersion('This data');
}

/** The version that these steps have led to. */
export function versionOf(applied: string[]): string {
  requireKnown(applied);
  return SCHEMA_VERSIONS.findLast(name => applied.includes(name)) ?? '';
}

/**
 * Brings the schema up to a version, inside the caller's transaction. Kysely's Migrator insists on
 * a transaction of its own, and a restore has to migrate, load and migrate again in one.
 */
export async function migrate(db: Db, version = SCHEMA_VERSIONS.at(-1)): Promise<void> {
  const table = sql.table(MIGRATIONS_TABLE);
  await sql`create table if not exists ${table} (name text primary key, timestamp text not null)`.execute(
    db,
  );
  const { rows } = await sql<{ name: string }>`select name from ${table}`.execute(db);
  const applied = rows.map(row => row.name);
  requireKnown(applied);

  for (const [name, migration] of Object.entries(MIGRATIONS)) {
    if (!applied.includes(name)) {
      await migration.up(db);
      await sql`insert into ${table} values (${name}, ${new Date().toISOString()})`.execute(db);
    }
    if (name === version) return;
  }
}
