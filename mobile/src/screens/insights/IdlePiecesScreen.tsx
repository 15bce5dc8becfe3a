import { formatPrice } from '@lookbook/core/money';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '#/components/design-system/EmptyState';
import { List } from '#/components/design-system/List';
import { ListRow } from '#/components/design-system/ListRow';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { PiecePicture } from '#/components/looks/PiecePicture';
import { formatLastWorn } from '#/format/dates';
import { formatTotals } from '#/format/numbers';
import { useSpending } from '#/state/insights/figures';
import { sizes, space } from '#/theme';
import { t } from '#/translations';

/** The pieces whose prices add up to what sits unworn in season. */
export function IdlePiecesScreen() {
  const scope = useScope(undefined);
  const { idle, idleTotals } = useSpending(scope);
  return (
    <Screen
      testID="idle-pieces-screen"
      title={t('insights.money.title')}
      subtitle={scope.status === 'ready' ? formatTotals(idleTotals) : undefined}
      scroll={false}
    >
      <WhenReady scope={scope}>
        {idle.length ? (
          <List
            testID="idle-pieces"
            data={idle}
            keyExtractor={({ piece }) => piece.key}
            renderItem={({ item: { piece, priceCents, currency } }) => (
              <View style={readableColumn}>
                <ListRow
                  testID={`idle-piece-${piece.key}`}
                  title={piece.name}
                  subtitle={formatLastWorn(piece.lastWornAt, scope.today)}
                  value={formatPrice(priceCents, currency)}
                  leading={<PiecePicture piece={piece} small style={styles.picture} />}
                  onPress={() => scope.openPiece(piece.name)}
                  style={styles.row}
                />
              </View>
            )}
          />
        ) : (
          <EmptyState testID="idle-pieces-empty" title={t('insights.money.none')} />
        )}
      </WhenReady>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  picture: { width: sizes.target },
});
