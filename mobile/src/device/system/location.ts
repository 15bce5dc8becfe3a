import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { openStorage } from '#/device/storage/key-value';
import { locateWith, type LocationOutcome } from './location-outcome';

const WAS_ASKED = 'locationAsked';
/** After "Allow Once" has lapsed, iOS neither answers a silent call nor refuses it. */
const IOS_SILENCE_MS = 3000;
const installation = openStorage('installation');

function locate(mayPrompt: boolean): Promise<LocationOutcome> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !mayPrompt,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return locateWith(Geolocation, !mayPrompt && Platform.OS === 'ios' ? IOS_SILENCE_MS : undefined);
}

async function canLocateSilently(): Promise<boolean> {
  // Without the permission, Android's side of the library never answers a silent call.
  if (Platform.OS === 'android') {
    return PermissionsAndroid.check('android.permission.ACCESS_COARSE_LOCATION');
  }
  // The library cannot read the permission on iOS, but there a refusal comes back at once.
  return Boolean((await installation.getMany([WAS_ASKED]))[WAS_ASKED]);
}

/** Never shows a prompt. */
export async function locateSilently(): Promise<LocationOutcome> {
  return (await canLocateSilently()) ? locate(false) : { status: 'unasked' };
}

/** Shows the system's prompt if it has to, so call it from a tap. */
export async function askAndLocate(): Promise<LocationOutcome> {
  await installation.setMany({ [WAS_ASKED]: 'yes' });
  return locate(true);
}
