import { unwornInSeason } from '@lookbook/core/boards/pieces';
import { SHELF_NAMES, type ShelfName } from '@lookbook/core/pieces/browse';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Chip } from '#/components/design-system/Chip';
import { ChipRow } from '#/components/design-system/ChipRow';
import { Text } from '#/components/design-system/Text';
import { SharedOffset } from '#/components/design-system/useDrawnRows';
import { PieceGrid } from '#/components/looks/PieceGrid';
import type { Board } from '#/screens/board/hooks/useBoard';
import { byShelf, offeredPieces } from '#/state/boards/tray';
import { useLookbook } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';
import { grid, space } from '#/theme';
import { t } from '#/translations';
import { MarkTile } from './MarkTile';

const WEAR_FILTERS = ['mostWorn', 'unworn'] as const;

/** The lookbook's pieces to pick from. While `hidden` it keeps its filters and its place. */
export function PieceTray({ board, hidden }: { board: Board; hidden: boolean }) {
  const { ownerId } = board;
  const { looks, pieces } = useLookbook(ownerId);
  const today = useToday();
  const [wear, setWear] = useState<(typeof WEAR_FILTERS)[number]>();
  const [category, setCategory] = useState<ShelfName>();

  const offered = useMemo(
    () => offeredPieces({ ownerId, looks, pieces }, today),
    [ownerId, looks, pieces, today],
  );
  const shown = useMemo(() => {
    const some = offered.filter(piece => !category || piece.shelf === category);
    if (wear === 'unworn') return unwornInSeason(some, looks, today);
    if (wear) return some.filter(piece => piece.wearCount > 0);
    return byShelf(some);
  }, [offered, category, wear, looks, today]);

  const toggle = useLatestCallback(board.toggle);
  const filters = `${wear} ${category}`;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- other filters start at the top
  const offset = useMemo(() => ({ current: 0 }), [filters]);

  if (hidden) return null;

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
    <SharedOffset value={offset}>
      <View>
        {offered.length > 0 && <ChipRow label={t('board.filters.label')} chips={chips} />}
      </View>
      <PieceGrid
        key={filters}
        testID="board-pieces"
        isTray
        ownerId={ownerId}
        pieces={shown}
        lead={<MarkTile onPress={() => board.mark()} />}
        tileOf={piece => ({
          testID: `board-piece-${piece.key}`,
          fact: piece.wearCount
            ? t('common.wears', { count: piece.wearCount })
            : t('look.neverWorn'),
          picked: !!board.holding(piece),
        })}
        onPress={toggle}
        header={
          shown.length === 0 && (
            <Text testID="board-no-pieces" variant="small" tone="muted" style={styles.none}>
              {t(offered.length > 0 ? 'board.filters.none' : 'board.noPieces')}
            </Text>
          )
        }
      />
    </SharedOffset>
  );
}

const styles = StyleSheet.create({ none: { padding: grid.gap / 2, paddingBottom: space.sm } });
