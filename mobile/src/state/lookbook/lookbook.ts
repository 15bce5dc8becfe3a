import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { afterPaint } from '#/device/system/after-paint';
import { logError } from '#/device/system/log';
import { useUser } from '#/state/session/account';
import { session } from '#/state/session/session';
import { emptyView, type LookbookView, type LookView } from '#/sync/lookbook-view';
import { lookbookNow, useReplicaState } from './replica-state';

export type { LookbookView, LookView, PhotoRef, PhotoView, WearView } from '#/sync/lookbook-view';
export { awaitsPhotos, photoOn } from '#/sync/lookbook-view';

/** Whose lookbook a screen shows, and whether it is the user's own. A client's is opened here. */
export function useOwner(givenOwnerId?: string): { ownerId: string; isOwn: boolean } {
  const userId = useUser().id;
  const ownerId = givenOwnerId ?? userId;
  const isOwn = ownerId === userId;
  useEffect(() => {
    if (isOwn || lookbookNow(ownerId)) return;
    void openClientLookbook(ownerId);
  }, [ownerId, isOwn]);
  return { ownerId, isOwn };
}

/** Also reopens one whose access had ended, for a client who has come back. */
export const openClientLookbook = (ownerId: string): Promise<void> =>
  session()
    .replica.openClient(ownerId)
    .catch((failure: unknown) => {
      logError(failure, 'clients.open');
      useReplicaState.setState({ failure });
    });

/** Takes every other client's records and photos off the device. */
export const keepOnlyClients = (readableOwnerIds: readonly string[]): Promise<void> =>
  session().replica.clients.keepOnly(readableOwnerIds);

/** From memory, never waiting for the network. Without an id it is the user's own lookbook. */
export const useLookbook = (givenOwnerId?: string): LookbookView =>
  useWatchedLookbook(useReplicaState.subscribe, givenOwnerId);

/**
 * Renders a change a moment late, so that the toast which confirms it is painted first.
 * Not `useDeferredValue`: a FlashList that shows it changes its own state as it renders, so after
 * a render that React abandons it asks for items that its data does not have.
 */
export const useLookbookAfterPaint = (givenOwnerId?: string): LookbookView =>
  useWatchedLookbook(watchAfterPaint, givenOwnerId);

const watchAfterPaint = (onChange: () => void) =>
  useReplicaState.subscribe(() => void afterPaint().then(onChange));

function useWatchedLookbook(watch: (onChange: () => void) => () => void, givenOwnerId?: string) {
  const { ownerId } = useOwner(givenOwnerId);
  const loading = useMemo(() => emptyView(ownerId, 'loading'), [ownerId]);
  return useSyncExternalStore(watch, () => lookbookNow(ownerId) ?? loading);
}

export function useLook(lookId: string | undefined, givenOwnerId?: string): LookView | undefined {
  const { ownerId } = useOwner(givenOwnerId);
  return useReplicaState(state => state.lookbooks[ownerId]?.lookById.get(lookId ?? ''));
}
