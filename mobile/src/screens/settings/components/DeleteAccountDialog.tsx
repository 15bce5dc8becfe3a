import { useTranslation } from 'react-i18next';
import { deleteAccount } from '#/api/settings';
import { Dialog } from '#/components/design-system/Dialog';
import { Notice } from '#/components/design-system/Notice';
import type { OverlayState } from '#/components/design-system/useOverlay';
import { describeError } from '#/format/errors';
import { endSessionWith, useUser } from '#/state/session/account';
import { useOnlineAction } from '#/state/session/queries';

export function DeleteAccountDialog(overlay: OverlayState) {
  const { t } = useTranslation();
  const { role } = useUser();
  const deletion = useOnlineAction({ mutationFn: () => endSessionWith(deleteAccount, 'deleted') });
  return (
    <Dialog
      {...overlay}
      testID="delete-account"
      title={t('settings.delete.title')}
      message={t(`settings.delete.${role}`)}
      confirmLabel={t('settings.delete.action')}
      danger
      busy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onClosed={deletion.reset}
    >
      <Notice
        testID="delete-account-error"
        message={deletion.error && describeError(deletion.error)}
        danger
      />
    </Dialog>
  );
}
