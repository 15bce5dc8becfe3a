import type { OwnerParams, RouteTable } from '../../navigation/route-table';

export type HistoryParams = {
  Worn: OwnerParams;
  Calendar: OwnerParams;
};

export const historyRoutes: RouteTable<HistoryParams> = {};
