import type { WornPiece } from '@lookbook/core/insights/pieces';
import Check from 'lucide-react-native/icons/check';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import { PiecePicture } from '#/components/looks/PiecePicture';
import type { LookView } from '#/state/lookbook/lookbook';
import { colors, grid, radii, sizes, space } from '#/theme';

interface Props {
  piece: WornPiece<LookView>;
  ownerId: string;
  picked: boolean;
  onPress: () => void;
}

export function PieceTile({ piece, ownerId, picked, onPress }: Props) {
  const { t } = useTranslation();
  const count = piece.wearCount;
  const wears = count ? t('common.wears', { count }) : t('look.neverWorn');
  return (
    <Tappable
      testID={`board-piece-${piece.key}`}
      label={`${piece.name}, ${wears}`}
      role="checkbox"
      aria-checked={picked}
      onPress={onPress}
      style={styles.tile}
    >
      <View>
        <PiecePicture {...{ piece, ownerId }} style={styles.picture} />
        {picked && (
          <View style={styles.picked}>
            <View style={styles.tick}>
              <Icon glyph={Check} tone="inverse" small />
            </View>
          </View>
        )}
      </View>
      <TightText>
        <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
          {piece.name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {wears}
        </Text>
      </TightText>
    </Tappable>
  );
}

/** Stands among the pieces, for the clothes that have no name. */
export function MarkTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const label = t('board.mark.open');
  return (
    <Tappable testID="board-mark" {...{ label, onPress }} style={styles.tile}>
      <View style={styles.mark}>
        <Icon glyph={Scan} />
        <TightText>
          <Text variant="captionStrong" centered>
            {label}
          </Text>
        </TightText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: grid.gap / 2, paddingBottom: space.sm },
  picture: { width: '100%' },
  name: { marginTop: space.xs },
  picked: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: space.xxs,
    borderWidth: sizes.selectionBorder,
    borderColor: colors.control,
    borderRadius: radii.control,
  },
  tick: { padding: space.xxs, borderRadius: radii.full, backgroundColor: colors.control },
  mark: {
    aspectRatio: grid.pieceRatio,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
