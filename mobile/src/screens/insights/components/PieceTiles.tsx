import type { OwnedPiece } from '@lookbook/core/insights/pieces';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import type { Scope } from '#/components/insights/scope';
import { PiecePicture } from '#/components/looks/PiecePicture';
import type { LookView } from '#/state/lookbook/lookbook';
import { grid, radii, space } from '#/theme';

export interface PieceTile {
  testID: string;
  piece: OwnedPiece<LookView>;
  /** Short lines under its name. */
  facts: readonly string[];
}

/** A few pieces by picture, three to a row. Each opens its page. */
export function PieceTiles({ scope, tiles }: { scope: Scope; tiles: readonly PieceTile[] }) {
  return (
    <View style={styles.tiles}>
      {tiles.map(({ testID, piece, facts }) => (
        <View key={testID} style={styles.place}>
          <Tappable
            testID={testID}
            label={[piece.name, ...facts].join(', ')}
            onPress={() => scope.openPiece(piece.name)}
          >
            <PiecePicture piece={piece} ownerId={scope.ownerId} style={styles.picture} />
            <TightText>
              <Text variant="smallStrong" numberOfLines={2}>
                {piece.name}
              </Text>
              {facts.map(fact => (
                <Text key={fact} variant="caption" tone="muted">
                  {fact}
                </Text>
              ))}
            </TightText>
          </Tappable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginHorizontal: -grid.gap / 2,
  },
  place: { width: `${100 / grid.minColumns}%`, paddingHorizontal: grid.gap / 2 },
  picture: { width: '100%', borderRadius: radii.tile, marginBottom: space.xs },
});
