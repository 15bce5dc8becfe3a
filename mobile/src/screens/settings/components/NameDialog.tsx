import { zodResolver } from '@hookform/resolvers/zod';
import { accountChangesSchema } from '@lookbook/core/api/accounts';
import { useForm } from 'react-hook-form';
import { changeAccount } from '#/api/account';
import { submitWith } from '#/components/design-system/form-errors';
import { NameField } from '#/components/design-system/FormField';
import type { OverlayState } from '#/components/design-system/useOverlay';
import { rememberUser, useUser } from '#/state/session/account';
import { t } from '#/translations';
import { FormDialog } from './FormDialog';

export function NameDialog(overlay: OverlayState) {
  const { displayName } = useUser();
  const form = useForm({ resolver: zodResolver(accountChangesSchema), values: { displayName } });
  const save = submitWith(form, async changes => {
    await rememberUser(await changeAccount(changes));
    overlay.onClose();
  });

  return (
    <FormDialog
      {...overlay}
      form={form}
      testID="name-dialog"
      title={t('welcome.name')}
      confirmLabel={t('common.save')}
      onConfirm={save}
    >
      <NameField
        testID="name-dialog-name"
        control={form.control}
        name="displayName"
        hideLabel
        enterKeyHint="done"
        onSubmitEditing={save}
      />
    </FormDialog>
  );
}
