import { useEffect } from 'react';
import { choiceKey } from '#/device/storage/account-space';
import { deviceSettings, readSetting } from '#/device/storage/settings';
import { watchForeground } from '#/device/system/connectivity';
import { askAndLocate, locateSilently } from '#/device/system/location';
import type { LocationOutcome } from '#/device/system/location-outcome';
import { logAs } from '#/device/system/log';
import { createForSignIn, onSignInEnd } from '#/state/session/lifetime';
import { session } from '#/state/session/session';

/** `off` is the app's own switch, which holds whatever the system allows. */
export type LocationState = LocationOutcome | { status: 'checking' } | { status: 'off' };

const SWITCHED_OFF = choiceKey('locationOff');
/** Version 0.1 kept one switch for the whole device. */
const DEVICE_SWITCHED_OFF = 'locationOff';

export const useLocation = createForSignIn<LocationState>(() => ({ status: 'checking' }));

let latest: Promise<LocationState> | undefined;
let asking = false;

onSignInEnd(() => (latest = undefined));

/** Finding a position can take long, and must not overrule what the user has done since. */
async function settle(work: Promise<LocationState>): Promise<LocationState> {
  latest = work;
  const state = (await work.catch(logAs('location'))) ?? { status: 'unavailable' };
  if (latest === work) useLocation.setState(state, true);
  return state;
}

async function check(): Promise<LocationState> {
  const { preferences } = session().space;
  if (await readSetting(DEVICE_SWITCHED_OFF)) {
    await preferences.setMany({ [SWITCHED_OFF]: 'yes' });
    await deviceSettings().removeMany([DEVICE_SWITCHED_OFF]);
  }
  const choices = await preferences.getMany([SWITCHED_OFF]);
  return choices[SWITCHED_OFF] ? { status: 'off' } : locateSilently();
}

/** Never shows a prompt. */
function refreshLocation(): void {
  // The system's prompt itself sends the app to the background and back.
  if (!asking) void settle(check());
}

/** May show the system's prompt, so call it from a tap. */
export function turnLocationOn(): Promise<LocationState> {
  asking = true;
  useLocation.setState({ status: 'checking' }, true);
  const asked = session().space.preferences.removeMany([SWITCHED_OFF]).then(askAndLocate);
  return settle(asked).finally(() => (asking = false));
}

export async function turnLocationOff(): Promise<void> {
  await session().space.preferences.setMany({ [SWITCHED_OFF]: 'yes' });
  await settle(Promise.resolve({ status: 'off' }));
}

/** Looks again whenever the app returns, since the user may have moved or changed the permission. */
export function useLocationWatch(): LocationState {
  useEffect(() => {
    refreshLocation();
    return watchForeground(refreshLocation);
  }, []);
  return useLocation();
}
