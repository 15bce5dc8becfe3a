import { formatPrice } from '@lookbook/core/money';
import type { ListedPiece } from '@lookbook/core/pieces/browse';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { EvenRows } from '#/components/design-system/EvenRows';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { useGridColumns, useGridWidth } from '#/components/design-system/useGridColumns';
import type { Scope } from '#/components/insights/scope';
import { GRID_INSET } from '#/components/looks/LookGrid';
import { PiecePicture } from '#/components/looks/PiecePicture';
import type { LookView } from '#/state/lookbook/lookbook';
import { grid, radii, sizes, space, TIGHT_FONT_SCALE, typography } from '#/theme';

interface Props {
  scope: Scope;
  pieces: readonly ListedPiece<LookView>[];
  /** In place of the wears, where a piece has a price. */
  showsCost: boolean;
  empty: ReactElement;
}

export function PieceGrid({ scope, pieces, showsCost, empty }: Props) {
  const columns = useGridColumns();
  const [rowWidth, setRowWidth] = useState(useGridWidth() - 2 * GRID_INSET);
  const width = rowWidth / columns - grid.gap;
  const textScale = Math.min(useWindowDimensions().fontScale, TIGHT_FONT_SCALE);
  const words = 2 * typography.caption.lineHeight * textScale;
  return (
    <EvenRows
      testID="pieces-list"
      count={Math.ceil(pieces.length / columns)}
      rowHeight={width / grid.pieceRatio + words + space.lg}
      columns={columns}
      renderRow={row =>
        pieces
          .slice(row * columns, (row + 1) * columns)
          .map((piece, column) => <Tile key={column} {...{ scope, piece, showsCost, width }} />)
      }
      onRowWidth={setRowWidth}
      empty={empty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

interface TileProps extends Pick<Props, 'scope' | 'showsCost'> {
  piece: ListedPiece<LookView>;
  width: number;
}

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_FONT_SCALE };

const Tile = memo(function Tile({ scope, piece, showsCost, width }: TileProps) {
  const { t } = useTranslation();
  function fact(): string {
    if (showsCost && !piece.price) return t('pieces.noPrice');
    if (showsCost && piece.price) {
      const { perWear, priceCents, currency } = piece.price;
      const cost = formatPrice(perWear ?? priceCents, currency);
      return t(perWear === null ? 'pieces.unwornAt' : 'insights.piece.aWear', { cost });
    }
    if (!piece.looks.length) return t('pieces.inNoLook');
    if (piece.wearCount) return t('common.wears', { count: piece.wearCount });
    if (piece.archived) return t('look.archived');
    return t(`insights.period.unworn.${piece.lastWornAt ? scope.period : 'all'}`);
  }
  return (
    <Tappable
      testID={`piece-tile-${piece.key}`}
      label={`${piece.name}, ${fact()}`}
      onPress={() => scope.openPiece(piece.name)}
      style={[styles.tile, { width }]}
    >
      <PiecePicture piece={piece} ownerId={scope.ownerId} style={styles.picture} />
      <Text variant="captionStrong" {...ONE_LINE}>
        {piece.name}
      </Text>
      <Text variant="caption" tone="muted" {...ONE_LINE}>
        {fact()}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_INSET, paddingBottom: sizes.toastRoom },
  tile: { margin: grid.gap / 2 },
  picture: { borderRadius: radii.tile, marginBottom: space.xs },
});
