import type { ClientSummary, StylingService } from '../api/services';
import { daysAfter } from '../dates';
import type { Look } from '../records/look';
import {
  DAYS_READABLE_AFTER_CLOSE,
  serviceAt,
  serviceDeadline,
  type ServiceStatus,
  type ServiceTimeline,
} from './service-steps';

/** What a service lets its stylist do. Each level includes the ones before it. */
export const ACCESS_LEVELS = ['none', 'introduce', 'read', 'discuss', 'style'] as const;
export type AccessLevel = (typeof ACCESS_LEVELS)[number];

const LEVEL_BY_STATUS: Record<ServiceStatus, AccessLevel> = {
  requested: 'introduce',
  accepted: 'discuss',
  in_progress: 'style',
  delivered: 'discuss',
  closed: 'read',
  declined: 'none',
};

/** When reading ends, once that is known: from delivery, from the close, or at a block. */
export function accessEndsAt(service: ServiceTimeline): string | null {
  const { status, revokedAt } = service;
  if (revokedAt) return revokedAt;
  const closesAt =
    status === 'closed' ? service.endedAt : status === 'delivered' && serviceDeadline(service);
  return closesAt ? daysAfter(closesAt, DAYS_READABLE_AFTER_CLOSE) : null;
}

export function accessLevel(service: ServiceTimeline, now: Date): AccessLevel {
  const endsAt = accessEndsAt(service);
  if (service.revokedAt || (endsAt && endsAt <= now.toISOString())) return 'none';
  return LEVEL_BY_STATUS[serviceAt(service, now).status];
}

export const allows = (level: AccessLevel, needed: AccessLevel): boolean =>
  ACCESS_LEVELS.indexOf(level) >= ACCESS_LEVELS.indexOf(needed);

/** Whether a listed client's lookbook is open. It reads no clock, so a wrong one erases nothing. */
export const isReadable = (client: ClientSummary | null | undefined): boolean =>
  !!client && (client.service.status !== 'requested' || !!client.earlierService);

export type Authored = Pick<Look, 'authorId' | 'ownerId'>;

export const isByStylist = (look: Authored): boolean => look.authorId !== look.ownerId;

export const stylistMayEdit = (
  look: Pick<Look, 'serviceId'>,
  service: Pick<StylingService, 'id' | 'status'>,
): boolean => LEVEL_BY_STATUS[service.status] === 'style' && look.serviceId === service.id;

/** A Look that the client has worn or loved is theirs: its stylist can no longer delete it. */
export const clientHasAdopted = (look: Pick<Look, 'wearCount' | 'favourite'>): boolean =>
  look.wearCount > 0 || look.favourite;

export const lacksStylistNotes = (notes: string): boolean => notes.trim() === '';
