import { openStorage } from './key-value';

/** What belongs to the device and not to an account, and so outlasts a sign-out. */
export const deviceSettings = () => openStorage('settings');

/** The setting that holds the address at which this device first stored an account. */
export const storedUnderKey = (userId: string) => `storedUnder.${userId}`;

export const readSetting = async (key: string): Promise<string | null> =>
  (await deviceSettings().getMany([key]))[key] ?? null;
