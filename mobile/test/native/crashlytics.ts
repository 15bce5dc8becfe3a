import { NativeModules } from 'react-native';

/** The build has no Firebase config files until a test calls `link`. */
export const crashlytics = {
  userId: '',
  errors: [],
  link: () => (NativeModules.NativeRNFBTurboCrashlytics = {}),
  reset() {
    delete NativeModules.NativeRNFBTurboCrashlytics;
    Object.assign(crashlytics, { userId: '', errors: [] });
  },
};

export const getCrashlytics = jest.fn(() => {
  if (!NativeModules.NativeRNFBTurboCrashlytics) throw new Error('No Firebase App was created');
  return crashlytics;
});

export async function setUserId(instance, id) {
  if (typeof id !== 'string') throw new Error('The supplied userId must be a string value.');
  instance.userId = id;
}

export function recordError(instance, error) {
  if (error instanceof Error) instance.errors.push(error);
}
