import type { ClientSummary, StylingService } from '@lookbook/core/api/services';
import { accessEndsAt } from '@lookbook/core/stylists/access';
import { clientNeed, daysLeft } from '@lookbook/core/stylists/client-order';
import { looksStillOwed } from '@lookbook/core/stylists/service-steps';
import { formatDeadline } from '#/format/services';
import { t } from '#/translations';

/** What will end by itself, and when. Empty while there is no deadline. */
export function endingLabel(service: StylingService): string {
  if (service.status === 'closed') {
    return t('clients.need.readOnly', { date: formatDeadline(accessEndsAt(service)) });
  }
  const count = daysLeft(service, new Date());
  if (count === null) return '';
  return t(`clients.need.${service.status === 'requested' ? 'answer' : 'closesIn'}`, { count });
}

/** What the client is waiting for or, with nothing to do, what happens next. */
export function needLabel(client: ClientSummary): string {
  const need = clientNeed(client);
  if (need === null || need === 'answer') return endingLabel(client.service);
  if (need === 'reply') return t('clients.need.reply', { count: client.unreadThreads });
  if (need === 'looks') return t('clients.need.looks', { count: looksStillOwed(client.service) });
  return t(`clients.need.${need}`);
}
