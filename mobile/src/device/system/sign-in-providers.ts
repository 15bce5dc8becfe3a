import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { IdentityProof, Provider, Providers } from '@lookbook/core/api/platform-sign-in';
import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import { Platform, Settings } from 'react-native';
import { newId } from './ids';

export interface PlatformIdentity {
  proof: IdentityProof;
  /** Apple tells the name only the first time. */
  name: string;
}

export interface SignInOffer {
  provider: Provider;
  /** Opens the provider's sheet. Resolves with null when the user backs out. */
  identify(): Promise<PlatformIdentity | null>;
}

export const hasSignInProviders: boolean = true;

async function identifyWithApple(): Promise<PlatformIdentity | null> {
  const nonce = newId();
  try {
    const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME],
      nonce,
    });
    if (!identityToken) throw new Error('Apple gave no identity token.');
    return {
      proof: { provider: 'apple', identityToken, nonce, authorizationCode },
      name: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) return null;
    throw error;
  }
}

async function identifyWithGoogle(
  clientIds: NonNullable<Providers['google']>,
): Promise<PlatformIdentity | null> {
  const { webClientId, iosClientId } = clientIds;
  GoogleSignin.configure({ webClientId, ...(iosClientId && { iosClientId }) });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const answer = await GoogleSignin.signIn();
  if (answer.type === 'cancelled') return null;
  // Our own session takes over. Left signed in, Android would skip the account chooser next time.
  await GoogleSignin.signOut();
  const { idToken, user } = answer.data;
  if (!idToken) throw new Error('Google gave no identity token.');
  return { proof: { provider: 'google', identityToken: idToken }, name: user.name ?? '' };
}

/**
 * Google's library quits an iOS release build whose URL scheme is not the client id reversed.
 * AppDelegate hands over the schemes that the build has.
 */
function isBuiltFor(iosClientId: string | null): boolean {
  const schemes: string[] = Settings.get('urlSchemes') ?? [];
  const needed = iosClientId?.split('.').reverse().join('.').toLowerCase();
  return schemes.some(scheme => scheme.toLowerCase() === needed);
}

/** The providers that both the server and this phone are set up for. */
export function signInOffers({ apple, google }: Providers): SignInOffer[] {
  const offers: SignInOffer[] = [];
  if (apple && appleAuth.isSupported) {
    offers.push({ provider: 'apple', identify: identifyWithApple });
  }
  if (google && (Platform.OS !== 'ios' || isBuiltFor(google.iosClientId))) {
    offers.push({ provider: 'google', identify: () => identifyWithGoogle(google) });
  }
  return offers;
}
