import { zodResolver } from '@hookform/resolvers/zod';
import { type ChangePassword, changePasswordSchema } from '@lookbook/core/api/accounts';
import { useForm } from 'react-hook-form';
import { changePassword, signIn } from '#/api/account';
import { UnreachableError } from '#/api/errors';
import { NewPasswordField } from '#/components/account/NewPasswordField';
import { submitWith } from '#/components/design-system/form-errors';
import { PasswordField } from '#/components/design-system/FormField';
import { FormFooter } from '#/components/design-system/FormFooter';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { logAndDescribe } from '#/format/errors';
import type { ScreenProps } from '#/navigation/types';
import { renewSession, useUser } from '#/state/session/account';
import { signInSignal } from '#/state/session/lifetime';
import { showToast } from '#/state/session/toasts';
import { t } from '#/translations';

/** When the answer is lost, signing in with the new password tells whether it is in force. */
const changeOrFindOut = (email: string | null, change: ChangePassword) =>
  changePassword(change).catch((error: unknown) => {
    if (!(error instanceof UnreachableError) || !email) throw error;
    return signIn({ email, password: change.newPassword }).catch(() => Promise.reject(error));
  });

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { email } = useUser();
  const title = t('settings.password.change');
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submit = submitWith(form, async values => {
    const signal = signInSignal();
    try {
      await renewSession(() => changeOrFindOut(email, values));
      if (navigation.isFocused()) navigation.popTo('Settings');
      showToast(t('settings.password.changed'));
    } catch (error) {
      const isUnsure = error instanceof UnreachableError;
      const unsure = t('settings.password.unsure');
      if (signal.aborted) return;
      if (!navigation.isFocused()) showToast(isUnsure ? unsure : logAndDescribe(error));
      else if (isUnsure) form.setError('root', { message: unsure });
      else throw error;
    }
  });

  return (
    <Screen
      testID="change-password"
      title={title}
      footer={
        <FormFooter
          testID="change-password"
          label={title}
          control={form.control}
          onSubmit={submit}
        />
      }
    >
      <PasswordField
        testID="change-password-current"
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        testID="change-password-new"
        control={form.control}
        onSubmitEditing={submit}
      />
      <Text variant="small" tone="muted">
        {t('settings.password.about')}
      </Text>
    </Screen>
  );
}
