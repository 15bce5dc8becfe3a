import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { attempt } from '../../components/toast';
import { useAfterClose, type OverlayState } from '../../components/useOverlay';
import { signOut, useUser } from '../../stores/account';
import { useSyncStatus } from '../../stores/sync-status';
import { useUnsentMessages } from '../../stores/unsent-messages';
import { holdsWork } from '../capture/drafts/draft';
import { useDrafts } from '../capture/drafts/useDrafts';

export function SignOutDialog({ visible, onClose }: OverlayState) {
  const { t } = useTranslation();
  const { role } = useUser();
  const drafts = useDrafts().drafts.filter(holdsWork);
  const unsent = useSyncStatus().unsent + useUnsentMessages().length + drafts.length;
  const { closeThen, onClosed } = useAfterClose(onClose);
  const wording = unsent
    ? {
        title: t('sync.signOut.unsentTitle', { count: unsent }),
        message: t('sync.signOut.unsentMessage'),
        cancelLabel: t('sync.signOut.stay'),
        confirmLabel: t('sync.signOut.discardAndSignOut'),
      }
    : {
        title: t('sync.signOut.title'),
        message: t(`sync.signOut.message.${role}`),
        confirmLabel: t('sync.signOut.action'),
      };
  return (
    <Dialog
      testID="sign-out"
      {...{ visible, onClose, onClosed }}
      {...wording}
      danger={unsent > 0}
      onConfirm={() => closeThen(() => void attempt(signOut()))}
    />
  );
}
