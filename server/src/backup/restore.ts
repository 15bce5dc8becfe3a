import { rm } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Database, Row } from '../database/database';
import { newEpoch } from '../database/epoch';
import { migrate, MIGRATIONS_TABLE } from '../database/migrate';
import { type Db, TABLE_NAMES } from '../database/tables';
import { absentImages } from '../images/absent';
import { sweepImages } from '../images/sweep';
import { openStorage, type Storage, type StorageOptions } from '../storage';
import type { Backup } from './contents';
import { sweepNotedDrafts } from './drafts';
import { readEntries } from './format';
import { saveReplacedData } from './replaced-data';
import { noteRevocations } from './revocations';

export interface RestoreOptions {
  /** Whether data that is already there may be replaced. */
  force?: boolean;
  /** Where that data is saved, if not in the data folder. */
  saveTo?: string;
  signal?: AbortSignal;
}

async function holdsData(database: Database): Promise<boolean> {
  const tables = await database.tableNames();
  for (const table of ['users', 'invites', 'forecasts'] as const) {
    const first = database.db.selectFrom(table).selectAll().limit(1);
    if (tables.includes(table) && (await first.executeTakeFirst())) return true;
  }
  return false;
}

/** Leaves the empty tables of a version of the schema. */
async function startOver(db: Db, version: string): Promise<void> {
  for (const table of [...TABLE_NAMES.toReversed(), MIGRATIONS_TABLE]) {
    await db.schema.dropTable(table).execute();
  }
  await migrate(db, version);
  await db.deleteFrom('installation').execute();
}

/** The rows follow the backup's version of the schema, which today's types do not describe. */
const insertRows = (db: Db, table: string, rows: Row[]) =>
  db.withTables<Record<string, Row>>().insertInto(table).values(rows).execute();

/** Hands the files of these images to the sweep, except those that already have a row. */
async function discardUnknownImages(db: Db, keys: Iterable<string>): Promise<void> {
  const createdAt = new Date().toISOString();
  for (const key of keys) {
    await sql`
      insert into images ("key", state, "createdAt") values (${key}, 'discarded', ${createdAt})
      on conflict do nothing`.execute(db);
  }
}

async function replace(db: Db, { blobs }: Storage, backup: Backup, signal?: AbortSignal) {
  const oldKeys = (await db.selectFrom('images').select('key').execute()).map(row => row.key);
  const applyRevocations = await noteRevocations(db);

  await startOver(db, backup.schema);
  for await (const entry of readEntries(backup.path)) {
    signal?.throwIfAborted();
    if (entry.type === 'rows') await insertRows(db, entry.table, entry.rows);
    if (entry.type !== 'image') continue;
    // An image never changes under its name, so adding files does the old data no harm.
    const bytes = Buffer.from(entry.base64, 'base64');
    if (!(await blobs.get(entry.name))?.equals(bytes)) await blobs.put(entry.name, bytes);
  }
  await migrate(db);

  await applyRevocations(db);
  await discardUnknownImages(db, oldKeys);
  await db
    .updateTable('installation')
    .set({ epoch: newEpoch(), restoredFrom: backup.createdAt })
    .execute();
}

async function load(storage: Storage, backup: Backup, signal?: AbortSignal): Promise<void> {
  const { database, blobs } = storage;
  // Files that are there already may be another database's, as in a move to PostgreSQL.
  const newKeys = await absentImages(blobs, backup.contents.imageKeys);
  // The rows go first, so that a crash never leaves a file which no job knows of.
  await database.changeSchema(async db => {
    await migrate(db);
    await discardUnknownImages(db, newKeys);
  });
  try {
    await database.changeSchema(db => replace(db, storage, backup, signal));
  } catch (error) {
    // The first failure is the one to report.
    await sweepImages({ db: database.db, blobs, now: () => new Date() }).catch(() => {});
    throw error;
  }
}

/**
 * Loads a backup in one transaction, so a failure or a crash leaves the old data as it was.
 * Resolves with the backup of that data, if there was any.
 */
export async function restore(target: StorageOptions, backup: Backup, options: RestoreOptions) {
  const { force, saveTo, signal } = options;
  const storage = await openStorage(target);
  const { database } = storage;

  async function saveAndLoad() {
    await sweepNotedDrafts(storage);
    const occupied = await holdsData(database);
    if (occupied && !force)
      throw new Error('There is data here already. Add --force to replace it.');
    const saved = occupied ? await saveReplacedData(storage, saveTo, signal) : undefined;
    await load(storage, backup, signal).catch(async (error: unknown) => {
      if (saved) await rm(saved.path, { force: true });
      throw error;
    });
    return saved;
  }

  return database.takeOver(saveAndLoad).finally(() => database.db.destroy());
}
