import { block, fetchBlocks, unblock } from '#/api/safety';
import { refetchAll, useOnlineAction, useOnlineData } from '#/state/session/queries';

// A block changes services, threads and matches alike.
const showEverythingAnew = () => void refetchAll();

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
