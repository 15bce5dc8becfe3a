import type { Look } from '@lookbook/core/records/look';
import type { WearEntry } from '@lookbook/core/records/wear';
import { insertNew } from '../database/insert';
import type { Db } from '../database/tables';
import { saveLook } from '../looks/queries';
import type { LookbookWrite } from '../sync/lookbook-write';
import { leaveTombstones } from '../sync/tombstones';

export const selectWears = (db: Db) =>
  db.selectFrom('wears').select(['id', 'lookId', 'ownerId', 'wornOn', 'createdAt', 'note']);

export const findWear = (db: Db, match: Partial<WearEntry>): Promise<WearEntry | undefined> =>
  selectWears(db)
    .where(({ and }) => and(match))
    .executeTakeFirst();

export async function recountWears(lookbook: LookbookWrite, look: Look): Promise<Look> {
  const { count, lastWornAt } = await lookbook.db
    .selectFrom('wears')
    .select(({ fn }) => [
      fn.countAll().as('count'),
      fn.max<string | null>('wornOn').as('lastWornAt'),
    ])
    .where('lookId', '=', look.id)
    .executeTakeFirstOrThrow();
  return saveLook(lookbook, { ...look, wearCount: Number(count), lastWornAt });
}

export async function insertWear(lookbook: LookbookWrite, wear: WearEntry): Promise<void> {
  await insertNew(lookbook.db, 'wears', { ...wear, position: lookbook.nextPosition() });
}

export async function saveNote(lookbook: LookbookWrite, wear: WearEntry, note: string) {
  if (note === wear.note) return wear;
  await lookbook.db
    .updateTable('wears')
    .set(({ fn }) => ({
      note,
      position: lookbook.nextPosition(),
      loggedPosition: fn.coalesce('loggedPosition', 'position'),
    }))
    .where('id', '=', wear.id)
    .execute();
  return { ...wear, note };
}

/** Remembers that the wear's day was logged under these ids too. Resolves with the new ones. */
export async function addEchoes({ db }: LookbookWrite, wearId: string, ids: readonly string[]) {
  if (ids.length === 0) return [];
  return db
    .insertInto('wearEchoes')
    .values(ids.map(id => ({ id, wearId })))
    .onConflict(clash => clash.column('id').doNothing())
    .returning('id')
    .execute();
}

export async function deleteEcho({ db, ownerId }: LookbookWrite, id: string): Promise<void> {
  await db
    .deleteFrom('wearEchoes')
    .where('id', '=', id)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('wears')
          .select('wears.id')
          .whereRef('wears.id', '=', 'wearEchoes.wearId')
          .where('ownerId', '=', ownerId),
      ),
    )
    .execute();
}

/** Deletes the row, and resolves with the ids of its echoes. */
export async function deleteWear(lookbook: LookbookWrite, id: string): Promise<string[]> {
  const { db } = lookbook;
  const echoes = await db
    .deleteFrom('wearEchoes')
    .where('wearId', '=', id)
    .returning('id')
    .execute();
  await db.deleteFrom('wears').where('id', '=', id).execute();
  return echoes.map(echo => echo.id).sort();
}

/** Tombstones keep a delayed call from logging the day again, under any of its ids. */
export async function eraseWear(lookbook: LookbookWrite, id: string): Promise<void> {
  await leaveTombstones(lookbook, 'wear', [id, ...(await deleteWear(lookbook, id))]);
}
