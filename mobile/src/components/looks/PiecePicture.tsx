import type { OwnedPiece } from '@lookbook/core/insights/pieces';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { DESTINATION_ICONS } from '#/components/design-system/destination-icons';
import { Icon } from '#/components/design-system/Icon';
import type { LookView } from '#/state/lookbook/lookbook';
import { usePiecePicture } from '#/state/pieces/pieces';
import { colors, grid, radii } from '#/theme';
import { Photo } from './Photo';
import { PhotoPart } from './PhotoPart';

interface Props {
  piece: OwnedPiece<LookView>;
  /** A client's piece that is in no Look needs it. */
  ownerId?: string;
  /** Beside a line of text, where a thumbnail is sharp enough. */
  small?: boolean;
  testID?: string;
  /** Gives it a width. */
  style?: StyleProp<ViewStyle>;
}

/** How a piece is shown, wherever it appears. */
export function PiecePicture({ piece, ownerId, small, testID, style }: Props) {
  const picture = usePiecePicture(piece, ownerId ?? piece.looks[0]?.ownerId);
  const frame = { testID, style: [styles.picture, style] };
  if (!picture) {
    return (
      <View testID={testID} style={[styles.blank, frame.style]}>
        <Icon glyph={DESTINATION_ICONS.Pieces} tone="muted" />
      </View>
    );
  }
  const { photo, crop, source } = picture;
  return crop ? (
    <PhotoPart {...frame} photo={photo} crop={crop} fill={source === 'body'} sharp={!small} />
  ) : (
    <Photo {...frame} photo={photo} fit={source === 'chosen' ? 'contain' : 'cover'} />
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: grid.pieceRatio, borderRadius: radii.control },
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tile },
});
