import { unwornInSeason } from '@lookbook/core/boards/pieces';
import type { OwnedPiece } from '@lookbook/core/insights/pieces';
import { wardrobeOf } from '@lookbook/core/pieces/wardrobe';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Carousel } from '#/components/design-system/Carousel';
import { Section } from '#/components/design-system/Section';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import type { Scope } from '#/components/insights/scope';
import { PiecePicture } from '#/components/looks/PiecePicture';
import { useAppNavigation } from '#/navigation/types';
import { topPiecesOf } from '#/state/insights/figures';
import type { LookView } from '#/state/lookbook/lookbook';
import { useMayStyle } from '#/state/styling/clients';
import { space } from '#/theme';
import { t } from '#/translations';

const PICTURE_WIDTH = 80;
const UNWORN_SHOWN = 8;

export const TopPieces = memo(function TopPieces({ scope }: { scope: Scope }) {
  const tiles = topPiecesOf(scope).map(piece => ({
    piece,
    label: `${piece.name}, ${t('common.wears', { count: piece.wearCount })}`,
    caption: t('insights.times', { count: piece.wearCount }),
    onPress: () => scope.openPiece(piece.name),
  }));
  const title = t('clients.brief.pieces');
  return <Strip testID="brief-piece" ownerId={scope.ownerId} {...{ title, tiles }} />;
});

/** While the stylist is at work, each of them starts a board. */
export const UnwornPieces = memo(function UnwornPieces({ scope }: { scope: Scope }) {
  const navigation = useAppNavigation();
  const { ownerId, looks, pieces, today } = scope;
  const mayStyle = useMayStyle(ownerId);
  const unworn = useMemo(
    () => unwornInSeason(wardrobeOf(looks, pieces), looks, today).slice(0, UNWORN_SHOWN),
    [looks, pieces, today],
  );
  const tiles = unworn.map(piece =>
    mayStyle
      ? {
          piece,
          label: t('board.unworn.start', { name: piece.name }),
          caption: t('board.unworn.hint'),
          onPress: () => navigation.navigate('Board', { ownerId, piece: piece.name }),
        }
      : { piece, label: piece.name, onPress: () => scope.openPiece(piece.name) },
  );
  const title = t('board.filters.unworn');
  return <Strip testID="brief-unworn-piece" {...{ ownerId, title, tiles }} />;
});

interface StripProps {
  /** Each tile gets `<testID>-<key>`, and the strip its plural. */
  testID: string;
  title: string;
  ownerId: string;
  tiles: { piece: OwnedPiece<LookView>; label: string; caption?: string; onPress: () => void }[];
}

/** Shows nothing for a client who names no pieces. */
function Strip({ testID, title, ownerId, tiles }: StripProps) {
  if (tiles.length === 0) return null;
  return (
    <Section testID={`${testID}s`} title={title}>
      <Carousel>
        {tiles.map(({ piece, caption, ...control }) => (
          <Tappable
            key={piece.key}
            testID={`${testID}-${piece.key}`}
            {...control}
            style={styles.piece}
          >
            <PiecePicture {...{ piece, ownerId }} style={styles.picture} />
            <TightText>
              <Text variant="captionStrong" numberOfLines={1}>
                {piece.name}
              </Text>
              <Text variant="caption" tone="muted">
                {caption}
              </Text>
            </TightText>
          </Tappable>
        ))}
      </Carousel>
    </Section>
  );
}

const styles = StyleSheet.create({
  piece: { width: PICTURE_WIDTH },
  picture: { width: PICTURE_WIDTH, marginBottom: space.xs },
});
