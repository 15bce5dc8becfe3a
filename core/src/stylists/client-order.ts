import type { ClientSummary } from '../api/services';
import { DAY_MS } from '../dates';
import { compareText } from '../text';
import { looksStillOwed, serviceDeadline, type ServiceTimeline } from './service-steps';

/** What a client can be waiting for from their stylist, most pressing first. */
const NEEDS = ['answer', 'reply', 'deliver', 'start', 'looks'] as const;
export type ClientNeed = (typeof NEEDS)[number];

type Ranked = Omit<ClientSummary, 'displayName'>;

export function clientNeed({ service, unreadThreads }: Ranked): ClientNeed | null {
  if (service.status === 'requested') return 'answer';
  if (service.status === 'closed' || service.status === 'declined') return null;
  if (unreadThreads > 0) return 'reply';
  if (service.status === 'accepted') return 'start';
  if (service.status === 'delivered') return null;
  return looksStillOwed(service) > 0 ? 'looks' : 'deliver';
}

/** Days until the service ends by itself, a started day counting as one; null with no deadline. */
export function daysLeft(service: ServiceTimeline, now: Date): number | null {
  const deadline = serviceDeadline(service);
  if (!deadline) return null;
  // A device whose clock is a little behind the server's must not count a day more than there is.
  const from = Math.max(now.getTime(), Date.parse(service.deliveredAt ?? service.createdAt));
  return Math.max(1, Math.ceil((Date.parse(deadline) - from) / DAY_MS));
}

export const CLIENT_GROUPS = ['waiting', 'followUp', 'styling', 'finished'] as const;
export type ClientGroup = (typeof CLIENT_GROUPS)[number];

export function clientGroup(client: Ranked): ClientGroup {
  const need = clientNeed(client);
  if (need !== null && need !== 'looks') return 'waiting';
  if (client.looksToFollowUp > 0) return 'followUp';
  return need === null ? 'finished' : 'styling';
}

function urgency(client: Ranked): number {
  const need = clientNeed(client);
  if (need) return NEEDS.indexOf(need);
  return NEEDS.length + (client.service.status === 'delivered' ? 0 : 1);
}

/** The most pressing need first. Among requests the next to lapse leads, otherwise the last active. */
export const neediestFirst = (a: Ranked, b: Ranked): number =>
  urgency(a) - urgency(b) ||
  (a.service.status === 'requested'
    ? compareText(a.service.createdAt, b.service.createdAt)
    : compareText(b.lastActivityAt, a.lastActivityAt)) ||
  compareText(a.clientId, b.clientId);
