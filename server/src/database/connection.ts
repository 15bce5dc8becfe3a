import { closeSync, existsSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, type Driver } from 'kysely';
import type { Db, Tables } from './tables';

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** A plain BEGIN fails beside a second process as soon as it tries to write. */
class ImmediateSqliteDialect extends SqliteDialect {
  override createDriver(): Driver {
    const driver = super.createDriver();
    driver.beginTransaction = async connection => {
      await connection.executeQuery(CompiledQuery.raw('begin immediate'));
    };
    return driver;
  }

  override createAdapter() {
    return new TransactionalDdlAdapter();
  }
}

export function openDatabase(dataDir: string): Db {
  const path = join(dataDir, 'lookbook.sqlite');
  // SQLite gives its side files the mode of this one.
  if (!existsSync(path)) closeSync(openSync(path, 'a', 0o600));
  const database = new Sqlite(path, { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return new Kysely<Tables>({ dialect: new ImmediateSqliteDialect({ database }) });
}
