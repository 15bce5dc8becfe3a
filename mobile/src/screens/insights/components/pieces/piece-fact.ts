import type { Period } from '@lookbook/core/insights/period';
import { formatPrice } from '@lookbook/core/money';
import type { ListedPiece } from '@lookbook/core/pieces/browse';
import { t } from '#/translations';

export function costFact({ price }: ListedPiece<unknown>): string {
  if (!price) return t('pieces.noPrice');
  const cost = formatPrice(price.perWear ?? price.priceCents, price.currency);
  return t(price.perWear === null ? 'pieces.unwornAt' : 'insights.piece.aWear', { cost });
}

export function wearFact(piece: ListedPiece<unknown>, period: Period): string {
  if (!piece.looks.length) return t('pieces.inNoLook');
  if (piece.wearCount) return t('common.wears', { count: piece.wearCount });
  if (piece.archived) return t('look.archived');
  return t(`insights.period.unworn.${piece.lastWornAt ? period : 'all'}`);
}
