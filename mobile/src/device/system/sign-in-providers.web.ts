import type { Providers } from '@lookbook/core/api/platform-sign-in';
import type { SignInOffer } from './sign-in-providers';

// Neither library runs in a browser, and the page calls no outside host.
export const hasSignInProviders: boolean = false;

export const signInOffers = (_providers: Providers): SignInOffer[] => [];
