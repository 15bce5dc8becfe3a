import type { WornPiece } from '@lookbook/core/insights/pieces';
import type { useOverlay } from '../../../components/useOverlay';
import type { LookView } from '../../../stores/lookbook';
import type { Scope } from '../scope';

export interface PieceSheetProps {
  scope: Scope;
  piece: WornPiece<LookView>;
  overlay: ReturnType<typeof useOverlay>;
}
