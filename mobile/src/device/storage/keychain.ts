import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { logAs } from '#/device/system/log';
import { openStorage } from './key-value';

const ITEM = { service: 'app.stylelookbook.session' };
const SECRET_WRITTEN = 'secretWritten';
const installation = openStorage('installation');

export async function readSecret(): Promise<string | null> {
  // iOS keeps keychain items when an app is removed. Storage goes with the app, so a secret
  // without its mark there belongs to an earlier installation.
  const marks = await installation.getMany([SECRET_WRITTEN]);
  if (!marks[SECRET_WRITTEN]) {
    await resetGenericPassword(ITEM).catch(logAs('keychain.reset'));
    return null;
  }
  const item = await getGenericPassword(ITEM);
  return item ? item.password : null;
}

export async function writeSecret(value: string): Promise<void> {
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  await setGenericPassword('session', value, { ...ITEM, accessible });
  await installation.setMany({ [SECRET_WRITTEN]: 'yes' });
}

/** Without its mark the secret is never read again, even if the keychain fails to drop it. */
export async function clearSecret(): Promise<void> {
  await installation.removeMany([SECRET_WRITTEN]).catch(logAs('keychain.unmark'));
  await resetGenericPassword(ITEM).catch(logAs('keychain.reset'));
}
