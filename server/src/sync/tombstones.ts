import type { Db, Tables } from '../database/tables';
import { inBatches } from '../lists';
import { Refusal } from '../refusal';
import type { LookbookWrite } from './lookbook-write';

type Details = Partial<Pick<Tables['tombstones'], 'mergedInto' | 'stylistId'>>;

const GONE: Record<string, string> = {
  look: 'That Look has been deleted.',
  wear: 'That entry has been removed.',
};

/** `kind` is a record type's, as in `look_deleted`. */
export const deleted = (kind: string) =>
  new Refusal(410, `${kind}_deleted`, GONE[kind] ?? `That ${kind} has been removed.`);

/** Tombstones are per lookbook, so that nobody can block another's ids. */
export const tombstonesOf = (db: Db, kind: string, id: string) =>
  db
    .selectFrom('tombstones')
    .select(['ownerId', 'mergedInto'])
    .where('id', '=', id)
    .where('kind', '=', kind)
    .execute();

export const findTombstone = async ({ db, ownerId }: LookbookWrite, kind: string, id: string) =>
  (await tombstonesOf(db, kind, id)).find(tombstone => tombstone.ownerId === ownerId);

export async function refuseIfDeleted(lookbook: LookbookWrite, kind: string, id: string) {
  if (await findTombstone(lookbook, kind, id)) throw deleted(kind);
}

const ROWS_PER_INSERT = 500;

/** A record that has one already keeps it, so that a repeated deletion is no news. */
export async function leaveTombstones(
  lookbook: LookbookWrite,
  kind: string,
  ids: readonly string[],
  { mergedInto = null, stylistId = null }: Details = {},
) {
  const { db, ownerId } = lookbook;
  const nextPosition = stylistId ? lookbook.nextThreadPosition : lookbook.nextPosition;
  for (const some of inBatches([...new Set(ids)], ROWS_PER_INSERT)) {
    const standing = await db
      .selectFrom('tombstones')
      .select(['id', 'ownerId'])
      .where('id', 'in', some)
      .where('kind', '=', kind)
      .execute();
    const rows = some
      .filter(id => !standing.some(other => other.id === id && other.ownerId === ownerId))
      .map(id => ({ ownerId, position: nextPosition(), kind, id, mergedInto, stylistId }));
    if (rows.length > 0) await db.insertInto('tombstones').values(rows).execute();
  }
}
