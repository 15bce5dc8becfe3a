import { StyleSheet, View } from 'react-native';
import { AboutLinks } from '#/components/account/AboutLinks';
import { Button } from '#/components/design-system/Button';
import { lazyComponent } from '#/components/design-system/lazy-component';
import { Notice } from '#/components/design-system/Notice';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { canChangeServer } from '#/device/system/server-address';
import type { ScreenProps } from '#/navigation/types';
import { useAccount } from '#/state/session/account';
import { space, TIGHT_FONT_SCALE } from '#/theme';
import { t } from '#/translations';
import { WelcomeArt } from './components/WelcomeArt';

const PlatformButtons = lazyComponent(
  async () => (await import('./components/PlatformButtons')).PlatformButtons,
);

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { serverUrl, ending } = useAccount();
  const open = (next: 'SignIn' | 'SignUp') =>
    serverUrl ? navigation.navigate(next) : navigation.navigate('Server', { next });

  return (
    <Screen testID="welcome">
      <Text variant="heading" centered style={styles.name}>
        {t('common.appName')}
      </Text>
      <WelcomeArt />
      <View style={styles.group}>
        <Text role="heading" variant="hero" maxFontSizeMultiplier={TIGHT_FONT_SCALE} centered>
          {t('welcome.headline')}
        </Text>
        <Text tone="muted" centered>
          {t('welcome.pitch')}
        </Text>
      </View>
      {ending && <Notice testID={`welcome-${ending}`} message={t(`welcome.${ending}`)} />}
      <View style={styles.group}>
        <Button
          testID="welcome-sign-up"
          label={t('welcome.createAccount')}
          onPress={() => open('SignUp')}
        />
        <Button
          testID="welcome-sign-in"
          label={t('welcome.signIn')}
          variant="outline"
          onPress={() => open('SignIn')}
        />
        <PlatformButtons />
        {canChangeServer && (
          <Button
            testID="welcome-server"
            label={
              serverUrl
                ? t('welcome.server.current', { address: serverUrl })
                : t('welcome.server.choose')
            }
            variant="text"
            compact
            onPress={() => navigation.navigate('Server')}
          />
        )}
        <AboutLinks testID="welcome" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: space.lg },
  group: { gap: space.sm },
});
