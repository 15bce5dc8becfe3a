import type { Provider } from '@lookbook/core/api/platform-sign-in';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { signInWithPlatform } from '#/api/account';
import { ApiError } from '#/api/errors';
import { Tappable } from '#/components/design-system/Tappable';
import { ProviderArtwork } from '#/device/system/ProviderArtwork';
import type { SignInOffer } from '#/device/system/sign-in-providers';
import { useAppNavigation } from '#/navigation/types';
import { useSignInOffers } from '#/state/session/about';
import { beginSession } from '#/state/session/account';
import { forgetKeptName, useNewcomer, withKeptName } from '#/state/session/newcomer';
import { showErrorToast } from '#/state/session/toasts';
import { colors, radii } from '#/theme';
import { t } from '#/translations';

/** One button for each provider that both the server and the phone are set up for. */
export function PlatformButtons() {
  const navigation = useAppNavigation();
  const [busyWith, setBusyWith] = useState<Provider>();

  async function signIn(offer: SignInOffer) {
    const given = await offer.identify();
    if (!given) return;
    const identity = await withKeptName(given);
    try {
      await beginSession(await signInWithPlatform({ proof: identity.proof }));
      await forgetKeptName();
    } catch (error) {
      if (!(error instanceof ApiError && error.is('role_needed'))) throw error;
      useNewcomer.setState({ offer, identity });
      navigation.navigate('PickRole');
    }
  }

  function start(offer: SignInOffer) {
    if (busyWith) return;
    setBusyWith(offer.provider);
    void signIn(offer)
      .catch(showErrorToast)
      .finally(() => setBusyWith(undefined));
  }

  return useSignInOffers().map(offer => (
    <Tappable
      key={offer.provider}
      testID={`welcome-${offer.provider}`}
      label={t(`platformSignIn.${offer.provider}`)}
      aria-busy={busyWith === offer.provider}
      onPress={() => start(offer)}
    >
      <ProviderArtwork provider={offer.provider} cornerRadius={radii.button} />
      {busyWith === offer.provider && (
        <ActivityIndicator
          aria-hidden
          color={colors.text}
          style={[StyleSheet.absoluteFill, styles.veil]}
        />
      )}
    </Tappable>
  ));
}

const styles = StyleSheet.create({ veil: { backgroundColor: colors.overPhoto } });
