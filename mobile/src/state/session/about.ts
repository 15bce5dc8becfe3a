import { useEffect } from 'react';
import { fetchProviders } from '#/api/account';
import { fetchAbout } from '#/api/server';
import { watchForeground } from '#/device/system/connectivity';
import { hasSignInProviders, signInOffers } from '#/device/system/sign-in-providers';
import { useAccount } from './account';
import { useOnlineData } from './queries';

const ASK_AGAIN_MS = 5000;

/** What the chosen server tells anybody. One that has not answered is asked again. */
function usePublicData<Data>(name: string, fetch: () => Promise<Data>, isWanted = true) {
  const serverUrl = useAccount(state => state.serverUrl);
  const enabled = isWanted && serverUrl !== '';
  const query = useOnlineData(['other', name, serverUrl], fetch, enabled);
  const { refetch, errorUpdatedAt, isError } = query;
  useEffect(() => {
    if (!isError) return undefined;
    const timer = setTimeout(() => void refetch(), ASK_AGAIN_MS);
    const stopWatching = watchForeground(() => void refetch());
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [refetch, errorUpdatedAt, isError]);
  return query.data;
}

export const useAbout = () => usePublicData('about', fetchAbout);

/** The providers that both the server and this phone are set up for. */
export function useSignInOffers() {
  const providers = usePublicData('providers', fetchProviders, hasSignInProviders);
  return providers ? signInOffers(providers) : [];
}
