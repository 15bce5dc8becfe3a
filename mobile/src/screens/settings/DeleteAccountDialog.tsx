import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import type { OverlayState } from '../../components/useOverlay';
import { describeError } from '../../format/errors';
import { deleteAccount } from '../../services/settings-api';
import { endSessionWith, useUser } from '../../stores/account';
import { useOnlineAction } from '../../stores/queries';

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
