import { View } from 'react-native';
import { AboutLinks } from '#/components/account/AboutLinks';
import { Text } from '#/components/design-system/Text';
import { t } from '#/translations';

/** Both stores ask that people accept the terms before they can write to others. */
export function TermsNote({ testID }: { testID: string }) {
  return (
    <View>
      <Text variant="caption" tone="muted" centered>
        {t('welcome.acceptTerms')}
      </Text>
      <AboutLinks testID={testID} />
    </View>
  );
}
