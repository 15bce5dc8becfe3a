import type { RouteTable } from '../../navigation/route-table';

export type LookDetailParams = {
  LookDetail: { lookId: string; ownerId?: string };
};

export const lookDetailRoutes: RouteTable<LookDetailParams> = {};
