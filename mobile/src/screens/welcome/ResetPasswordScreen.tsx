import { zodResolver } from '@hookform/resolvers/zod';
import { resetPasswordSchema } from '@lookbook/core/api/accounts';
import { useForm } from 'react-hook-form';
import { resetPassword } from '#/api/account';
import { NewPasswordField } from '#/components/account/NewPasswordField';
import { submitWith } from '#/components/design-system/form-errors';
import { EmailField, FormField } from '#/components/design-system/FormField';
import { FormFooter } from '#/components/design-system/FormFooter';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import type { ScreenProps } from '#/navigation/types';
import { beginSession } from '#/state/session/account';
import { t } from '#/translations';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email: route.params?.email ?? '', code: '', newPassword: '' },
  });
  const { control, setFocus } = form;
  const submit = submitWith(form, async values => beginSession(await resetPassword(values)));

  return (
    <Screen
      testID="reset-password"
      title={t('settings.reset.title')}
      footer={
        <FormFooter
          testID="reset-password"
          label={t('settings.reset.submit')}
          control={control}
          onSubmit={submit}
        />
      }
    >
      <Text tone="muted">{t('settings.reset.about')}</Text>
      <EmailField
        testID="reset-password-email"
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('code')}
      />
      <FormField
        testID="reset-password-code"
        control={control}
        name="code"
        label={t('settings.reset.code')}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField testID="reset-password-new" control={control} onSubmitEditing={submit} />
    </Screen>
  );
}
