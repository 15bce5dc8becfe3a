import type { NewPlan } from '@lookbook/core/api/plans';
import { earliestDateOnEarth } from '@lookbook/core/dates';
import { requireViewer, requireWearer } from '../access';
import type { Account } from '../accounts/sessions';
import type { Scope } from '../context';
import { insertNew } from '../database/insert';
import { type Act, requireLook } from '../looks/locate';
import { invalid, notFound } from '../refusal';
import { refuseIfDeleted } from '../sync/tombstones';
import { storedTime } from '../time';
import { erasePlan, findPlans } from './queries';

/** A Look is planned once a day: a second plan for it is answered with the first. */
export async function addPlan(act: Act, wanted: NewPlan) {
  const { db, now, ownerId } = act;
  const { id, date } = wanted;
  requireWearer(act.account, act.viewer);
  const { id: lookId } = await requireLook(act, wanted.lookId);
  await refuseIfDeleted(act, 'plan', id);
  const [replayed] = await findPlans(db, { id, lookId });
  const standing = replayed ?? (await findPlans(db, { lookId, date }))[0];
  if (standing) return { plan: standing, isNew: false };

  const createdAt = storedTime(wanted.createdAt ?? now.toISOString(), now.getTime());
  if (date < earliestDateOnEarth(new Date(createdAt))) {
    throw invalid('That day has passed, so it cannot be planned.', 'date');
  }
  const plan = { id, lookId, date, createdAt };
  await insertNew(db, 'plans', { ...plan, ownerId, position: act.nextPosition() });
  return { plan, isNew: true };
}

export async function listPlans(scope: Scope, account: Account, ownerId = account.id) {
  requireWearer(account, await requireViewer(scope, account, ownerId));
  return { plans: await findPlans(scope.db, { ownerId }) };
}

export async function removePlan(act: Act, id: string): Promise<void> {
  const held = act.db.selectFrom('plans').select('ownerId').where('id', '=', id);
  const { ownerId } = (await held.executeTakeFirst()) ?? act;
  if (ownerId !== act.ownerId) throw notFound('plan');
  requireWearer(act.account, act.viewer);
  await erasePlan(act, id);
}
