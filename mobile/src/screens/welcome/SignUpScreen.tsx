import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema } from '@lookbook/core/api/accounts';
import { LIMITS } from '@lookbook/core/limits';
import { useForm } from 'react-hook-form';
import { signUp } from '#/api/account';
import { submitWith } from '#/components/design-system/form-errors';
import { EmailField, NameField, PasswordField } from '#/components/design-system/FormField';
import { FormFooter } from '#/components/design-system/FormFooter';
import { Screen } from '#/components/design-system/Screen';
import { beginSession } from '#/state/session/account';
import { t } from '#/translations';
import { RoleFields } from './components/RoleFields';
import { TermsNote } from './components/TermsNote';

export function SignUpScreen() {
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { role: 'client', inviteCode: '', displayName: '', email: '', password: '' },
  });
  const submit = submitWith(form, async values => beginSession(await signUp(values)));

  return (
    <Screen
      testID="sign-up"
      title={t('welcome.createAccount')}
      footer={
        <FormFooter
          testID="sign-up"
          label={t('welcome.createAccount')}
          control={form.control}
          onSubmit={submit}
        />
      }
    >
      <RoleFields testID="sign-up" control={form.control} />
      <NameField
        testID="sign-up-name"
        control={form.control}
        name="displayName"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        testID="sign-up-email"
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        testID="sign-up-password"
        control={form.control}
        name="password"
        label={t('common.password')}
        hint={t('welcome.passwordHint', { count: LIMITS.passwordMin })}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <TermsNote testID="sign-up" />
    </Screen>
  );
}
