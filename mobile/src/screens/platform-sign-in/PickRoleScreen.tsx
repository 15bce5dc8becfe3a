import { zodResolver } from '@hookform/resolvers/zod';
import { newPlatformUserSchema, type NewPlatformUser } from '@lookbook/core/api/platform-sign-in';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { submitWith } from '../../components/form-errors';
import { NameField } from '../../components/FormField';
import { FormFooter } from '../../components/FormFooter';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { ApiError } from '../../services/api-error';
import { signInWithPlatform } from '../../services/platform-sign-in-api';
import { beginSession } from '../../stores/account';
import { RoleFields } from '../welcome/RoleFields';
import { useNewcomer, type Newcomer } from './newcomer';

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
  const { t } = useTranslation();
  const newcomer = useNewcomer();
  const form = useForm({
    resolver: zodResolver(newPlatformUserSchema),
    defaultValues: { role: 'client', inviteCode: '', displayName: newcomer?.identity.name ?? '' },
  });
  const submit = submitWith(form, async newUser => {
    if (newcomer) await beginSession(await signUp(newcomer, newUser));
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
    </Screen>
  );
}
