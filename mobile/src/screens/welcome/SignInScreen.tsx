import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@lookbook/core/api/accounts';
import { useForm } from 'react-hook-form';
import { signIn } from '#/api/account';
import { Button } from '#/components/design-system/Button';
import { submitWith } from '#/components/design-system/form-errors';
import { EmailField, PasswordField } from '#/components/design-system/FormField';
import { FormFooter } from '#/components/design-system/FormFooter';
import { Screen } from '#/components/design-system/Screen';
import type { ScreenProps } from '#/navigation/types';
import { beginSession } from '#/state/session/account';
import { t } from '#/translations';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submit = submitWith(form, async values => beginSession(await signIn(values)));

  return (
    <Screen
      testID="sign-in"
      title={t('welcome.signIn')}
      footer={
        <FormFooter
          testID="sign-in"
          label={t('welcome.signIn')}
          control={form.control}
          onSubmit={submit}
        />
      }
    >
      <EmailField
        testID="sign-in-email"
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        testID="sign-in-password"
        control={form.control}
        name="password"
        label={t('common.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        testID="sign-in-forgot-password"
        label={t('welcome.forgotPassword')}
        variant="text"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
