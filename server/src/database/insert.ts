import { idTaken } from '../refusal';
import type { Db, Tables } from './tables';

type TableWithId = {
  [Name in keyof Tables]: Tables[Name] extends { id: string } ? Name : never;
}[keyof Tables];

/** Stores a row under an id that the caller chose, and refuses one that is in use. */
export async function insertNew<Name extends TableWithId>(db: Db, table: Name, row: Tables[Name]) {
  await db
    .insertInto<TableWithId>(table)
    .values(row as Tables[TableWithId])
    .onConflict(clash => clash.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
}
