import type { CalendarDate } from '@lookbook/core/dates';
import * as z from 'zod';
import { formatDate } from '#/format/dates';
import type { Writer } from '#/sync/engine/writer';
import { type Write, writeType } from '#/sync/engine/writes';
import { t } from '#/translations';
import { LOOKS, subjectOf } from './look';
import { LOOKBOOK } from './lookbook';
import { lookName, parkIfLookDeleted } from './parts';
import { PLANS, plansOn } from './plan';

const aboutPlan = { lookId: z.string(), planId: z.string() };

const addPlanSchema = z.object({
  type: z.literal('addPlan'),
  ...aboutPlan,
  date: z.string(),
  createdAt: z.string(),
});
const removePlanSchema = z.object({ type: z.literal('removePlan'), ...aboutPlan });

export type AddPlan = z.infer<typeof addPlanSchema>;
type RemovePlan = z.infer<typeof removePlanSchema>;

const ofItsLook = {
  feed: LOOKBOOK,
  changes: (write: { lookId: string }) => [lookName(write.lookId, 'plans')],
  needs: (write: { lookId: string }) => [lookName(write.lookId)],
};

const addPlan = writeType<AddPlan>({
  ...ofItsLook,
  schema: addPlanSchema,
  apply({ planId: id, lookId, date, createdAt }, draft) {
    if (!draft.get(LOOKS, lookId) || draft.get(PLANS, id)) return;
    draft.put(PLANS, { id, lookId, date, createdAt });
  },
  send: ({ planId: id, lookId, date, createdAt }, http) =>
    http.post('/plans', { id, lookId, date, createdAt }),
  doneOn: ['plan_deleted'],
  refused: parkIfLookDeleted,
  describe: write => ({ title: t('sync.writes.addPlan', { date: formatDate(write.date) }) }),
});

const removePlan = writeType<RemovePlan>({
  ...ofItsLook,
  schema: removePlanSchema,
  apply: (write, draft) => draft.remove(PLANS, write.planId),
  send: ({ planId }, http) => http.delete(`/plans/${planId}`),
  describe: () => ({ title: t('sync.writes.removePlan') }),
});

export const PLAN_WRITES = { addPlan, removePlan };

export function planEdits(writer: Writer) {
  const { userId } = writer;
  const records = () => writer.records(LOOKBOOK, userId);
  const about = (lookId: string, planId: string) => {
    return { lookId, planId, subject: subjectOf(records().get(LOOKS, lookId)) };
  };
  const remove = async (lookId: string, planIds: () => string[]) => {
    await writer.write(userId, () => ({
      added: planIds().map((id): RemovePlan & Write => ({
        type: 'removePlan',
        ...about(lookId, id),
      })),
    }));
  };

  return {
    /**
     * Resolves with how to take it back, or with nothing if it was planned already. A plan that is
     * put back keeps its `createdAt`, as its day may have passed.
     */
    async addPlan(lookId: string, date: CalendarDate, createdAt = writer.nextTime()) {
      const planId = writer.newId();
      const write: AddPlan = { type: 'addPlan', ...about(lookId, planId), date, createdAt };
      const queued = await writer.write(userId, () => ({
        added: plansOn(records(), lookId, date).length > 0 ? [] : [write],
      }));
      return queued.length > 0 ? { undo: () => remove(lookId, () => [planId]) } : undefined;
    },

    removePlan: (lookId: string, date: CalendarDate) =>
      remove(lookId, () => plansOn(records(), lookId, date).map(plan => plan.id)),
  };
}
