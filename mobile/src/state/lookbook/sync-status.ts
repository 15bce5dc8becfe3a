import { useShallow } from 'zustand/react/shallow';
import { UnreachableError } from '#/api/errors';
import { sendable } from '#/sync/writes';
import { useReplicaState } from './replica-state';

export const isOffline = (state = useReplicaState.getState()): boolean =>
  state.failure instanceof UnreachableError;

export const useIsOffline = (): boolean => useReplicaState(isOffline);

export const useSyncStatus = () =>
  useReplicaState(
    useShallow(({ lookbooks, writes, failure, unreadableWrites }) => {
      const waiting = sendable(writes);
      return {
        /** Everything that signing out would lose. */
        unsent: writes.length + unreadableWrites,
        waiting: waiting.length,
        waitingPhotos: waiting.filter(write => write.type === 'addLook').length,
        needAttention: writes.filter(write => write.problem).length + unreadableWrites,
        loading: Object.values(lookbooks).some(lookbook => lookbook.status === 'loading'),
        failure,
      };
    }),
  );
