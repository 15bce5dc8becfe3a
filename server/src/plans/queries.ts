import type { Plan } from '@lookbook/core/records/plan';
import type { Db, Tables } from '../database/tables';
import type { LookbookWrite } from '../sync/lookbook-write';
import { leaveTombstones } from '../sync/tombstones';

export const selectPlans = (db: Db) =>
  db.selectFrom('plans').select(['id', 'lookId', 'date', 'createdAt']);

/** Earliest day first. */
export const findPlans = (db: Db, match: Partial<Tables['plans']>): Promise<Plan[]> =>
  selectPlans(db)
    .where(({ and }) => and(match))
    .orderBy('date')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

/** The tombstone also removes in advance a plan that has not arrived yet. */
export async function erasePlan(lookbook: LookbookWrite, id: string): Promise<void> {
  const { db, ownerId } = lookbook;
  await db.deleteFrom('plans').where('id', '=', id).where('ownerId', '=', ownerId).execute();
  await leaveTombstones(lookbook, 'plan', [id]);
}
