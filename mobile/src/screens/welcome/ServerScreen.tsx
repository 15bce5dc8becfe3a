import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { serverAnswers } from '#/api/health';
import { submitWith } from '#/components/design-system/form-errors';
import { FormField } from '#/components/design-system/FormField';
import { FormFooter } from '#/components/design-system/FormFooter';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { watchForeground } from '#/device/system/connectivity';
import type { ScreenProps } from '#/navigation/types';
import { changeServer, useAccount } from '#/state/session/account';
import { serverUrlFrom } from '#/state/session/server-url';

export function ServerScreen({ navigation, route }: ScreenProps<'Server'>) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { address: useAccount(state => state.serverUrl) } });
  const refuse = (message: string) => form.setError('address', { message });

  const submit = submitWith(form, async values => {
    const address = serverUrlFrom(values.address);
    if (!address) return refuse(t('welcome.server.invalid'));
    if (!(await serverAnswers(address)))
      return refuse(t('welcome.server.unreachable', { address }));
    await changeServer(address);
    if (!navigation.isFocused()) return;
    if (route.params?.next) navigation.replace(route.params.next);
    else navigation.goBack();
  });

  // iOS fails the first call to a home server while it asks for the Local Network permission.
  useEffect(() => watchForeground(() => form.getFieldState('address').invalid && void submit()));

  return (
    <Screen
      testID="server"
      title={t('welcome.server.title')}
      footer={
        <FormFooter
          testID="server"
          label={t('welcome.server.connect')}
          control={form.control}
          onSubmit={submit}
        />
      }
    >
      <Text tone="muted">{t('welcome.server.about')}</Text>
      <FormField
        testID="server-address"
        control={form.control}
        name="address"
        label={t('welcome.server.address')}
        hint={t('welcome.server.example')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
