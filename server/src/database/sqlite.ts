import { closeSync, existsSync, openSync, statSync } from 'node:fs';
import { chmod, copyFile, mkdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, type SqliteDatabase, SqliteDialect } from 'kysely';
import { Lru } from 'toad-cache';
import { localEventBus } from '../events/bus';
import { type Database, inUse, type Row, type Snapshot } from './database';
import type { Tables } from './tables';

const WAIT_FOR_WRITER_MS = 10_000;
const WAIT_FOR_SERVER_MS = 1000;
const STATEMENTS_KEPT = 200;

export const sqliteFile = (dataDir: string): string => join(dataDir, 'lookbook.sqlite');

export const hasSqliteFile = (dataDir: string): boolean =>
  Boolean(statSync(sqliteFile(dataDir), { throwIfNoEntry: false })?.size);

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

function openPrivately(path: string, timeout: number): Sqlite.Database {
  // SQLite gives its side files the mode of this one.
  if (!existsSync(path)) closeSync(openSync(path, 'a', 0o600));
  return new Sqlite(path, { timeout });
}

function connect(path: string): Sqlite.Database {
  const connection = openPrivately(path, WAIT_FOR_WRITER_MS);
  try {
    switchToWal(connection);
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
    connection.pragma('secure_delete = ON');
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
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

/**
 * Until then the file keeps what has been deleted, and so does the log: on a quiet server, for days.
 * It does not wait for a backup that is reading, since nobody would be served meanwhile.
 */
function emptyWal(connection: Sqlite.Database): void {
  connection.pragma('busy_timeout = 0');
  try {
    connection.pragma('wal_checkpoint(truncate)');
  } finally {
    connection.pragma(`busy_timeout = ${WAIT_FOR_WRITER_MS}`);
  }
}

/** Kysely compiles every query anew, and each holds native memory until a full collection. */
function reusingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Lru<Sqlite.Statement>(STATEMENTS_KEPT);
  return {
    close: () => connection.close(),
    prepare(text) {
      const statement = statements.get(text) ?? connection.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

function dialectFor(connection: Sqlite.Database): SqliteDialect {
  const dialect = new SqliteDialect({ database: reusingStatements(connection) });
  const driver = dialect.createDriver();
  // A plain BEGIN fails beside a second process as soon as it tries to write.
  driver.beginTransaction = async () => void connection.exec('begin immediate');
  // On a full disk SQLite has rolled back by itself, and a second try would hide that error.
  driver.rollbackTransaction = async () => {
    if (connection.inTransaction) connection.exec('rollback');
  };
  return Object.assign(dialect, { createDriver: () => driver });
}

const rowsIn =
  (connection: Sqlite.Database): Snapshot =>
  table =>
    connection.prepare<[], Row>(`select * from "${table}"`).iterate();

export function openSqlite(dataDir: string): Database {
  const path = sqliteFile(dataDir);
  const connection = connect(path);
  const db = new Kysely<Tables>({ dialect: dialectFor(connection) });
  let alone = false;
  return {
    db,
    rowId: 'rowid',
    openEvents: () => Promise.resolve(localEventBus()),
    changeSchema: work => db.transaction().execute(work),
    async takeOver(work) {
      lockOutOthers(connection);
      alone = true;
      return work();
    },
    scrub: () => db.connection().execute(async () => emptyWal(connection)),
    async tableNames() {
      const { rows } = await sql<{ name: string }>`
        select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`.execute(
        db,
      );
      return rows.map(row => row.name);
    },
    async readSnapshot(work) {
      if (alone) return work(rowsIn(connection));
      const reader = new Sqlite(path, { readonly: true, timeout: WAIT_FOR_WRITER_MS });
      try {
        reader.exec('begin');
        return await work(rowsIn(reader));
      } finally {
        reader.close();
      }
    },
  };
}

/** Copies a database that nobody is writing into a new folder. */
export async function copySqlite(dataDir: string, folder: string): Promise<void> {
  const files = [sqliteFile(dataDir), `${sqliteFile(dataDir)}-wal`].filter(existsSync);
  const lastWrites = () => files.map(file => statSync(file).mtimeMs).join();
  const before = lastWrites();
  await mkdir(folder, { mode: 0o700 });
  for (const file of files) {
    const copy = join(folder, basename(file));
    await copyFile(file, copy);
    await chmod(copy, 0o600);
  }
  if (lastWrites() !== before) throw inUse();
}

/**
 * A second server would never hear of this one's changes. The lock is the system's, so it goes with
 * the process however that ends. Returns how to give it up.
 */
export function claimAsOnlyServer(dataDir: string): () => void {
  const lock = openPrivately(join(dataDir, 'server.lock'), WAIT_FOR_SERVER_MS);
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return () => void lock.close();
  } catch (error) {
    lock.close();
    if (!isBusy(error)) throw error;
    throw new Error(
      `Another server is already running on ${dataDir}. Stop it first; several servers need PostgreSQL.`,
    );
  }
}
