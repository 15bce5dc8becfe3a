import { copySqlite, openSqlite } from '../database/sqlite';
import { isDiskUnwritable } from '../disk';
import { openBlobs, openExistingStorage, type Storage, type StorageOptions } from '../storage';
import { withDraft } from './drafts';

/** Opens existing data to be backed up to `path`, without migrating it or needing to write. */
export async function withBackupSource<Result>(
  options: StorageOptions,
  path: string,
  work: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  async function workOn(storage: Storage) {
    const { database } = storage;
    try {
      // This is what keeps a restore out.
      const events = await database.openEvents(console);
      return await work(storage).finally(() => events.close());
    } finally {
      await database.db.destroy();
    }
  }

  const storage = await openExistingStorage(options).catch((error: unknown) => {
    if (options.databaseUrl || !isDiskUnwritable(error)) throw error;
  });
  if (storage) return workOn(storage);

  // Even to read, SQLite needs side files. With no room for them it reads a copy on the other disk.
  const { dataDir } = options;
  return withDraft(dataDir, path, async folder => {
    await copySqlite(dataDir, folder);
    return workOn({ dataDir, blobs: await openBlobs(options), database: openSqlite(folder) });
  });
}
