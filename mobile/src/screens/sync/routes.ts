import { lazyComponent } from '../../components/lazy-component';
import type { RouteTable } from '../../navigation/route-table';

export type SyncParams = {
  SyncStatus: undefined;
};

export const syncRoutes: RouteTable<SyncParams> = {
  SyncStatus: {
    path: 'sync',
    screen: lazyComponent(async () => (await import('./SyncStatusScreen')).SyncStatusScreen),
  },
};
