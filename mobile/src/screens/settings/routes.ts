import type { RouteTable } from '../../navigation/route-table';

export type SettingsParams = {
  Settings: undefined;
  ChangePassword: undefined;
  ResetPassword: undefined;
};

export const settingsRoutes: RouteTable<SettingsParams> = {};
