import { lazyComponent } from '../../components/lazy-component';
import { canChangeServer } from '../../device/server-address';
import type { RouteTable } from '../../navigation/route-table';

export type WelcomeParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  Server: { next?: 'SignIn' | 'SignUp' } | undefined;
};

export const welcomeRoutes: RouteTable<WelcomeParams> = {
  Welcome: {
    path: '',
    audience: 'signedOut',
    screen: lazyComponent(async () => (await import('./WelcomeScreen')).WelcomeScreen),
  },
  SignIn: {
    path: 'sign-in',
    audience: 'signedOut',
    screen: lazyComponent(async () => (await import('./SignInScreen')).SignInScreen),
  },
  SignUp: {
    path: 'sign-up',
    audience: 'signedOut',
    screen: lazyComponent(async () => (await import('./SignUpScreen')).SignUpScreen),
  },
  ...(canChangeServer && {
    Server: {
      path: 'server',
      audience: 'signedOut',
      screen: lazyComponent(async () => (await import('./ServerScreen')).ServerScreen),
    },
  }),
};
