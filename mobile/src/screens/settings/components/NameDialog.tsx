import { zodResolver } from '@hookform/resolvers/zod';
import { accountChangesSchema } from '@lookbook/core/api/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changeAccount } from '#/api/settings';
import { Dialog } from '#/components/design-system/Dialog';
import { submitWith } from '#/components/design-system/form-errors';
import { NameField } from '#/components/design-system/FormField';
import { Notice } from '#/components/design-system/Notice';
import type { OverlayState } from '#/components/design-system/useOverlay';
import { rememberUser, useUser } from '#/state/session/account';

export function NameDialog(overlay: OverlayState) {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const form = useForm({ resolver: zodResolver(accountChangesSchema), values: { displayName } });
  const { errors, isSubmitting } = form.formState;
  const save = submitWith(form, async changes => {
    await rememberUser(await changeAccount(changes));
    overlay.onClose();
  });

  return (
    <Dialog
      {...overlay}
      testID="name-dialog"
      title={t('welcome.name')}
      confirmLabel={t('common.save')}
      busy={isSubmitting}
      onConfirm={save}
      onClosed={() => form.reset({ displayName })}
    >
      <NameField
        testID="name-dialog-name"
        control={form.control}
        name="displayName"
        hideLabel
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Notice testID="name-dialog-error" message={errors.root?.message} danger />
    </Dialog>
  );
}
