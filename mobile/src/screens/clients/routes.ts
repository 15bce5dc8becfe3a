import { lazyComponent } from '../../components/lazy-component';
import type { RouteTable } from '../../navigation/route-table';

export type ClientsParams = {
  Clients: undefined;
  /** `view` is `brief`, `lookbook` or `mine`. */
  Workspace: { ownerId: string; view?: string };
  Profile: undefined;
};

export const clientsRoutes: RouteTable<ClientsParams> = {
  Clients: {
    path: '',
    audience: 'stylist',
    screen: lazyComponent(async () => (await import('./ClientsScreen')).ClientsScreen),
  },
  Workspace: {
    path: 'clients/:ownerId',
    audience: 'stylist',
    screen: lazyComponent(async () => (await import('./WorkspaceScreen')).WorkspaceScreen),
  },
  Profile: {
    path: 'profile',
    audience: 'stylist',
    screen: lazyComponent(async () => (await import('./ProfileScreen')).ProfileScreen),
  },
};
