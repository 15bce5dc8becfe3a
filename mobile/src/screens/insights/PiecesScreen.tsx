import { PERIODS } from '@lookbook/core/insights/period';
import { PIECE_ORDERS } from '@lookbook/core/insights/pieces';
import {
  inOrder,
  isByCost,
  listPieces,
  piecesMatching,
  SHELF_NAMES,
  type ShelfName,
} from '@lookbook/core/pieces/browse';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '#/components/design-system/Chip';
import { ChipRow } from '#/components/design-system/ChipRow';
import { DESTINATION_ICONS } from '#/components/design-system/destination-icons';
import { EmptyState } from '#/components/design-system/EmptyState';
import { IconButton } from '#/components/design-system/IconButton';
import { Screen } from '#/components/design-system/Screen';
import { SearchField } from '#/components/design-system/SearchField';
import { useOverlay } from '#/components/design-system/useOverlay';
import { useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { PieceGrid } from '#/components/looks/PieceGrid';
import { oneOf, type ScreenProps } from '#/navigation/types';
import { grid, space } from '#/theme';
import { t } from '#/translations';
import { AddPieceSheet } from './components/pieces/AddPieceSheet';
import { OrderSheet } from './components/pieces/OrderSheet';
import { costFact, wearFact } from './components/pieces/piece-fact';

export function PiecesScreen({ route: { params }, navigation }: ScreenProps<'Pieces'>) {
  const scope = useScope(params?.ownerId, oneOf(PERIODS, params?.period, 'all'));
  const { looks, pieces: records, period, today } = scope;
  const [adding, ordering] = [useOverlay(), useOverlay()];
  const [chosenShelf, setShelf] = useState<ShelfName>();
  const [query, setQuery] = useState('');

  const listed = useMemo(
    () => listPieces(looks, records, period, today),
    [looks, records, period, today],
  );
  const hasPrices = listed.some(piece => piece.price);
  const orders = PIECE_ORDERS.filter(each => hasPrices || !isByCost(each));
  const order = oneOf(orders, params?.order, 'mostWorn');
  const shelves = SHELF_NAMES.filter(name => listed.some(piece => piece.shelf === name));
  const shelf = shelves.find(name => name === chosenShelf);
  const ordered = useMemo(() => inOrder(listed, order), [listed, order]);
  const shown = useMemo(() => piecesMatching(ordered, query, shelf), [ordered, query, shelf]);

  const { openPiece } = scope;
  const open = useCallback(({ name }: { name: string }) => openPiece(name), [openPiece]);
  const add = { testID: 'pieces-add', label: t('pieces.add.title'), onPress: adding.open };
  const orderName = t(`insights.pieces.order.${order}`);
  const showAll = () => {
    setQuery('');
    setShelf(undefined);
  };
  const chips = [undefined, ...shelves].map(category => {
    const [key, selected] = [category ?? 'all', category === shelf] as const;
    const onPress = () => setShelf(selected ? undefined : category);
    const label = t(`pieces.categories.${key}`);
    const chip = (
      <Chip testID={`pieces-category-${key}`} role="radio" {...{ label, selected, onPress }} />
    );
    return { key, selected, chip };
  });

  return (
    <Screen
      testID="pieces-screen"
      title={t('menu.Pieces')}
      subtitle={
        listed.length
          ? [orderName, ...(period === 'all' ? [] : [t(`insights.period.short.${period}`)])].join(
              ' · ',
            )
          : undefined
      }
      scroll={false}
      right={scope.isOwn && <IconButton {...add} icon={Plus} variant="raised" />}
    >
      <WhenReady scope={scope}>
        {listed.length ? (
          <>
            <View style={styles.controls}>
              <View style={styles.search}>
                <SearchField
                  testID="pieces-search"
                  label={t('pieces.search')}
                  value={query}
                  onChangeText={setQuery}
                />
              </View>
              <IconButton
                testID="pieces-order"
                label={t('pieces.order.change', { order: orderName })}
                icon={ArrowUpDown}
                onPress={ordering.open}
              />
            </View>
            {shelves.length > 1 && (
              <View>
                <ChipRow label={t('pieces.categoryTitle')} chips={chips} />
              </View>
            )}
            <PieceGrid
              key={`${period} ${order} ${shelf}`}
              testID="pieces-list"
              ownerId={scope.ownerId}
              pieces={shown}
              tileOf={piece => ({
                testID: `piece-tile-${piece.key}`,
                fact: isByCost(order) ? costFact(piece) : wearFact(piece, period),
              })}
              onPress={open}
              empty={
                <EmptyState
                  testID="pieces-no-match"
                  title={t('pieces.noMatch')}
                  action={{
                    testID: 'pieces-show-all',
                    label: t('pieces.showAll'),
                    onPress: showAll,
                  }}
                />
              }
            />
          </>
        ) : (
          <EmptyState
            testID="pieces-empty"
            icon={DESTINATION_ICONS.Pieces}
            title={t('insights.pieces.emptyTitle')}
            message={t('insights.pieces.hint', { context: scope.voice })}
            action={scope.isOwn ? { ...add, testID: 'pieces-add-first' } : undefined}
          />
        )}
      </WhenReady>
      <OrderSheet
        {...{ order, orders, period }}
        overlay={ordering}
        onChange={navigation.setParams}
      />
      {scope.isOwn && <AddPieceSheet scope={scope} overlay={adding} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: grid.margin,
    paddingBottom: space.xs,
  },
  search: { flex: 1 },
});
