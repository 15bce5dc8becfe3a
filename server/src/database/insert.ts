import { idTaken } from '../refusal';
import type { Db, Tables } from './tables';

type NamedByCaller = 'looks' | 'wears' | 'photos' | 'plans' | 'messages' | 'reports';

/** Stores a row under an id that the caller chose, and refuses one that is in use. */
export async function insertNew<Name extends NamedByCaller>(
  db: Db,
  table: Name,
  row: Tables[Name],
) {
  await db
    .insertInto<NamedByCaller>(table)
    .values(row as Tables[NamedByCaller])
    .onConflict(clash => clash.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
}
