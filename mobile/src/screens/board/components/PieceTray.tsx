import { unwornInSeason } from '@lookbook/core/boards/pieces';
import { inOrder, listPieces, SHELF_NAMES, type ShelfName } from '@lookbook/core/pieces/browse';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '#/components/design-system/Chip';
import { ChipRow } from '#/components/design-system/ChipRow';
import { List } from '#/components/design-system/List';
import { Text } from '#/components/design-system/Text';
import { useGridColumns } from '#/components/design-system/useGridColumns';
import type { Board } from '#/screens/board/hooks/useBoard';
import { useLookbook } from '#/state/lookbook/lookbook';
import { hasStoredPicture } from '#/state/pieces/pieces';
import { useToday } from '#/state/session/today';
import { grid, space } from '#/theme';
import { MarkTile, PieceTile } from './PieceTile';

const WEAR_FILTERS = ['mostWorn', 'unworn'] as const;

/** The lookbook's pieces to pick from. */
export function PieceTray({ board }: { board: Board }) {
  const { t } = useTranslation();
  const { ownerId } = board;
  const { looks, pieces } = useLookbook(ownerId);
  const today = useToday();
  const [wear, setWear] = useState<(typeof WEAR_FILTERS)[number]>();
  const [category, setCategory] = useState<ShelfName>();

  const offered = useMemo(
    () =>
      inOrder(listPieces(looks, pieces, 'all', today), 'mostWorn').filter(
        piece => !piece.archived && hasStoredPicture({ ownerId, looks, pieces }, piece),
      ),
    [ownerId, looks, pieces, today],
  );
  const shown = useMemo(() => {
    const some = offered.filter(piece => !category || piece.shelf === category);
    if (wear === 'unworn') return unwornInSeason(some, looks, today);
    if (wear) return some.filter(piece => piece.wearCount > 0);
    return SHELF_NAMES.flatMap(shelf => some.filter(piece => piece.shelf === shelf));
  }, [offered, category, wear, looks, today]);

  const chip = (key: string, label: string, selected: boolean, onPress: () => void) => ({
    ...{ key, selected },
    chip: <Chip testID={`board-filter-${key}`} {...{ label, selected, onPress }} />,
  });
  const chips = [
    ...WEAR_FILTERS.map(one =>
      chip(one, t(`board.filters.${one}`), one === wear, () =>
        setWear(one === wear ? undefined : one),
      ),
    ),
    ...SHELF_NAMES.filter(one => offered.some(piece => piece.shelf === one)).map(one =>
      chip(one, t(`pieces.categories.${one}`), one === category, () =>
        setCategory(one === category ? undefined : one),
      ),
    ),
  ];

  return (
    <>
      <View>
        {offered.length > 0 && <ChipRow label={t('board.filters.label')} chips={chips} />}
      </View>
      <List
        key={`${wear} ${category}`}
        testID="board-pieces"
        data={[null, ...shown]}
        numColumns={useGridColumns() + 1}
        keyExtractor={piece => (piece ? `piece ${piece.key}` : 'mark')}
        getItemType={piece => (piece ? 'piece' : 'mark')}
        contentContainerStyle={styles.pieces}
        renderItem={({ item: piece }) =>
          piece ? (
            <PieceTile
              {...{ piece, ownerId }}
              picked={!!board.holding(piece)}
              onPress={() => board.toggle(piece)}
            />
          ) : (
            <MarkTile onPress={() => board.mark()} />
          )
        }
        ListFooterComponent={
          shown.length > 0 ? null : (
            <Text testID="board-no-pieces" variant="small" tone="muted" style={styles.none}>
              {t(offered.length > 0 ? 'board.filters.none' : 'board.noPieces')}
            </Text>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  pieces: { paddingHorizontal: grid.margin - grid.gap / 2, paddingTop: space.xs },
  none: { paddingHorizontal: grid.gap / 2 },
});
