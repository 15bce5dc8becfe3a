import { Dialog } from '#/components/design-system/Dialog';
import type { OverlayControl } from '#/components/design-system/useOverlay';
import { t } from '#/translations';

interface Props {
  overlay: OverlayControl;
  onDiscard: () => void;
}

export function DiscardDialog({ overlay, onDiscard }: Props) {
  return (
    <Dialog
      {...overlay.props}
      testID="draft-discard-dialog"
      title={t('capture.draft.discardTitle')}
      message={t('capture.draft.discardMessage')}
      cancelLabel={t('capture.draft.keep')}
      confirmLabel={t('common.discard')}
      danger
      onConfirm={() => overlay.closeThen(onDiscard)}
    />
  );
}
