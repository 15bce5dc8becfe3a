import type { SignedIn, SignIn, SignUp, User } from '@lookbook/core/api/accounts';
import { api, connect, dataOf } from './http';

const SIGN_OUT_TIMEOUT_MS = 3000;

export const signUp = (form: SignUp) => api().post<SignedIn>('/auth/sign-up', form).then(dataOf);
export const signIn = (form: SignIn) => api().post<SignedIn>('/auth/sign-in', form).then(dataOf);
export const fetchUser = () => api().get<User>('/me').then(dataOf);
export const revokeToken = (serverUrl: string, tokenHash: string) =>
  connect(serverUrl).http.post('/auth/revoke', { tokenHash }, { timeout: SIGN_OUT_TIMEOUT_MS });
