import type {
  AccountChanges,
  ChangeEmail,
  ChangePassword,
  ResetPassword,
  SignedIn,
  SignIn,
  SignUp,
  User,
} from '@lookbook/core/api/accounts';
import type { Confirmation, PlatformSignIn, Providers } from '@lookbook/core/api/platform-sign-in';
import { api, apiRequest, connect, dataOf } from './http';

const SIGN_OUT_TIMEOUT_MS = 3000;

export const signUp = (form: SignUp) => api().post<SignedIn>('/auth/sign-up', form).then(dataOf);
export const signIn = (form: SignIn) => api().post<SignedIn>('/auth/sign-in', form).then(dataOf);
export const fetchUser = () => api().get<User>('/me').then(dataOf);
export const revokeToken = (serverUrl: string, tokenHash: string) =>
  connect(serverUrl).http.post('/auth/revoke', { tokenHash }, { timeout: SIGN_OUT_TIMEOUT_MS });

export const fetchProviders = () => api().get<Providers>('/auth/providers').then(dataOf);
export const signInWithPlatform = (request: PlatformSignIn) =>
  api().post<SignedIn>('/auth/platform', request).then(dataOf);

export const changeAccount = (changes: AccountChanges) =>
  api().patch<User>('/me', changes).then(dataOf);
export const changePassword = (form: ChangePassword) =>
  api().post<SignedIn>('/me/password', form).then(dataOf);
export const changeEmail = (form: ChangeEmail) => api().post<User>('/me/email', form).then(dataOf);
export const confirmIdentity = (confirmation: Confirmation) =>
  api().post('/me/confirm', confirmation);
export const resetPassword = (form: ResetPassword) =>
  api().post<SignedIn>('/auth/reset-password', form).then(dataOf);
export const deleteAccount = () => api().delete('/me');
export const exportRequest = () => apiRequest('/me/export');
