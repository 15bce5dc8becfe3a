import type { RouteTable } from '../../navigation/route-table';

export type ClientsParams = {
  Clients: undefined;
  Workspace: { ownerId: string };
  Profile: undefined;
};

export const clientsRoutes: RouteTable<ClientsParams> = {};
