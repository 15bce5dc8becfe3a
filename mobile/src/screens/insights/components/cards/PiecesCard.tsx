import { formatPrice } from '@lookbook/core/money';
import { InsightCard } from '#/components/insights/InsightCard';
import type { Scope } from '#/components/insights/scope';
import { Stat, StatRow } from '#/components/insights/Stat';
import { formatTotals } from '#/format/numbers';
import { useAppNavigation } from '#/navigation/types';
import { type PieceTile, PieceTiles } from '#/screens/insights/components/PieceTiles';
import { topPiecesOf, useSpending } from '#/state/insights/figures';
import { grid } from '#/theme';
import { t } from '#/translations';

/** The most worn pieces and, where there are prices, what they say. */
export function PiecesCard({ scope }: { scope: Scope }) {
  const navigation = useAppNavigation();
  const money = useSpending(scope);

  const byCost = (['best', 'worst'] as const).flatMap((end): PieceTile | [] => {
    if (!money[end]) return [];
    const { piece, priceCents, currency } = money[end];
    const cost = t('insights.piece.aWear', { cost: formatPrice(priceCents, currency) });
    const rank = money.worst ? [t(`insights.money.${end}`)] : [];
    return { testID: `${end}-cost-piece`, piece, facts: [...rank, cost] };
  });
  const mostWorn = topPiecesOf(scope)
    .slice(0, grid.minColumns - byCost.length)
    .map(piece => ({
      testID: `top-piece-${piece.key}`,
      piece,
      facts: [
        ...(byCost.length === 2 ? [t('insights.pieces.order.mostWorn')] : []),
        t('insights.pieces.lately', { count: piece.wearCount }),
      ],
    }));
  const tiles = [...mostWorn, ...byCost];
  const isEmpty = !tiles.length && !money.idle.length;

  return (
    <InsightCard
      testID="pieces-card"
      title={t('menu.Pieces')}
      hint={isEmpty && t('insights.pieces.unwornHint', { context: scope.voice })}
      onSeeAll={() => navigation.navigate('Pieces', scope.owner)}
    >
      <PieceTiles {...{ scope, tiles }} />
      {money.idle.length > 0 && (
        <StatRow>
          <Stat
            testID="idle-money"
            value={formatTotals(money.idleTotals)}
            label={t('insights.money.idle', { count: money.idle.length })}
            onPress={() => navigation.navigate('IdlePieces')}
          />
        </StatRow>
      )}
    </InsightCard>
  );
}
