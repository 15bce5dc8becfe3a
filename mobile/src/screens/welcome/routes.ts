import { lazyComponent } from '../../components/lazy-component';
import type { RouteTable } from '../../navigation/route-table';
import { WelcomeScreen } from './WelcomeScreen';

export type WelcomeParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  Server: undefined;
};

export const welcomeRoutes: RouteTable<WelcomeParams> = {
  Welcome: { path: '', audience: 'signedOut', screen: WelcomeScreen },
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
};
