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

export async function leaveTombstone(
  lookbook: LookbookWrite,
  kind: string,
  id: string,
  { mergedInto = null, stylistId = null }: Details = {},
) {
  if (await findTombstone(lookbook, kind, id)) return;
  const position = stylistId ? lookbook.nextThreadPosition() : lookbook.nextPosition();
  await lookbook.db
    .insertInto('tombstones')
    .values({ ownerId: lookbook.ownerId, position, kind, id, mergedInto, stylistId })
    .execute();
}

const ROWS_PER_INSERT = 500;

/** The same for many records that have just been deleted. */
export async function leaveTombstones(lookbook: LookbookWrite, kind: string, ids: string[]) {
  const { db, ownerId, nextPosition } = lookbook;
  for (const some of inBatches(ids, ROWS_PER_INSERT)) {
    const rows = some.map(id => ({
      ownerId,
      position: nextPosition(),
      kind,
      id,
      mergedInto: null,
      stylistId: null,
    }));
    await db
      .insertInto('tombstones')
      .values(rows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
