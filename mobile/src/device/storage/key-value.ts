import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '#/device/types';

/** SQLite on the phone. The browser's twin uses IndexedDB. */
export function openStorage(name: string): KeyValueStorage {
  return createAsyncStorage(name);
}
