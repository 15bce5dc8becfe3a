import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Tells `listener` the state soon after the call, then every change. Unknown counts as online. */
export function watchConnectivity(
  healthUrl: string,
  listener: (online: boolean) => void,
): () => void {
  // Left alone, iOS polls a Google address and Android calls a LAN-only Wi-Fi unreachable.
  // Configuring drops earlier subscriptions, so there is one watcher at a time.
  NetInfo.configure({ reachabilityUrl: healthUrl, useNativeReachability: false });
  let last: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected !== false && isInternetReachable !== false;
    if (online === last) return;
    last = online;
    listener(online);
  });
}

export function watchForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
