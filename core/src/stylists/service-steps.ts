import type { Role } from '../api/accounts';
import type { StylingService } from '../api/services';
import { daysAfter } from '../dates';

export const ACTIVE_STATUSES = ['requested', 'accepted', 'in_progress', 'delivered'] as const;
export const SERVICE_STATUSES = [...ACTIVE_STATUSES, 'closed', 'declined'] as const;
export const SERVICE_STEPS = ['accept', 'decline', 'start', 'deliver', 'close'] as const;

export type ServiceStatus = (typeof SERVICE_STATUSES)[number];
export type ServiceStep = (typeof SERVICE_STEPS)[number];

const DAYS_TO_ANSWER = 7;
const DAYS_UNTIL_CLOSED = 30;
export const DAYS_READABLE_AFTER_CLOSE = 30;

/** For each step: where it leads, and the statuses from which each side may take it. */
export const STEP_RULES: Record<
  ServiceStep,
  { to: ServiceStatus } & Record<Role, ServiceStatus[]>
> = {
  accept: { to: 'accepted', stylist: ['requested'], client: [] },
  decline: { to: 'declined', stylist: ['requested'], client: ['requested'] },
  start: { to: 'in_progress', stylist: ['accepted'], client: [] },
  deliver: { to: 'delivered', stylist: ['in_progress'], client: [] },
  close: { to: 'closed', stylist: ['delivered'], client: ['accepted', 'in_progress', 'delivered'] },
};

export type ServiceTimeline = Pick<
  StylingService,
  'status' | 'createdAt' | 'deliveredAt' | 'endedAt' | 'revokedAt'
>;

export const isActive = (status: ServiceStatus): boolean =>
  (ACTIVE_STATUSES as readonly ServiceStatus[]).includes(status);

export const looksStillOwed = (
  service: Pick<StylingService, 'looksPromised' | 'looksDelivered'>,
): number => Math.max(0, service.looksPromised - service.looksDelivered);

/** When the service ends by itself: an unanswered request lapses, a delivered one closes. */
export function serviceDeadline(service: ServiceTimeline): string | null {
  if (service.status === 'requested') return daysAfter(service.createdAt, DAYS_TO_ANSWER);
  if (service.status === 'delivered' && service.deliveredAt) {
    return daysAfter(service.deliveredAt, DAYS_UNTIL_CLOSED);
  }
  return null;
}

/** The service as it stands at `now`, whether or not a job has recorded its deadline. */
export function serviceAt<Service extends ServiceTimeline>(service: Service, now: Date): Service {
  const deadline = serviceDeadline(service);
  if (!deadline || deadline > now.toISOString()) return service;
  const status = service.status === 'requested' ? 'declined' : 'closed';
  return { ...service, status, endedAt: deadline };
}
