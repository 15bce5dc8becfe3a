import type { WornPiece } from '@lookbook/core/insights/pieces';
import type { OverlayControl } from '#/components/design-system/useOverlay';
import type { Scope } from '#/components/insights/scope';
import type { LookView } from '#/state/lookbook/lookbook';

export interface PieceSheetProps {
  scope: Scope;
  piece: WornPiece<LookView>;
  overlay: OverlayControl;
}
