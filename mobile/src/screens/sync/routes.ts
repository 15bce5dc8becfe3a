import type { RouteTable } from '../../navigation/route-table';

export type SyncParams = {
  SyncStatus: undefined;
};

export const syncRoutes: RouteTable<SyncParams> = {};
