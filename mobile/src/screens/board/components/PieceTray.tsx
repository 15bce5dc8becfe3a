import { unwornInSeason } from '@lookbook/core/boards/pieces';
import { PIECE_CATEGORIES } from '@lookbook/core/garments/categories';
import { comparePieces } from '@lookbook/core/insights/pieces';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '#/components/design-system/Chip';
import { ChipRow } from '#/components/design-system/ChipRow';
import { List } from '#/components/design-system/List';
import { Text } from '#/components/design-system/Text';
import { useGridColumns } from '#/components/design-system/useGridColumns';
import type { Board } from '#/screens/board/hooks/useBoard';
import { cutOf } from '#/state/boards/garments';
import { useLookbook } from '#/state/lookbook/lookbook';
import type { PieceView } from '#/state/pieces/pieces';
import { useToday } from '#/state/session/today';
import { grid, space } from '#/theme';
import { MarkTile, PieceTile } from './PieceTile';

const WEAR_FILTERS = ['mostWorn', 'unworn'] as const;
const CATEGORIES = [...PIECE_CATEGORIES, 'none'] as const;

const groupOf = (piece: PieceView) => piece.category ?? 'none';
const byCategory = (a: PieceView, b: PieceView) =>
  CATEGORIES.indexOf(groupOf(a)) - CATEGORIES.indexOf(groupOf(b));

/** The lookbook's pieces to pick from. */
export function PieceTray({ board }: { board: Board }) {
  const { t } = useTranslation();
  const { ownerId, pieces } = board;
  const { looks } = useLookbook(ownerId);
  const today = useToday();
  const [wear, setWear] = useState<(typeof WEAR_FILTERS)[number]>();
  const [category, setCategory] = useState<(typeof CATEGORIES)[number]>();

  const offered = useMemo(
    () => pieces.filter(piece => !piece.archived && cutOf(piece)).sort(comparePieces.mostWorn),
    [pieces],
  );
  const shown = useMemo(() => {
    const some = offered.filter(piece => !category || groupOf(piece) === category);
    if (wear === 'unworn') return unwornInSeason(some, looks, today);
    return wear ? some.filter(piece => piece.wearCount > 0) : some.sort(byCategory);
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
    ...CATEGORIES.filter(one => offered.some(piece => groupOf(piece) === one)).map(one =>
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
