import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

/** SQLite on the phone, IndexedDB in the browser. */
export function openStorage(name: string): KeyValueStorage {
  return createAsyncStorage(name);
}

/** What belongs to the device and not to an account, and so outlasts a sign-out. */
export const deviceSettings = () => openStorage('settings');
