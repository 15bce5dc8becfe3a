import { PLAN, type Plan } from '@lookbook/core/records/plan';
import { type SyncedType, within } from '../sync/synced-type';
import { erasePlan, findPlans, selectPlans } from './queries';

export const SYNCED_PLANS: SyncedType<Plan> = {
  record: PLAN,
  table: 'plans',
  isOwnersAlone: true,
  read: span => selectPlans(span.db).where(within(span, 'plans')).execute(),

  async merge(lookbook, from, into) {
    const { db } = lookbook;
    for (const { id, date } of await findPlans(db, { lookId: from.id })) {
      const [standing] = await findPlans(db, { lookId: into.id, date });
      if (standing) {
        await erasePlan(lookbook, id);
        continue;
      }
      const moved = { lookId: into.id, position: lookbook.nextPosition() };
      await db.updateTable('plans').set(moved).where('id', '=', id).execute();
    }
  },

  exported: {
    file: 'plans.json',
    async *records({ db }, account) {
      yield* await findPlans(db, { ownerId: account.id });
    },
  },
};
