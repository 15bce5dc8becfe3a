import type { Role } from '@lookbook/core/api/accounts';
import type { StylingService } from '@lookbook/core/api/services';
import { isActive, serviceAt } from '@lookbook/core/stylists/service-steps';
import { announceThreads } from '../chat/announce';
import type { Scope } from '../context';
import { nudge, type Write } from '../database/transaction';

export const SERVICE_COLUMNS = [
  'services.id',
  'services.clientId',
  'services.stylistId',
  'services.status',
  'services.looksPromised',
  'services.looksDelivered',
  'services.priceCents',
  'services.currency',
  'services.note',
  'services.createdAt',
  'services.deliveredAt',
  'services.endedAt',
  'services.revokedAt',
] as const;

export const PARTY_COLUMN = { client: 'clientId', stylist: 'stylistId' } as const;

/** Newest first, and as they stand now: a deadline counts before any job has recorded it. */
export async function findServices(
  { db, now }: Scope,
  match: Partial<Pick<StylingService, 'id' | 'clientId' | 'stylistId'>>,
): Promise<StylingService[]> {
  const rows = await db
    .selectFrom('services')
    .select(SERVICE_COLUMNS)
    .where(({ and }) => and(match))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(row => serviceAt(row, now));
}

export const servicesOf = (scope: Scope, user: { id: string; role: Role }) =>
  findServices(scope, { [PARTY_COLUMN[user.role]]: user.id });

/** The service that links a client to a stylist: from its acceptance until it closes. */
export const linkedService = async (scope: Scope, clientId: string) =>
  (await findServices(scope, { clientId })).find(
    ({ status }) => isActive(status) && status !== 'requested',
  );

/** A step can change the client's link and whether their threads are read-only. */
export const announceService = (write: Write, { clientId, stylistId }: StylingService) =>
  nudge(
    write,
    [clientId, stylistId],
    { type: 'services_changed' },
    { type: 'threads_changed' },
    { type: 'account_changed' },
    { type: 'lookbook_changed', ownerId: clientId },
  );

export async function saveProgress(write: Write, service: StylingService): Promise<void> {
  const { status, deliveredAt, endedAt } = service;
  await write.db
    .updateTable('services')
    // Whatever follows a request, its note has then become a message or is no longer wanted.
    .set({ status, deliveredAt, endedAt, note: '', updatedAt: endedAt ?? write.now.toISOString() })
    .where('id', '=', service.id)
    .execute();
  await announceThreads(write, service.clientId, { stylistId: service.stylistId });
}

export async function endService(write: Write, service: StylingService): Promise<void> {
  if (!isActive(service.status)) return;
  const status = service.status === 'requested' ? 'declined' : 'closed';
  await saveProgress(write, { ...service, status, endedAt: write.now.toISOString() });
}

/** Counts a service's surviving Looks, until delivery freezes the figure. */
export async function recountDelivered(write: Write, serviceId: string | null): Promise<void> {
  if (!serviceId) return;
  const service = await write.db
    .updateTable('services')
    .set(({ selectFrom }) => ({
      looksDelivered: selectFrom('looks')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('serviceId', '=', serviceId),
    }))
    .where('id', '=', serviceId)
    .where('status', '=', 'in_progress')
    .returning(['clientId', 'stylistId'])
    .executeTakeFirst();
  if (service) nudge(write, [service.clientId, service.stylistId], { type: 'services_changed' });
}
