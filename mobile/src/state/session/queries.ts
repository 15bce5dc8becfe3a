import {
  MutationCache,
  QueryCache,
  QueryClient,
  useMutation,
  type UseMutationOptions,
  useQuery,
} from '@tanstack/react-query';
import { logUnlessRefused } from '#/device/system/log';
import { onSignInEnd } from './lifetime';
import { onServerEvent } from './server-events';

/** The first part of a key says which of the server's nudges makes the data stale. */
type OnlineKey = readonly ['services' | 'other', ...unknown[]];

// The socket says when to fetch again, and a failed call shows Retry, so neither is automatic.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: error => logUnlessRefused(error, 'query') }),
  mutationCache: new MutationCache({ onError: error => logUnlessRefused(error, 'action') }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/**
 * Everything whose key begins so. A call that is left to finish may predate the change, so another
 * follows it. The library always leaves a first call to finish.
 */
export async function refetchAll(queryKey?: OnlineKey, options = { cancelRefetch: true }) {
  const leftToFinish = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(query => !options.cancelRefetch || query.state.data === undefined);
  await queryClient.invalidateQueries({ queryKey }, options);
  await queryClient.invalidateQueries(
    { predicate: query => leftToFinish.includes(query) },
    options,
  );
}

/** Data that only the server has, such as services. */
export const useOnlineData = <Data>(key: OnlineKey, fetch: () => Promise<Data>, enabled = true) =>
  useQuery({ queryKey: key, queryFn: fetch, enabled }, queryClient);

export const useOnlineAction = <Data, Input = void>(
  options: UseMutationOptions<Data, Error, Input>,
) => useMutation(options, queryClient);

onServerEvent(({ type }) => {
  if (type === 'ready') void refetchAll();
  // The client list counts unread threads.
  if (type === 'services_changed' || type === 'threads_changed') void refetchAll(['services']);
});

onSignInEnd(() => queryClient.clear());
