import type { Control } from 'react-hook-form';
import { FormField } from '#/components/design-system/FormField';
import { needsHttps } from '#/device/system/server-address';
import { t } from '#/translations';

interface Props {
  testID: string;
  control: Control<{ address: string }>;
  onSubmitEditing: () => void;
}

export function ServerAddressField(props: Props) {
  return (
    <FormField
      {...props}
      name="address"
      label={t('welcome.server.address')}
      hint={t(needsHttps() ? 'welcome.server.httpsExample' : 'welcome.server.example')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
    />
  );
}
