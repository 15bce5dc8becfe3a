import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from './database/database';
import { openSqlite } from './database/sqlite';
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
}

/** The records and the images, as they are: nothing is migrated. */
export async function openStorage({ dataDir, databaseUrl, s3 }: StorageOptions): Promise<Storage> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const blobs = await (s3 ? s3BlobStore(s3) : diskBlobStore(join(dataDir, 'images')));
  if (!databaseUrl) return { blobs, database: openSqlite(dataDir) };
  const { openPostgres } = await import('./database/postgres');
  return { blobs, database: await openPostgres(databaseUrl) };
}
