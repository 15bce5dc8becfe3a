import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '#/components/design-system/FormField';
import { needsHttps } from '#/device/system/server-address';

interface Props {
  testID: string;
  control: Control<{ address: string }>;
  onSubmitEditing: () => void;
}

export function ServerAddressField(props: Props) {
  const { t } = useTranslation();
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
