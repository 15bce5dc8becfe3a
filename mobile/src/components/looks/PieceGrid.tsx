import type { OwnedPiece } from '@lookbook/core/insights/pieces';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EvenRows } from '#/components/design-system/EvenRows';
import { Icon } from '#/components/design-system/Icon';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { useToastRoom } from '#/components/design-system/text-scale';
import { useGridColumns, useGridWidth } from '#/components/design-system/useGridColumns';
import type { LookView } from '#/state/lookbook/lookbook';
import { colors, grid, radii, sizes, space, TIGHT_FONT_SCALE, typography } from '#/theme';
import { GRID_INSET } from './LookGrid';
import { PiecePicture } from './PiecePicture';

type Piece = OwnedPiece<LookView>;

/** Of the window's height. */
const TRAY_SHARE = 0.3;

interface Props<P> {
  testID: string;
  ownerId: string;
  pieces: readonly P[];
  /** The line beneath a piece's name, and what else tells its tile from the others. */
  tileOf: (piece: P) => Pick<TileProps, 'testID' | 'fact' | 'picked'>;
  onPress: (piece: Piece) => void;
  /** Smaller tiles, for a part of a screen. */
  isTray?: boolean;
  /** Takes the first place. */
  lead?: ReactElement;
  header?: ReactElement | false;
  empty?: ReactElement;
}

/** A virtualised grid of pieces by picture. */
export function PieceGrid<P extends Piece>(props: Props<P>) {
  const { ownerId, pieces, tileOf, onPress, isTray, lead, ...rows } = props;
  const columns = useGridColumns() + (isTray ? 1 : 0);
  const [rowWidth, setRowWidth] = useState(useGridWidth() - 2 * GRID_INSET);
  const width = rowWidth / columns - grid.gap;
  const textScale = Math.min(useWindowDimensions().fontScale, TIGHT_FONT_SCALE);
  const words = 2 * typography.caption.lineHeight * textScale;
  const first = lead ? 1 : 0;

  function renderPlace(place: number, column: number) {
    const piece = pieces[place - first];
    if (piece)
      return <Tile key={column} {...tileOf(piece)} {...{ piece, ownerId, onPress, width }} />;
    return (
      place < first && (
        <View key={column} style={[styles.tile, { width }]}>
          {lead}
        </View>
      )
    );
  }
  return (
    <EvenRows
      {...rows}
      count={Math.ceil((first + pieces.length) / columns)}
      rowHeight={width / grid.pieceRatio + words + space.lg}
      columns={columns}
      usualShare={isTray ? TRAY_SHARE : undefined}
      renderRow={row =>
        Array.from({ length: columns }, (_, column) => renderPlace(row * columns + column, column))
      }
      onRowWidth={setRowWidth}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: useToastRoom() }]}
    />
  );
}

interface TileProps extends Pick<Props<Piece>, 'testID' | 'ownerId' | 'onPress'> {
  piece: Piece;
  fact: string;
  /** Makes the tile a checkbox. */
  picked?: boolean;
  width: number;
}

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_FONT_SCALE };

const Tile = memo(function Tile(props: TileProps) {
  const { testID, piece, ownerId, fact, picked, onPress, width } = props;
  return (
    <Tappable
      testID={testID}
      label={`${piece.name}, ${fact}`}
      {...(picked !== undefined && { role: 'checkbox', 'aria-checked': picked })}
      onPress={() => onPress(piece)}
      style={[styles.tile, { width }]}
    >
      <PiecePicture piece={piece} ownerId={ownerId} style={styles.picture} />
      {picked && (
        <View style={styles.picked}>
          <View style={styles.tick}>
            <Icon glyph={Check} tone="inverse" small />
          </View>
        </View>
      )}
      <Text variant="captionStrong" {...ONE_LINE}>
        {piece.name}
      </Text>
      <Text variant="caption" tone="muted" {...ONE_LINE}>
        {fact}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_INSET },
  tile: { margin: grid.gap / 2 },
  picture: { borderRadius: radii.tile, marginBottom: space.xs },
  picked: {
    position: 'absolute',
    width: '100%',
    aspectRatio: grid.pieceRatio,
    alignItems: 'flex-end',
    padding: space.xs,
    borderWidth: sizes.selectionBorder,
    borderColor: colors.control,
    borderRadius: radii.tile,
  },
  tick: { padding: space.xxs, borderRadius: radii.full, backgroundColor: colors.control },
});
