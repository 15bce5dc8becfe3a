import { android } from './android';
import { appState } from './app-state';
import { storage } from './async-storage';
import { crashlytics } from './crashlytics';
import { disk } from './disk';
import { location } from './geolocation';
import { picker } from './image-picker';
import { keychain } from './keychain';
import { network } from './network';
import { notifications } from './notifications';

/** What a test can make the phone and its user do. Every test starts on a new phone. */
export const phone = {
  android,
  appState,
  crashlytics,
  disk,
  keychain,
  location,
  network,
  notifications,
  picker,
  storage,
};
