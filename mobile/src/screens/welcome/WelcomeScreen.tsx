import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  return (
    <Screen testID="welcome">
      <Text variant="hero">{t('welcome.headline')}</Text>
      <Button
        testID="welcome-sign-up"
        label={t('welcome.createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        testID="welcome-sign-in"
        variant="outline"
        label={t('welcome.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Screen>
  );
}
