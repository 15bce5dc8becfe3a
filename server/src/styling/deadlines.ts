import { isActive, serviceAt } from '@lookbook/core/stylists/service-steps';
import { lockUser } from '../accounts/lock';
import type { Context } from '../context';
import { transact } from '../database/transaction';
import { announceService, findServices, saveProgress, SERVICE_COLUMNS } from './queries';

/** Stores what reads already show, and tells both sides: a request lapsed, or a delivery closed. */
export async function recordDeadlines(context: Context): Promise<void> {
  const waiting = await context.db
    .selectFrom('services')
    .select(SERVICE_COLUMNS)
    .where('status', 'in', ['requested', 'delivered'])
    .execute();
  const due = waiting.filter(service => !isActive(serviceAt(service, context.now()).status));
  for (const { id, clientId } of due) {
    await transact(context, async write => {
      await lockUser(write, clientId);
      const [service] = await findServices(write, { id });
      if (!service || isActive(service.status)) return;
      await saveProgress(write, service);
      announceService(write, service);
    });
  }
}
