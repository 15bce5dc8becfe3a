import { TurboModuleRegistry } from 'react-native';

type Firebase = typeof import('./crashlytics');

/** A build without Firebase's config files has no native module, and its library must not load. */
function withCrashlytics(use: (firebase: Firebase) => unknown): void {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  import('./crashlytics')
    .then(use)
    .catch((error: unknown) => console.warn('Crashlytics failed', error));
}

/** The library installs its handlers for uncaught errors when it is first used. */
export function startCrashReports(): void {
  withCrashlytics(({ getCrashlytics }) => getCrashlytics());
}

export function setCrashUser(id: string | null): void {
  // Crashlytics throws on null; the empty string clears the id.
  withCrashlytics(({ getCrashlytics, setUserId }) => setUserId(getCrashlytics(), id ?? ''));
}

/** Only for log.ts, which takes the user's text out first. */
export function recordError(error: Error): void {
  withCrashlytics(firebase => firebase.recordError(firebase.getCrashlytics(), error));
}
