import type { LinkingOptions } from '@react-navigation/native';
import { captureRoutes } from '../screens/capture/routes';
import { clientsRoutes } from '../screens/clients/routes';
import { historyRoutes } from '../screens/history/routes';
import { insightsRoutes } from '../screens/insights/routes';
import { lookDetailRoutes } from '../screens/look-detail/routes';
import { lookbookRoutes } from '../screens/lookbook/routes';
import { platformSignInRoutes } from '../screens/platform-sign-in/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { stylistRoutes } from '../screens/stylist/routes';
import { syncRoutes } from '../screens/sync/routes';
import { threadsRoutes } from '../screens/threads/routes';
import { welcomeRoutes } from '../screens/welcome/routes';
import type { Audience, Route, RouteTable } from './route-table';
import type { AppParams, RouteName } from './types';

const ROUTES: RouteTable<AppParams> = {
  ...captureRoutes,
  ...clientsRoutes,
  ...historyRoutes,
  ...insightsRoutes,
  ...lookDetailRoutes,
  ...lookbookRoutes,
  ...platformSignInRoutes,
  ...settingsRoutes,
  ...stylistRoutes,
  ...syncRoutes,
  ...threadsRoutes,
  ...welcomeRoutes,
};

export const HOME = {
  signedOut: 'Welcome',
  client: 'Lookbook',
  stylist: 'Clients',
} as const satisfies Record<Audience, RouteName>;

export const routesFor = (audience: Audience) =>
  (Object.entries(ROUTES) as [RouteName, Route][]).filter(([, route]) =>
    route.audience ? route.audience === audience : audience !== 'signedOut',
  );

/** Gives each screen an address in the browser, with home beneath it so that Back leads there. */
export const linkingFor = (audience: Audience): LinkingOptions<AppParams> => ({
  prefixes: [],
  config: {
    initialRouteName: HOME[audience],
    screens: Object.fromEntries(routesFor(audience).map(([name, { path }]) => [name, path])),
  },
});
