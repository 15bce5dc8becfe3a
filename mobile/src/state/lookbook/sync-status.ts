import { useShallow } from 'zustand/react/shallow';
import { UnreachableError } from '#/api/errors';
import { MODEL } from '#/sync/records';
import { t } from '#/translations';
import { type Problem, type QueuedWrite, useReplicaState } from './replica-state';

export const isOffline = (state = useReplicaState.getState()): boolean =>
  state.failure instanceof UnreachableError;

export const useIsOffline = (): boolean => useReplicaState(isOffline);

export const useSyncStatus = () =>
  useReplicaState(
    useShallow(({ lookbooks, writes, waiting, failure, reached, unreadableWrites }) => {
      return {
        /** Everything that signing out would lose. */
        unsent: writes.length + unreadableWrites,
        waiting: waiting.length,
        waitingPhotos: waiting.filter(write => write.type === 'addLook').length,
        needAttention: writes.filter(write => write.problem).length + unreadableWrites,
        loading: Object.values(lookbooks).some(lookbook => lookbook.status === 'loading'),
        reached,
        failure,
      };
    }),
  );

export const describeWrite = (write: QueuedWrite) => MODEL.typeOf(write).describe(write);

export const describeProblem = ({ kind, message = '' }: Problem): string =>
  kind === 'refused' ? message : t(`sync.problems.${kind}`);
