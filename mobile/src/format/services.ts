import type { StylingService } from '@lookbook/core/api/services';
import type { StylistCard } from '@lookbook/core/api/stylists';
import { formatPrice } from '@lookbook/core/money';
import type { ServiceStatus } from '@lookbook/core/stylists/service-steps';
import { t } from '#/translations';
import { dateOf, formatDate } from './dates';

type Terms = Pick<StylistCard, 'priceCents' | 'currency' | 'looksPromised'>;

export const statusLabel = (status: ServiceStatus): string => t(`stylist.status.${status}`);

/** "3 of 5 Looks" */
export const formatProgress = ({ looksDelivered, looksPromised }: StylingService): string =>
  t('stylist.service.progress', { delivered: looksDelivered, count: looksPromised });

/** "$150.00 for 5 Looks" */
export const formatTerms = (terms: Terms): string =>
  t('stylist.matches.offer', {
    price: formatPrice(terms.priceCents, terms.currency),
    looks: t('common.looks', { count: terms.looksPromised }),
  });

/** The device's date at a deadline, or nothing where there is none. */
export const formatDeadline = (time: string | null): string =>
  time ? formatDate(dateOf(time)) : '';
