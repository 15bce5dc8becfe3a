import type { OwnerParams, RouteTable } from '../../navigation/route-table';

export type InsightsParams = {
  Insights: OwnerParams;
  Pieces: OwnerParams;
  Piece: { name: string; ownerId?: string };
  BeforeYouBuy: undefined;
};

export const insightsRoutes: RouteTable<InsightsParams> = {};
