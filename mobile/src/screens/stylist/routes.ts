import type { RouteTable } from '../../navigation/route-table';

export type StylistParams = {
  MyStylist: undefined;
  Quiz: undefined;
  Matches: undefined;
};

export const stylistRoutes: RouteTable<StylistParams> = {};
