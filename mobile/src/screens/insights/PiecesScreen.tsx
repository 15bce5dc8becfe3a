import { PERIODS } from '@lookbook/core/insights/period';
import { comparePieces, PIECE_ORDERS, wornPieces } from '@lookbook/core/insights/pieces';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { DESTINATION_ICONS } from '#/components/design-system/destination-icons';
import { EmptyState } from '#/components/design-system/EmptyState';
import { List } from '#/components/design-system/List';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { useKeptScroll } from '#/components/design-system/useKeptScroll';
import { useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { oneOf, type ScreenProps } from '#/navigation/types';
import { figureOf } from '#/state/insights/figures';
import { space } from '#/theme';
import { PeriodControl } from './components/PeriodControl';
import { PieceRow } from './components/PieceRow';

export function PiecesScreen({ route: { params }, navigation }: ScreenProps<'Pieces'>) {
  const { t } = useTranslation();
  const scope = useScope(params?.ownerId, oneOf(PERIODS, params?.period, 'all'));
  const order = oneOf(PIECE_ORDERS, params?.order, 'mostWorn');
  const ranked = figureOf(scope, wornPieces);
  const pieces = useMemo(() => [...ranked].sort(comparePieces[order]), [ranked, order]);

  const keptScroll = useKeptScroll<(typeof pieces)[number]>(`pieces.${scope.ownerId}`);
  const chooseLook = {
    testID: 'pieces-choose-look',
    label: t('history.worn.openLookbook'),
    onPress: () => navigation.popTo('Lookbook'),
  };
  return (
    <Screen testID="pieces-screen" title={t('menu.Pieces')} scroll={false}>
      <WhenReady scope={scope}>
        {pieces.length ? (
          <>
            <View style={[readableColumn, styles.controls]}>
              <PeriodControl
                testID="pieces-period"
                value={scope.period}
                onChange={period => navigation.setParams({ period })}
              />
              <ChipGroup>
                {PIECE_ORDERS.map(name => (
                  <Chip
                    key={name}
                    testID={`pieces-order-${name}`}
                    label={t(`insights.pieces.order.${name}`)}
                    role="radio"
                    selected={name === order}
                    onPress={() => navigation.setParams({ order: name })}
                  />
                ))}
              </ChipGroup>
            </View>
            <List
              {...keptScroll}
              key={`${scope.period} ${order}`}
              testID="pieces-list"
              data={pieces}
              extraData={scope}
              keyExtractor={piece => piece.key}
              renderItem={({ item: piece }) => (
                <View style={readableColumn}>
                  <PieceRow testIDPrefix="piece-row" {...{ scope, piece }} />
                </View>
              )}
            />
          </>
        ) : (
          <EmptyState
            testID="pieces-empty"
            icon={DESTINATION_ICONS.Pieces}
            title={t('insights.pieces.emptyTitle')}
            message={t('insights.pieces.hint', { context: scope.voice })}
            action={scope.isOwn ? chooseLook : undefined}
          />
        )}
      </WhenReady>
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: space.xs } });
