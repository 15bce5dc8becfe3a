/**
 * Resolves, with a function that lets go, once no other instance of the app holds `name`.
 * A phone runs one instance, so it never waits.
 */
export async function claimInstance(_name: string, _onWaiting: () => void): Promise<() => void> {
  return () => undefined;
}
