import type { Look } from '@lookbook/core/records/look';
import type { RecordType } from '@lookbook/core/records/record-type';
import { type RawBuilder, sql } from 'kysely';
import type { Viewer } from '../access';
import type { Account } from '../accounts/sessions';
import type { Scope } from '../context';
import type { SyncedTable } from '../database/tables';
import type { LookbookWrite } from './lookbook-write';

/** The positions after `from`, up to and including `to`, in one lookbook, as someone reads them. */
export interface Span extends Scope {
  account: Account;
  viewer: Viewer;
  ownerId: string;
  from: number;
  to: number;
}

export const within = (
  { ownerId, from, to }: Span,
  table: SyncedTable,
  column = 'position',
): RawBuilder<boolean> => {
  const [owner, position] = [sql.ref(`${table}.ownerId`), sql.ref(`${table}.${column}`)];
  return sql`${owner} = ${ownerId} and ${position} > ${from} and ${position} <= ${to}`;
};

/** The server's side of a record type. */
export interface SyncedType<Item = unknown> {
  record: RecordType<Item>;
  table: SyncedTable;
  /** A stylist gets neither its records nor its deletions. */
  isOwnersAlone?: boolean;
  /** The span's records that its reader may see, as that reader may see them. */
  read(span: Span): Promise<Item[]>;
  /** Hands what belongs to a Look to the one that it is merged into. The rest is deleted. */
  merge?(lookbook: LookbookWrite, from: Look, into: Look): Promise<void>;
  /** Its file in the account's export. The photo at any record's `imageKey` goes along. */
  exported: {
    file: string;
    records(scope: Scope, account: Account): AsyncIterable<object>;
  };
}
