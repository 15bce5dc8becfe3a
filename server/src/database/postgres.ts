import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { postgresEventBus } from '../events/postgres-bus';
import { type Database, inUse, type Row } from './database';
import type { Db, Tables } from './tables';

/** Advisory locks. The numbers mean nothing, but every version must use the same ones. */
const LOCKS = { schema: 0x4c4b01, inUse: 0x4c4b02 };
const ROWS_A_FETCH = 500;
const WAIT_FOR_CONNECTION_MS = 20_000;

// Prices are 64-bit and far below 2^53. The driver would hand them over as text, unlike SQLite's.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

async function* rowsOf(db: Db, table: string): AsyncIterable<Row> {
  await sql`declare reader no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_A_FETCH)} from reader`.execute(db);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close reader`.execute(db);
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const config = {
    connectionString,
    connectionTimeoutMillis: WAIT_FOR_CONNECTION_MS,
    keepAlive: true,
    application_name: 'lookbook',
  };
  const pool = new pg.Pool(config);
  // A lost connection fails its next query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {}).on('connect', client => client.on('error', () => {}));
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    throw new Error(`The database at DATABASE_URL could not be opened: ${reason}`);
  });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    db,
    rowId: 'ctid',
    openEvents: log => postgresEventBus({ pool, config, sharedLock: LOCKS.inUse, log }),
    changeSchema: work =>
      db.transaction().execute(async transaction => {
        await sql`select pg_advisory_xact_lock(${LOCKS.schema})`.execute(transaction);
        await work(transaction);
      }),
    takeOver: work =>
      db.connection().execute(async holder => {
        const attempt = sql<{ won: boolean }>`select pg_try_advisory_lock(${LOCKS.inUse}) won`;
        if (!(await attempt.execute(holder)).rows[0]?.won) throw inUse();
        return work().finally(() => sql`select pg_advisory_unlock(${LOCKS.inUse})`.execute(holder));
      }),
    scrub: () => Promise.resolve(),
    async tableNames() {
      const { rows } = await sql<{ name: string }>`
        select tablename as name from pg_tables where schemaname = current_schema()`.execute(db);
      return rows.map(row => row.name);
    },
    readSnapshot: work =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(transaction => work(table => rowsOf(transaction, table))),
  };
}
