import { zodResolver } from '@hookform/resolvers/zod';
import { changeEmailSchema } from '@lookbook/core/api/accounts';
import { useForm } from 'react-hook-form';
import { changeEmail } from '#/api/account';
import { submitWith } from '#/components/design-system/form-errors';
import { EmailField, PasswordField } from '#/components/design-system/FormField';
import type { OverlayState } from '#/components/design-system/useOverlay';
import { rememberUser, useUser } from '#/state/session/account';
import { t } from '#/translations';
import { FormDialog } from './FormDialog';

export function EmailDialog(overlay: OverlayState) {
  const values = { email: useUser().email ?? '', password: '' };
  const form = useForm({ resolver: zodResolver(changeEmailSchema), values });
  const save = submitWith(form, async change => {
    await rememberUser(await changeEmail(change));
    overlay.onClose();
  });

  return (
    <FormDialog
      {...overlay}
      form={form}
      testID="email-dialog"
      title={t('settings.changeEmail')}
      confirmLabel={t('common.save')}
      onConfirm={save}
    >
      <EmailField
        testID="email-dialog-email"
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        testID="email-dialog-password"
        control={form.control}
        name="password"
        label={t('common.password')}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
    </FormDialog>
  );
}
