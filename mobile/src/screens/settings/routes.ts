import { lazyComponent } from '../../components/lazy-component';
import type { RouteTable } from '../../navigation/route-table';

export type SettingsParams = {
  Settings: undefined;
  ChangePassword: undefined;
  ResetPassword: undefined;
};

export const settingsRoutes: RouteTable<SettingsParams> = {
  Settings: {
    path: 'settings',
    screen: lazyComponent(async () => (await import('./SettingsScreen')).SettingsScreen),
  },
  ChangePassword: {
    path: 'settings/password',
    screen: lazyComponent(
      async () => (await import('./ChangePasswordScreen')).ChangePasswordScreen,
    ),
  },
  ResetPassword: {
    path: 'reset-password',
    audience: 'signedOut',
    screen: lazyComponent(async () => (await import('./ResetPasswordScreen')).ResetPasswordScreen),
  },
};
