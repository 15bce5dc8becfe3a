import { zodResolver } from '@hookform/resolvers/zod';
import { accountChangesSchema } from '@lookbook/core/api/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { submitWith } from '../../components/form-errors';
import { NameField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import type { OverlayState } from '../../components/useOverlay';
import { changeAccount } from '../../services/settings-api';
import { rememberUser, useUser } from '../../stores/account';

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
