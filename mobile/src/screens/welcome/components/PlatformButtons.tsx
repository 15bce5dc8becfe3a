import type { Provider } from '@lookbook/core/api/platform-sign-in';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ApiError } from '#/api/errors';
import { fetchProviders, signInWithPlatform } from '#/api/platform-sign-in';
import { Tappable } from '#/components/design-system/Tappable';
import { watchForeground } from '#/device/system/connectivity';
import { ProviderArtwork } from '#/device/system/ProviderArtwork';
import {
  hasSignInProviders,
  type SignInOffer,
  signInOffers,
} from '#/device/system/sign-in-providers';
import { useAppNavigation } from '#/navigation/types';
import { beginSession, useAccount } from '#/state/session/account';
import { useNewcomer } from '#/state/session/newcomer';
import { showErrorToast } from '#/state/session/toasts';
import { colors, radii } from '#/theme';

function useOffers(): SignInOffer[] {
  const serverUrl = useAccount(state => state.serverUrl);
  const [found, setFound] = useState<{ serverUrl: string; offers: SignInOffer[] }>();
  useEffect(() => {
    if (!hasSignInProviders || !serverUrl) return;
    // A server that cannot be reached has no buttons, and is asked again when the app returns.
    const ask = () =>
      fetchProviders().then(
        providers => setFound({ serverUrl, offers: signInOffers(providers) }),
        () => undefined,
      );
    void ask();
    return watchForeground(ask);
  }, [serverUrl]);
  return found?.serverUrl === serverUrl ? found.offers : [];
}

/** One button for each provider that both the server and the phone are set up for. */
export function PlatformButtons() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [busyWith, setBusyWith] = useState<Provider>();

  async function signIn(offer: SignInOffer) {
    const identity = await offer.identify();
    if (!identity) return;
    try {
      await beginSession(await signInWithPlatform({ proof: identity.proof }));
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

  return useOffers().map(offer => (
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
