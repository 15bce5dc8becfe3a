import { PLAN, type Plan } from '@lookbook/core/records/plan';
import { compareText } from '@lookbook/core/text';
import type { Loss, Offer, Records, StoredType } from '#/sync/engine/records';
import { isRecoverable, LOOKS } from './look';
import type { AddPlan } from './plan-writes';

export const plansOn = (records: Records, lookId: string, date: string) =>
  records.childrenOf(PLANS, lookId).filter(plan => plan.date === date);

/** Earliest day first. A merge or a second device can plan a Look twice until the server hears. */
export const plansIn = (records: Records): readonly Plan[] =>
  records
    .all(PLANS)
    .filter(({ id, lookId, date }) => plansOn(records, lookId, date)[0]?.id === id)
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt));

function recover({ id: planId, lookId, date, createdAt }: Plan, loss: Loss): Offer<AddPlan>[] {
  const { server } = loss;
  const isKept = server.get(PLANS, planId) ?? plansOn(server, lookId, date)[0];
  const isRemoved = loss.isDeleted(planId) || loss.isWaiting('removePlan', 'planId', planId);
  if (isKept || isRemoved || !isRecoverable(lookId, loss)) return [];
  const write: AddPlan = { type: 'addPlan', planId, lookId, date, createdAt };
  return [{ write, follows: !server.get(LOOKS, lookId) }];
}

export const PLANS: StoredType<Plan> = {
  record: PLAN,
  table: 'plans',
  recordsPerShard: 1000,
  recover,
};
