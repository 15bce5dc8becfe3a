import type { Db, Tables } from '../database/tables';
import { Refusal } from '../refusal';
import type { LookbookWrite } from './lookbook-write';

type Kind = Tables['tombstones']['kind'];

export const deleted = (kind: Kind) =>
  kind === 'look'
    ? new Refusal(410, 'look_deleted', 'That Look has been deleted.')
    : new Refusal(410, 'wear_deleted', 'That entry has been removed.');

/** Tombstones are per lookbook, so that nobody can block another's ids. */
export async function lookbooksThatDeleted(db: Db, kind: Kind, id: string): Promise<string[]> {
  const rows = await db
    .selectFrom('tombstones')
    .select('ownerId')
    .where('id', '=', id)
    .where('kind', '=', kind)
    .execute();
  return rows.map(row => row.ownerId);
}

const isDeleted = async ({ db, ownerId }: LookbookWrite, kind: Kind, id: string) =>
  (await lookbooksThatDeleted(db, kind, id)).includes(ownerId);

export async function refuseIfDeleted(lookbook: LookbookWrite, kind: Kind, id: string) {
  if (await isDeleted(lookbook, kind, id)) throw deleted(kind);
}

export async function leaveTombstone(lookbook: LookbookWrite, kind: Kind, id: string) {
  if (await isDeleted(lookbook, kind, id)) return;
  await lookbook.db
    .insertInto('tombstones')
    .values({ ownerId: lookbook.ownerId, position: lookbook.nextPosition(), kind, id })
    .execute();
}
