import type { LinkingOptions } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { lazyComponent } from '#/components/design-system/lazy-component';
import { canChangeServer } from '#/device/system/server-address';
import { LookbookScreen } from '#/screens/lookbook/LookbookScreen';
import { type AppParams, type Audience, HOME, type RouteName } from './types';

interface Route {
  /** The browser's address. `:name` takes a param; the other params go in the query. */
  path: string;
  /** It declares its own props as `ScreenProps<'Name'>`. */
  screen: ComponentType<never>;
  /** Who can open it. Without this, everyone who is signed in. */
  audience?: Audience;
  /** False where this build has no use for the screen. */
  offered?: boolean;
}

const ThreadsScreen = lazyComponent(
  async () => (await import('#/screens/threads/ThreadsScreen')).ThreadsScreen,
);

const ThreadScreen = lazyComponent(
  async () => (await import('#/screens/threads/ThreadScreen')).ThreadScreen,
);

const ROUTES: Record<RouteName, Route> = {
  Welcome: {
    path: '',
    audience: 'signedOut',
    screen: lazyComponent(
      async () => (await import('#/screens/welcome/WelcomeScreen')).WelcomeScreen,
    ),
  },
  SignIn: {
    path: 'sign-in',
    audience: 'signedOut',
    screen: lazyComponent(
      async () => (await import('#/screens/welcome/SignInScreen')).SignInScreen,
    ),
  },
  SignUp: {
    path: 'sign-up',
    audience: 'signedOut',
    screen: lazyComponent(
      async () => (await import('#/screens/welcome/SignUpScreen')).SignUpScreen,
    ),
  },
  PickRole: {
    path: 'finish-sign-up',
    audience: 'signedOut',
    screen: lazyComponent(
      async () => (await import('#/screens/welcome/PickRoleScreen')).PickRoleScreen,
    ),
  },
  ResetPassword: {
    path: 'reset-password',
    audience: 'signedOut',
    screen: lazyComponent(
      async () => (await import('#/screens/welcome/ResetPasswordScreen')).ResetPasswordScreen,
    ),
  },
  Server: {
    path: 'server',
    audience: 'signedOut',
    offered: canChangeServer,
    screen: lazyComponent(
      async () => (await import('#/screens/welcome/ServerScreen')).ServerScreen,
    ),
  },

  Lookbook: { path: '', audience: 'client', screen: LookbookScreen },
  LookDetail: {
    path: 'looks/:lookId',
    screen: lazyComponent(
      async () => (await import('#/screens/look-detail/LookDetailScreen')).LookDetailScreen,
    ),
  },
  LookPhotos: {
    path: 'looks/:lookId/photos',
    screen: lazyComponent(
      async () => (await import('#/screens/look-detail/LookPhotosScreen')).LookPhotosScreen,
    ),
  },
  CropPhoto: {
    path: 'looks/:lookId/crop',
    screen: lazyComponent(
      async () => (await import('#/screens/look-detail/CropPhotoScreen')).CropPhotoScreen,
    ),
  },
  SameOutfit: {
    path: 'same-outfit',
    audience: 'client',
    screen: lazyComponent(
      async () => (await import('#/screens/same-outfit/SameOutfitScreen')).SameOutfitScreen,
    ),
  },

  LookForm: {
    path: 'look-form',
    screen: lazyComponent(
      async () => (await import('#/screens/capture/LookFormScreen')).LookFormScreen,
    ),
  },
  Import: {
    path: 'import',
    screen: lazyComponent(
      async () => (await import('#/screens/capture/ImportScreen')).ImportScreen,
    ),
  },
  Board: {
    path: 'board',
    screen: lazyComponent(async () => (await import('#/screens/board/BoardScreen')).BoardScreen),
  },
  MarkGarment: {
    path: 'board/mark',
    screen: lazyComponent(
      async () => (await import('#/screens/board/MarkGarmentScreen')).MarkGarmentScreen,
    ),
  },

  Worn: {
    path: 'worn',
    screen: lazyComponent(async () => (await import('#/screens/history/WornScreen')).WornScreen),
  },
  Calendar: {
    path: 'calendar',
    screen: lazyComponent(
      async () => (await import('#/screens/history/CalendarScreen')).CalendarScreen,
    ),
  },

  DayPicker: {
    path: 'days/:date',
    audience: 'client',
    screen: lazyComponent(
      async () => (await import('#/screens/days/DayPickerScreen')).DayPickerScreen,
    ),
  },
  Packing: {
    path: 'packing',
    audience: 'client',
    screen: lazyComponent(async () => (await import('#/screens/days/PackingScreen')).PackingScreen),
  },

  Insights: {
    path: 'insights',
    screen: lazyComponent(
      async () => (await import('#/screens/insights/InsightsScreen')).InsightsScreen,
    ),
  },
  FigureLooks: {
    path: 'insights/:figure',
    screen: lazyComponent(
      async () => (await import('#/screens/insights/FigureScreen')).FigureScreen,
    ),
  },
  Pieces: {
    path: 'pieces',
    screen: lazyComponent(
      async () => (await import('#/screens/insights/PiecesScreen')).PiecesScreen,
    ),
  },
  Piece: {
    // The name goes in the query: in a path, one such as ".." would lead elsewhere.
    path: 'piece',
    screen: lazyComponent(async () => (await import('#/screens/insights/PieceScreen')).PieceScreen),
  },
  IdlePieces: {
    path: 'unworn-pieces',
    audience: 'client',
    screen: lazyComponent(
      async () => (await import('#/screens/insights/IdlePiecesScreen')).IdlePiecesScreen,
    ),
  },
  Review: {
    path: 'review',
    audience: 'client',
    screen: lazyComponent(
      async () => (await import('#/screens/insights/ReviewScreen')).ReviewScreen,
    ),
  },
  BeforeYouBuy: {
    path: 'before-you-buy',
    audience: 'client',
    screen: lazyComponent(
      async () => (await import('#/screens/insights/BeforeYouBuyScreen')).BeforeYouBuyScreen,
    ),
  },

  MyStylist: {
    path: 'stylist',
    audience: 'client',
    screen: lazyComponent(
      async () => (await import('#/screens/my-stylist/MyStylistScreen')).MyStylistScreen,
    ),
  },
  Quiz: {
    path: 'quiz',
    screen: lazyComponent(async () => (await import('#/screens/quiz/QuizScreen')).QuizScreen),
  },
  Matches: {
    path: 'matches',
    audience: 'client',
    screen: lazyComponent(
      async () => (await import('#/screens/my-stylist/MatchesScreen')).MatchesScreen,
    ),
  },

  Clients: {
    path: '',
    audience: 'stylist',
    screen: lazyComponent(
      async () => (await import('#/screens/clients/ClientsScreen')).ClientsScreen,
    ),
  },
  Workspace: {
    path: 'clients/:ownerId',
    audience: 'stylist',
    screen: lazyComponent(
      async () => (await import('#/screens/clients/WorkspaceScreen')).WorkspaceScreen,
    ),
  },
  Profile: {
    path: 'profile',
    audience: 'stylist',
    screen: lazyComponent(
      async () => (await import('#/screens/profile/ProfileScreen')).ProfileScreen,
    ),
  },

  Threads: { path: 'threads', screen: ThreadsScreen },
  ClientThreads: { path: 'clients/:ownerId/threads', audience: 'stylist', screen: ThreadsScreen },
  Thread: { path: 'threads/:lookId', screen: ThreadScreen },
  ServiceThread: { path: 'services/:serviceId/thread', screen: ThreadScreen },

  Settings: {
    path: 'settings',
    screen: lazyComponent(
      async () => (await import('#/screens/settings/SettingsScreen')).SettingsScreen,
    ),
  },
  ChangePassword: {
    path: 'settings/password',
    screen: lazyComponent(
      async () => (await import('#/screens/settings/ChangePasswordScreen')).ChangePasswordScreen,
    ),
  },
  SyncStatus: {
    path: 'sync',
    screen: lazyComponent(
      async () => (await import('#/screens/sync/SyncStatusScreen')).SyncStatusScreen,
    ),
  },
};

export const routesFor = (viewer: Audience) =>
  (Object.entries(ROUTES) as [RouteName, Route][]).filter(
    ([, { audience, offered = true }]) =>
      offered && (audience ? audience === viewer : viewer !== 'signedOut'),
  );

/** Gives each screen an address in the browser, with home beneath it so that Back leads there. */
export const linkingFor = (audience: Audience): LinkingOptions<AppParams> => ({
  prefixes: [],
  config: {
    initialRouteName: HOME[audience],
    screens: Object.fromEntries(routesFor(audience).map(([name, { path }]) => [name, path])),
  },
});
