import Archive from 'lucide-react-native/icons/archive';
import { Button } from '#/components/design-system/Button';
import { Dialog } from '#/components/design-system/Dialog';
import { type OverlayState, useAfterClose } from '#/components/design-system/useOverlay';
import { setArchived } from '#/state/lookbook/look-actions';
import type { LookView } from '#/state/lookbook/lookbook';
import { edits } from '#/state/lookbook/lookbook-actions';
import { useUser } from '#/state/session/account';
import { attempt, showToast } from '#/state/session/toasts';
import { t } from '#/translations';

interface Props extends OverlayState {
  /** Of one lookbook. */
  looks: readonly LookView[];
  /** Called once the dialog has gone and the change is stored. */
  onDone: (outcome: 'deleted' | 'archived') => void;
}

/** Says how many wears would go with the Looks, and offers their owner Archive instead. */
export function DeleteLooksDialog({ looks, onDone, ...overlay }: Props) {
  const { closeThen, props } = useAfterClose(overlay);
  const userId = useUser().id;
  const ownerId = looks[0]?.ownerId ?? userId;
  const count = looks.length;
  const wearCount = looks.reduce((sum, look) => sum + look.wearCount, 0);
  const wears = t('common.wears', { count: wearCount });
  const photos = looks[0]?.photos.length ?? 1;
  const whose = {
    count,
    photos,
    context: count === 1 && photos > 1 ? ('several' as const) : undefined,
  };

  const remove = async () => {
    const lookIds = looks.map(look => look.id);
    if (!(await attempt(edits().deleteLooks(ownerId, lookIds)))) return;
    showToast(t('lookDetail.delete.deleted', { count }));
    onDone('deleted');
  };
  const archive = async () => (await setArchived(looks, true)) && onDone('archived');

  return (
    <Dialog
      {...props}
      testID="delete-dialog"
      title={t('lookDetail.delete.title', { count })}
      message={
        wearCount > 0
          ? t('lookDetail.delete.photosAndWears', { ...whose, wears })
          : t('lookDetail.delete.photos', whose)
      }
      confirmLabel={t('common.delete')}
      danger
      onConfirm={() => closeThen(remove)}
    >
      {ownerId === userId && looks.some(look => !look.archived) && (
        <Button
          testID="delete-dialog-archive"
          label={t('lookDetail.delete.archiveInstead')}
          icon={Archive}
          variant="text"
          compact
          onPress={() => closeThen(archive)}
        />
      )}
    </Dialog>
  );
}
