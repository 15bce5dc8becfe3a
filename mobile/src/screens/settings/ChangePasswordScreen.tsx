import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordSchema } from '@lookbook/core/api/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changePassword } from '#/api/settings';
import { NewPasswordField } from '#/components/account/NewPasswordField';
import { submitWith } from '#/components/design-system/form-errors';
import { PasswordField } from '#/components/design-system/FormField';
import { FormFooter } from '#/components/design-system/FormFooter';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import type { ScreenProps } from '#/navigation/types';
import { renewSession } from '#/state/session/account';
import { showToast } from '#/state/session/toasts';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const title = t('settings.password.change');
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submit = submitWith(form, async values => {
    await renewSession(() => changePassword(values));
    navigation.popTo('Settings');
    showToast(t('settings.password.changed'));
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
