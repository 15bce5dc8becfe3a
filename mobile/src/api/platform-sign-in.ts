import type { SignedIn } from '@lookbook/core/api/accounts';
import type { PlatformSignIn, Providers } from '@lookbook/core/api/platform-sign-in';
import { api, dataOf } from './http';

export const fetchProviders = () => api().get<Providers>('/auth/providers').then(dataOf);
export const signInWithPlatform = (request: PlatformSignIn) =>
  api().post<SignedIn>('/auth/platform', request).then(dataOf);
