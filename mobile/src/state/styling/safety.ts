import { block, fetchBlocks, unblock } from '#/api/safety';
import { queryClient, useOnlineAction, useOnlineData } from '#/state/session/queries';

// A block changes services, threads and matches alike.
const showEverythingAnew = () => void queryClient.invalidateQueries();

export const useBlocks = () => useOnlineData(['other', 'blocks'], fetchBlocks).data?.blocks ?? [];
export const useBlock = (onBlocked: () => void) =>
  useOnlineAction({
    mutationFn: block,
    onSuccess() {
      showEverythingAnew();
      onBlocked();
    },
  });
export const useUnblock = () =>
  useOnlineAction({ mutationFn: unblock, onSuccess: showEverythingAnew });
