import { create } from 'zustand';
import { deviceSettings } from '#/device/storage/settings';
import { askAndLocate, locateSilently } from '#/device/system/location';
import type { LocationOutcome } from '#/device/system/location-outcome';

/** `off` is the app's own switch, which holds whatever the system allows. */
export type LocationState = LocationOutcome | { status: 'checking' } | { status: 'off' };

const SWITCHED_OFF = 'locationOff';

export const useLocation = create<LocationState>(() => ({ status: 'checking' }));

let latest: Promise<LocationState> | undefined;
let asking = false;

/** Finding a position can take long, and must not overrule what the user has done since. */
async function settle(work: Promise<LocationState>): Promise<LocationState> {
  latest = work;
  const state = await work.catch((): LocationState => ({ status: 'unavailable' }));
  if (latest === work) useLocation.setState(state, true);
  return state;
}

async function check(): Promise<LocationState> {
  const settings = await deviceSettings().getMany([SWITCHED_OFF]);
  return settings[SWITCHED_OFF] ? { status: 'off' } : locateSilently();
}

/** Never shows a prompt. */
export function refreshLocation(): void {
  // The system's prompt itself sends the app to the background and back.
  if (!asking) void settle(check());
}

/** May show the system's prompt, so call it from a tap. */
export function turnLocationOn(): Promise<LocationState> {
  asking = true;
  useLocation.setState({ status: 'checking' }, true);
  const asked = deviceSettings().removeMany([SWITCHED_OFF]).then(askAndLocate);
  return settle(asked).finally(() => (asking = false));
}

export async function turnLocationOff(): Promise<void> {
  await deviceSettings().setMany({ [SWITCHED_OFF]: 'yes' });
  await settle(Promise.resolve({ status: 'off' }));
}
