import { closeSync, existsSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, type Driver, Kysely, type SqliteDatabase, SqliteDialect } from 'kysely';
import { Lru } from 'toad-cache';
import { localEventBus } from '../events/bus';
import { type Database, inUse, type Row } from './database';
import type { Tables } from './tables';

/** A plain BEGIN fails beside a second process as soon as it tries to write. */
class ImmediateSqliteDialect extends SqliteDialect {
  override createDriver(): Driver {
    const driver = super.createDriver();
    driver.beginTransaction = async connection => {
      await connection.executeQuery(CompiledQuery.raw('begin immediate'));
    };
    return driver;
  }
}

const WAIT_FOR_WRITER_MS = 10_000;
const STATEMENTS_KEPT = 200;

export const sqliteFile = (dataDir: string): string => join(dataDir, 'lookbook.sqlite');

const isBusy = (error: unknown) =>
  error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';

/** When two processes switch a new file together, SQLite fails one without waiting. */
function switchToWal(connection: Sqlite.Database): void {
  const deadline = Date.now() + WAIT_FOR_WRITER_MS;
  for (;;) {
    try {
      return void connection.pragma('journal_mode = WAL');
    } catch (error) {
      if (!isBusy(error) || Date.now() >= deadline) throw error;
    }
  }
}

function connect(path: string): Sqlite.Database {
  // SQLite gives its side files the mode of this one.
  if (!existsSync(path)) closeSync(openSync(path, 'a', 0o600));
  const connection = new Sqlite(path, { timeout: WAIT_FOR_WRITER_MS });
  switchToWal(connection);
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  return connection;
}

/** In WAL mode even an idle connection keeps a shared lock, which stands in the way of this one. */
function lockOutOthers(connection: Sqlite.Database): void {
  connection.prepare('select count(*) from sqlite_schema').get();
  connection.pragma('busy_timeout = 0');
  connection.pragma('locking_mode = EXCLUSIVE');
  try {
    connection.exec('begin exclusive; commit');
  } catch (error) {
    throw isBusy(error) ? inUse() : error;
  }
}

/** Kysely compiles every query anew, and each holds native memory until a full collection. */
function reusingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Lru<Sqlite.Statement>(STATEMENTS_KEPT);
  return {
    close: () => connection.close(),
    prepare(sql) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      return statement;
    },
  };
}

export function openSqlite(dataDir: string): Database {
  const path = sqliteFile(dataDir);
  const connection = connect(path);
  const dialect = new ImmediateSqliteDialect({ database: reusingStatements(connection) });
  const db = new Kysely<Tables>({ dialect });
  return {
    db,
    openEvents: () => Promise.resolve(localEventBus()),
    changeSchema: work => db.transaction().execute(work),
    takeOver: work =>
      db.connection().execute(sole => {
        lockOutOthers(connection);
        return sole.transaction().execute(work);
      }),
    async readSnapshot(work) {
      const reader = new Sqlite(path, { readonly: true, timeout: WAIT_FOR_WRITER_MS });
      try {
        reader.exec('begin');
        return await work(table => reader.prepare<[], Row>(`select * from "${table}"`).iterate());
      } finally {
        reader.close();
      }
    },
  };
}
