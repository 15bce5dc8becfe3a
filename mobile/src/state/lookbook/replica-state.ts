import { create } from 'zustand';
import type { ReplicaState } from '#/sync/replica';

export type { Problem, QueuedWrite } from '#/sync/writes';

export const NO_REPLICA: ReplicaState = {
  lookbooks: {},
  writes: [],
  failure: null,
  upload: null,
  unreadableWrites: 0,
};

/** What the signed-in account's replica last reported. */
export const useReplicaState = create<ReplicaState>(() => NO_REPLICA);
