export const APPLE_ORIGIN = 'https://appleid.apple.com';
export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export interface AppleSettings {
  /** The iOS app's bundle identifier. */
  clientId: string;
  /** A Sign in with Apple key. Without one, deleting an account cannot revoke Apple's token. */
  key?: { teamId: string; keyId: string; privateKeyPem: string };
  /** Where Apple's keys, token and revoke calls are served. */
  origin?: string;
}

export interface GoogleSettings {
  webClientId: string;
  /** Without it, iPhones do not offer Google. */
  iosClientId?: string;
  keysUrl?: string;
}

/** A provider that is left out is not offered. */
export interface PlatformSignInOptions {
  apple?: AppleSettings;
  google?: GoogleSettings;
}
