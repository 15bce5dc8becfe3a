import { lazyComponent } from '../../components/lazy-component';
import type { RouteTable } from '../../navigation/route-table';

export type PlatformSignInParams = {
  PickRole: undefined;
};

export const platformSignInRoutes: RouteTable<PlatformSignInParams> = {
  PickRole: {
    path: 'finish-sign-up',
    audience: 'signedOut',
    screen: lazyComponent(async () => (await import('./PickRoleScreen')).PickRoleScreen),
  },
};
