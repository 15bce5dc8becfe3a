import { TurboModuleRegistry } from 'react-native';

type Firebase = typeof import('./crashlytics');

/** A build without Firebase's config files has no native module, and its library must not load. */
function withCrashlytics(use: (firebase: Firebase) => unknown): void {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  import('./crashlytics')
    .then(use)
    .catch((error: unknown) => console.warn('Crashlytics failed', error));
}

export function setCrashUser(id: string | null): void {
  // Crashlytics throws on null; the empty string clears the id.
  withCrashlytics(({ getCrashlytics, setUserId }) => setUserId(getCrashlytics(), id ?? ''));
}

export function reportCrash(error: unknown): void {
  const recorded = error instanceof Error ? error : new Error(String(error));
  withCrashlytics(({ getCrashlytics, recordError }) => recordError(getCrashlytics(), recorded));
}
