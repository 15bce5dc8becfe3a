import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { ServerAddressField } from '#/components/account/ServerAddressField';
import { submitWith } from '#/components/design-system/form-errors';
import { FormFooter } from '#/components/design-system/FormFooter';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { watchForeground } from '#/device/system/connectivity';
import type { ScreenProps } from '#/navigation/types';
import { changeServer, useAccount } from '#/state/session/account';
import { findServer } from '#/state/session/server-url';
import { t } from '#/translations';

export function ServerScreen({ navigation, route }: ScreenProps<'Server'>) {
  const form = useForm({ defaultValues: { address: useAccount(state => state.serverUrl) } });

  const submit = submitWith(form, async values => {
    const found = await findServer(values.address);
    if ('problem' in found) return form.setError('address', { message: found.problem });
    await changeServer(found.url);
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
      <ServerAddressField testID="server-address" control={form.control} onSubmitEditing={submit} />
    </Screen>
  );
}
