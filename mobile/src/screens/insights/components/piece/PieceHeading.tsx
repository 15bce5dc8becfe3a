import { type ShelfName, shelfOf } from '@lookbook/core/pieces/browse';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { Sheet } from '#/components/design-system/Sheet';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import { PiecePicture } from '#/components/looks/PiecePicture';
import { edits } from '#/state/lookbook/lookbook-actions';
import { usePiecePicture } from '#/state/pieces/pieces';
import { attempt } from '#/state/session/toasts';
import { radii, sizes, space } from '#/theme';
import { t } from '#/translations';
import { CategoryChips } from './CategoryChips';
import type { PieceSheetProps } from './sheet-props';

interface Props extends Omit<PieceSheetProps, 'overlay'> {
  onPicture: () => void;
  onCategory: () => void;
}

/** The piece's picture, name and category. Its owner taps the first and last to change them. */
export function PieceHeading({ scope, piece, onPicture, onCategory }: Props) {
  const category = t(`pieces.category.${shelfOf(piece.name, scope.pieces)}`);
  const source = usePiecePicture(piece, scope.ownerId)?.source;
  const action = t(source && source !== 'look' ? 'pieces.picture.change' : 'pieces.picture.set');
  const picture = <PiecePicture piece={piece} ownerId={scope.ownerId} style={styles.picture} />;
  return (
    <View style={styles.heading}>
      {scope.isOwn ? (
        <Tappable testID="piece-picture" label={action} onPress={onPicture} style={styles.place}>
          {picture}
          <TightText>
            <Text variant="captionStrong" tone="muted" centered>
              {action}
            </Text>
          </TightText>
        </Tappable>
      ) : (
        <View style={styles.place}>{picture}</View>
      )}
      <View style={styles.words}>
        <Text testID="piece-name" role="heading" variant="title">
          {piece.name}
        </Text>
        {scope.isOwn ? (
          <ChipGroup>
            <Chip
              testID="piece-category"
              label={category}
              name={t('pieces.categoryIs', { category })}
              trailingIcon={ChevronDown}
              quiet
              onPress={onCategory}
            />
          </ChipGroup>
        ) : (
          <Text tone="muted">{category}</Text>
        )}
      </View>
    </View>
  );
}

export function CategorySheet({ scope, piece, overlay }: PieceSheetProps) {
  const choose = (category: ShelfName) =>
    overlay.closeThen(() => void attempt(edits().editPiece(piece.name, { category })));
  return (
    <Sheet {...overlay.props} testID="category-sheet" title={t('pieces.categoryTitle')}>
      <CategoryChips value={shelfOf(piece.name, scope.pieces)} onChange={choose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  place: { width: sizes.piecePicture, gap: space.xs },
  picture: { borderRadius: radii.tile },
  words: { flex: 1 },
});
