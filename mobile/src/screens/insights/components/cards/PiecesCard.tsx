import { mostAndLeastWorn, wornPieces } from '@lookbook/core/insights/pieces';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '#/components/design-system/Text';
import { InsightCard } from '#/components/insights/InsightCard';
import type { Scope } from '#/components/insights/scope';
import { useAppNavigation } from '#/navigation/types';
import { PieceRow } from '#/screens/insights/components/PieceRow';
import { figureOf } from '#/state/insights/figures';

const SHOWN = 3;

export function PiecesCard({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { period, voice: context } = scope;
  const pieces = figureOf(scope, wornPieces);
  const { most, least } = mostAndLeastWorn(pieces, SHOWN);
  const ends = [
    { order: 'mostWorn', id: 'top-piece', shown: most },
    { order: 'leastWorn', id: 'idle-piece', shown: least },
  ] as const;
  const hint = pieces.length
    ? t('insights.pieces.unwornHint', { when: t(`insights.period.within.${period}`) })
    : t('insights.pieces.hint', { context });

  return (
    <InsightCard
      testID="pieces-card"
      title={t('menu.Pieces')}
      hint={!most.length && hint}
      onSeeAll={() => navigation.navigate('Pieces', { period, ...scope.owner })}
    >
      {ends.map(
        ({ order, id, shown }) =>
          shown.length > 0 && (
            <View key={order}>
              <Text variant="smallStrong" tone="muted">
                {t(`insights.pieces.order.${order}`)}
              </Text>
              {shown.map((piece, index) => (
                <PieceRow
                  key={piece.key}
                  testIDPrefix={id}
                  {...{ scope, piece }}
                  last={index === shown.length - 1}
                />
              ))}
            </View>
          ),
      )}
    </InsightCard>
  );
}
