import { zodResolver } from '@hookform/resolvers/zod';
import { resetPasswordSchema } from '@lookbook/core/api/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { submitWith } from '../../components/form-errors';
import { EmailField, FormField } from '../../components/FormField';
import { FormFooter } from '../../components/FormFooter';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { resetPassword } from '../../services/settings-api';
import { beginSession } from '../../stores/account';
import { NewPasswordField } from './NewPasswordField';

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email: '', code: '', newPassword: '' },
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
