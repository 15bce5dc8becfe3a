import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import { colors, grid, radii, space } from '#/theme';
import { t } from '#/translations';

/** Stands among the pieces, for the clothes that have no name. */
export function MarkTile({ onPress }: { onPress: () => void }) {
  const label = t('board.mark.open');
  return (
    <Tappable testID="board-mark" {...{ label, onPress }} style={styles.mark}>
      <Icon glyph={Scan} />
      <TightText>
        <Text variant="captionStrong" centered>
          {label}
        </Text>
      </TightText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  mark: {
    aspectRatio: grid.pieceRatio,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
});
