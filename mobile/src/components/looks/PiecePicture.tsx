import type { OwnedPiece } from '@lookbook/core/insights/pieces';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { LookView } from '#/state/lookbook/lookbook';
import { grid, radii } from '#/theme';
import { Photo } from './Photo';

interface Props {
  piece: OwnedPiece<LookView>;
  /** Gives it a width. */
  style?: StyleProp<ViewStyle>;
}

/** How a piece is shown, wherever it appears. */
export const PiecePicture = ({ piece, style }: Props) => (
  <Photo photo={piece.cover.photo} style={[styles.picture, style]} />
);

const styles = StyleSheet.create({
  picture: { aspectRatio: grid.tileRatio, borderRadius: radii.control },
});
