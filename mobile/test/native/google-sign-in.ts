import { NativeModules } from 'react-native';

// The build's URL scheme, as AppDelegate hands it over, suits the test server's iOS client.
NativeModules.SettingsManager = {
  getConstants: () => ({ settings: { urlSchemes: ['ios-client'] } }),
};

export const statusCodes = {
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE',
};

export const GoogleSignin = {
  configure: jest.fn(),
  hasPlayServices: jest.fn(async () => true),
  /** Cancelling resolves. A test signs in with `mockResolvedValueOnce`. */
  signIn: jest.fn(async () => ({ type: 'cancelled', data: null })),
  signOut: jest.fn(async () => null),
};

export const GoogleSigninButton = Object.assign(() => null, { Size: { Wide: 1 } });

export const isErrorWithCode = error => error instanceof Error && 'code' in error;
