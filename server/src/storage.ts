import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from './database/database';
import { hasSqliteFile, openSqlite } from './database/sqlite';
import type { BlobStore } from './media/blob-store';
import { diskBlobStore } from './media/disk-blob-store';
import { s3BlobStore, type S3Settings } from './media/s3-blob-store';

export interface StorageOptions {
  dataDir: string;
  /** PostgreSQL, in place of a SQLite file in the data folder. */
  databaseUrl?: string;
  /** A bucket for the images, in place of the data folder. */
  s3?: S3Settings;
}

export interface Storage {
  database: Database;
  blobs: BlobStore;
  dataDir: string;
}

export const incomingFolder = (dataDir: string): string => join(dataDir, 'incoming');

export async function createDataFolder(dataDir: string): Promise<void> {
  await mkdir(incomingFolder(dataDir), { recursive: true, mode: 0o700 });
}

export const openBlobs = async ({ dataDir, s3 }: StorageOptions): Promise<BlobStore> =>
  s3 ? s3BlobStore(s3) : diskBlobStore(join(dataDir, 'images'));

async function open(options: StorageOptions): Promise<Storage> {
  const { dataDir, databaseUrl } = options;
  const blobs = await openBlobs(options);
  if (!databaseUrl) return { dataDir, blobs, database: openSqlite(dataDir) };
  const { openPostgres } = await import('./database/postgres');
  return { dataDir, blobs, database: await openPostgres(databaseUrl) };
}

/** The records and the images as they are, or an empty place for them. Nothing is migrated. */
export async function openStorage(options: StorageOptions): Promise<Storage> {
  await createDataFolder(options.dataDir);
  return open(options);
}

/** Creates nothing, so that a command run in the wrong place cannot start a second installation. */
export async function openExistingStorage(options: StorageOptions): Promise<Storage> {
  const { dataDir, databaseUrl } = options;
  if (databaseUrl || hasSqliteFile(dataDir)) {
    const storage = await open(options);
    if ((await storage.database.tableNames()).includes('installation')) return storage;
    await storage.database.db.destroy();
  }
  const place = databaseUrl
    ? 'the database at DATABASE_URL. Check that setting'
    : `${dataDir}. Name its folder with --data`;
  throw new Error(`No Lookbook data in ${place}, or start anew with "lookbook serve".`);
}
