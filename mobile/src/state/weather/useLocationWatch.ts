import { useEffect } from 'react';
import { watchForeground } from '#/device/system/connectivity';
import { type LocationState, refreshLocation, useLocation } from './location';

/** Looks again whenever the app returns, since the user may have moved or changed the permission. */
export function useLocationWatch(): LocationState {
  useEffect(() => {
    refreshLocation();
    return watchForeground(refreshLocation);
  }, []);
  return useLocation();
}
