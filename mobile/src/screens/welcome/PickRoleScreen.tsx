import { zodResolver } from '@hookform/resolvers/zod';
import { type NewPlatformUser, newPlatformUserSchema } from '@lookbook/core/api/platform-sign-in';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { signInWithPlatform } from '#/api/account';
import { ApiError } from '#/api/errors';
import { submitWith } from '#/components/design-system/form-errors';
import { NameField } from '#/components/design-system/FormField';
import { FormFooter } from '#/components/design-system/FormFooter';
import { Screen } from '#/components/design-system/Screen';
import type { ScreenProps } from '#/navigation/types';
import { beginSession } from '#/state/session/account';
import { forgetKeptName, type Newcomer, useNewcomer } from '#/state/session/newcomer';
import { t } from '#/translations';
import { RoleFields } from './components/RoleFields';
import { TermsNote } from './components/TermsNote';

/** Apple's token lasts ten minutes, which finding an invite code can outlast. */
async function signUp({ offer, identity }: Newcomer, newUser: NewPlatformUser) {
  try {
    return await signInWithPlatform({ proof: identity.proof, newUser });
  } catch (error) {
    const renewed = error instanceof ApiError && error.status === 401 && (await offer.identify());
    if (!renewed) throw error;
    useNewcomer.setState({ offer, identity: renewed });
    return signInWithPlatform({ proof: renewed.proof, newUser });
  }
}

export function PickRoleScreen({ navigation }: ScreenProps<'PickRole'>) {
  const newcomer = useNewcomer();
  const form = useForm({
    resolver: zodResolver(newPlatformUserSchema),
    defaultValues: { role: 'client', inviteCode: '', displayName: newcomer?.identity.name ?? '' },
  });
  const submit = submitWith(form, async newUser => {
    if (!newcomer) return;
    await beginSession(await signUp(newcomer, newUser));
    await forgetKeptName();
  });

  useEffect(() => {
    // Opened by its address alone, the screen has nobody to sign up.
    if (!useNewcomer.getState()) navigation.popToTop();
    return () => useNewcomer.setState(null, true);
  }, [navigation]);

  return (
    <Screen
      testID="pick-role"
      title={t('platformSignIn.finish')}
      footer={
        <FormFooter
          testID="pick-role"
          label={t('welcome.createAccount')}
          control={form.control}
          onSubmit={submit}
        />
      }
    >
      <RoleFields testID="pick-role" control={form.control} />
      <NameField
        testID="pick-role-name"
        control={form.control}
        name="displayName"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <TermsNote testID="pick-role" />
    </Screen>
  );
}
