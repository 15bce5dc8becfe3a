import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

/** SQLite on the phone, IndexedDB in the browser. */
export function openStorage(name: string): KeyValueStorage {
  return createAsyncStorage(name);
}
