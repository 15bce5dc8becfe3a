export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};

/** Outlives `storage.reset()`, as the iOS keychain outlives the app. */
export const keychain = { items: new Map(), reset: () => keychain.items.clear() };

export async function setGenericPassword(username, password, { service, accessible }) {
  if (!username || !password) throw new Error('you passed empty or null username/password');
  keychain.items.set(service, { username, password, accessible });
  return { service };
}

export const getGenericPassword = async ({ service }) => keychain.items.get(service) ?? false;

export async function resetGenericPassword({ service }) {
  keychain.items.delete(service);
  return true;
}
