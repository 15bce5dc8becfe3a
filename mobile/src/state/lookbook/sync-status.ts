import { useShallow } from 'zustand/react/shallow';
import { UnreachableError } from '#/api/errors';
import type { LookbookView } from '#/sync/lookbook-view';
import { MODEL } from '#/sync/records';
import type { ReplicaState } from '#/sync/replica';
import { t } from '#/translations';
import { type Problem, type QueuedWrite, useReplicaState } from './replica-state';

export const isOffline = (state = useReplicaState.getState()): boolean =>
  state.failure instanceof UnreachableError;

export const useIsOffline = (): boolean => useReplicaState(isOffline);

/** A lookbook has yet to arrive whole for the first time. */
export const isLoading = ({ lookbooks }: Pick<ReplicaState, 'lookbooks'>): boolean =>
  Object.values(lookbooks).some(lookbook => lookbook.status === 'loading');

/** Its first sync is under way. After a failure, what has arrived is better than nothing. */
export const useIsArriving = (status: LookbookView['status']): boolean =>
  useReplicaState(state => status === 'loading' && !state.failure);

export const useSyncStatus = () =>
  useReplicaState(
    useShallow(({ lookbooks, writes, waiting, failure, reached, unreadableWrites }) => {
      return {
        /** Everything that signing out would lose. */
        unsent: writes.length + unreadableWrites,
        waiting: waiting.length,
        waitingPhotos: waiting.filter(write => write.type === 'addLook').length,
        needAttention: writes.filter(write => write.problem).length + unreadableWrites,
        loading: isLoading({ lookbooks }),
        reached,
        failure,
      };
    }),
  );

export const describeWrite = (write: QueuedWrite) => MODEL.typeOf(write).describe(write);

export const describeProblem = ({ kind, message = '' }: Problem): string =>
  kind === 'refused' ? message : t(`sync.problems.${kind}`);
