import { Dialog } from '#/components/design-system/Dialog';
import { type OverlayState, useAfterClose } from '#/components/design-system/useOverlay';
import { holdsWork } from '#/state/drafts/draft';
import { useDrafts } from '#/state/drafts/useDrafts';
import { useSyncStatus } from '#/state/lookbook/sync-status';
import { signOut, useUser } from '#/state/session/account';
import { attempt } from '#/state/session/toasts';
import { t } from '#/translations';

export function SignOutDialog(overlay: OverlayState) {
  const { role } = useUser();
  const drafts = useDrafts().drafts.filter(holdsWork);
  const unsent = useSyncStatus().unsent + drafts.length;
  const { closeThen, props } = useAfterClose(overlay);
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
      {...props}
      {...wording}
      danger={unsent > 0}
      onConfirm={() => closeThen(() => void attempt(signOut()))}
    />
  );
}
