import { sql } from 'kysely';
import type { Row } from '../database/database';
import { newEpoch } from '../database/epoch';
import { migrate, MIGRATIONS_TABLE } from '../database/migrate';
import { type Db, TABLE_NAMES } from '../database/tables';
import type { BlobStore } from '../media/blob-store';
import { openStorage, type StorageOptions } from '../storage';
import { checkBackup, readEntries } from './format';

export interface RestoreOptions {
  /** Whether data that is already there may be replaced. */
  force?: boolean;
  signal?: AbortSignal;
}

async function requireEmpty(db: Db): Promise<void> {
  for (const table of ['users', 'invites', 'forecasts'] as const) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      throw new Error('There is data here already. Add --force to replace all of it.');
    }
  }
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

/** The files of replaced images are left to the sweep, which a crash cannot make forget them. */
async function discardingOldImages(db: Db, replace: () => Promise<void>): Promise<void> {
  await sql`create temporary table replaced as select "key", "createdAt" from images`.execute(db);
  await replace();
  await sql`
    insert into images ("key", state, "createdAt")
    select "key", 'discarded', "createdAt" from replaced where true
    on conflict do nothing`.execute(db);
  await db.schema.dropTable('replaced').execute();
}

/** An image never changes under its name, so adding files does the old data no harm. */
function undoableStore(blobs: BlobStore) {
  const added: string[] = [];
  return {
    async put(name: string, bytes: Buffer) {
      const existing = await blobs.get(name);
      if (!existing) added.push(name);
      if (!existing?.equals(bytes)) await blobs.put(name, bytes);
    },
    async undo() {
      for (const name of added) await blobs.remove(name);
    },
  };
}

/** Loads a backup in one transaction, so a failure or a crash leaves the old data as it was. */
export async function restore(target: StorageOptions, path: string, options: RestoreOptions = {}) {
  const version = await checkBackup(path);
  const { database, blobs } = await openStorage(target);
  const images = undoableStore(blobs);

  async function load(db: Db) {
    await startOver(db, version);
    for await (const entry of readEntries(path)) {
      options.signal?.throwIfAborted();
      if (entry.type === 'image') await images.put(entry.name, Buffer.from(entry.base64, 'base64'));
      if (entry.type === 'rows') await insertRows(db, entry.table, entry.rows);
    }
    await migrate(db);
    await db.updateTable('installation').set({ epoch: newEpoch() }).execute();
  }

  await database
    .takeOver(async db => {
      await migrate(db);
      if (!options.force) await requireEmpty(db);
      await discardingOldImages(db, () => load(db)).catch(async (error: unknown) => {
        // The first failure is the one to report.
        await images.undo().catch(() => {});
        throw error;
      });
    })
    .finally(() => database.db.destroy());
}
