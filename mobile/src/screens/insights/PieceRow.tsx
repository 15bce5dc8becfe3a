import { costPerWear, daysWorn, type WornPiece } from '@lookbook/core/insights/pieces';
import { formatPrice } from '@lookbook/core/money';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Thumbnail } from '../../components/Photo';
import { formatLastWorn } from '../../format/dates';
import type { LookView } from '../../stores/lookbook';
import { sizes, space } from '../../theme';
import type { Scope } from './scope';

interface Props {
  /** The row gets `<testIDPrefix>-<folded name>`. */
  testIDPrefix: string;
  scope: Scope;
  piece: WornPiece<LookView>;
  last?: boolean;
}

export function PieceRow({ testIDPrefix, scope, piece, last }: Props) {
  const { t } = useTranslation();
  const { priceCents, currency } = scope.prices.get(piece.key) ?? {};
  const cost = priceCents == null ? null : costPerWear(priceCents, daysWorn(piece.looks));
  const facts = [
    piece.archived ? t('look.archived') : t('common.looks', { count: piece.looks.length }),
    formatLastWorn(piece.lastWornAt, scope.today),
    cost !== null && currency && t('insights.piece.aWear', { cost: formatPrice(cost, currency) }),
  ];
  return (
    <ListRow
      testID={`${testIDPrefix}-${piece.key}`}
      title={piece.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      value={t('common.wears', { count: piece.wearCount })}
      leading={<Thumbnail photo={piece.cover.photo} width={sizes.target} />}
      trailing={null}
      last={last}
      onPress={() => scope.openPiece(piece.name)}
      style={{ paddingVertical: space.sm }}
    />
  );
}
