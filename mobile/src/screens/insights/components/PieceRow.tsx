import { costPerWear, daysWorn, type WornPiece } from '@lookbook/core/insights/pieces';
import { formatPrice } from '@lookbook/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '#/components/design-system/ListRow';
import { Text } from '#/components/design-system/Text';
import type { Scope } from '#/components/insights/scope';
import { PiecePicture } from '#/components/looks/PiecePicture';
import { formatLastWorn } from '#/format/dates';
import type { LookView } from '#/state/lookbook/lookbook';
import { sizes, space } from '#/theme';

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
  // The cost covers all time, so beside a period with no wears it would read as a mistake.
  const hasCost = priceCents != null && piece.wearCount > 0;
  const cost = hasCost ? costPerWear(priceCents, daysWorn(piece.looks)) : null;
  const wears = piece.wearCount
    ? t('common.wears', { count: piece.wearCount })
    : t(`insights.period.unworn.${piece.lastWornAt ? scope.period : 'all'}`);
  const aWear =
    cost !== null && currency && t('insights.piece.aWear', { cost: formatPrice(cost, currency) });
  const subtitle = [
    piece.archived ? t('look.archived') : t('common.looks', { count: piece.looks.length }),
    formatLastWorn(piece.lastWornAt, scope.today),
  ].join(' · ');
  return (
    <ListRow
      testID={`${testIDPrefix}-${piece.key}`}
      title={piece.name}
      subtitle={subtitle}
      name={[piece.name, subtitle, wears, aWear].filter(Boolean).join(', ')}
      leading={<PiecePicture piece={piece} style={styles.picture} />}
      trailing={
        <View style={styles.figures}>
          <Text variant="smallStrong">{wears}</Text>
          {!!aWear && (
            <Text variant="caption" tone="muted" style={styles.cost}>
              {aWear}
            </Text>
          )}
        </View>
      }
      last={last}
      onPress={() => scope.openPiece(piece.name)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  picture: { width: sizes.target },
  figures: { maxWidth: '40%', alignItems: 'flex-end', gap: space.xxs },
  cost: { textAlign: 'right' },
});
