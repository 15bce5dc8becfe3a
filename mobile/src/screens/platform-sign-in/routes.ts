import type { RouteTable } from '../../navigation/route-table';

export type PlatformSignInParams = {
  PickRole: undefined;
};

export const platformSignInRoutes: RouteTable<PlatformSignInParams> = {};
