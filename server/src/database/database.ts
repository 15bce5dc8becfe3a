import type { Context } from '../context';
import type { EventBus } from '../events/bus';
import type { Db } from './tables';

export type Row = Record<string, string | number | null>;

/** Every row of a table, as it was when the snapshot began. */
export type Snapshot = (table: string) => AsyncIterable<Row> | Iterable<Row>;

/** The little that SQLite and PostgreSQL do differently. Every other query is written once. */
export interface Database {
  db: Db;
  /** The hidden column that names a row of any table, for the length of one statement. */
  rowId: 'rowid' | 'ctid';
  /** Joins the other users of this database, and counts as one of them until the bus is closed. */
  openEvents(log: Context['log']): Promise<EventBus>;
  /** A transaction that no other change of the schema overlaps. */
  changeSchema(work: (db: Db) => Promise<void>): Promise<void>;
  /** Refused while a server or another command uses the database, and keeps them out meanwhile. */
  takeOver<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Clears deleted rows out of the files, where the database does not do so by itself. */
  scrub(): Promise<void>;
  /** The tables that exist, whatever the version of the schema. */
  tableNames(): Promise<string[]>;
  /** Writers carry on meanwhile. */
  readSnapshot<Result>(work: (snapshot: Snapshot) => Promise<Result>): Promise<Result>;
}

export const inUse = () =>
  new Error('This data is in use. Stop every server and command that uses it, then try again.');
