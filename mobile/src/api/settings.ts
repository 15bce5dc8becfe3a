import type {
  AccountChanges,
  ChangeEmail,
  ChangePassword,
  ResetPassword,
  SignedIn,
  User,
} from '@lookbook/core/api/accounts';
import type { Confirmation } from '@lookbook/core/api/platform-sign-in';
import { api, apiRequest, dataOf } from './http';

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
