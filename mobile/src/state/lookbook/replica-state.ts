import { create } from 'zustand';
import type { ReplicaState } from '#/sync/replica';

export type { Problem } from '#/sync/engine/writes';
export type { QueuedWrite } from '#/sync/records';

export const NO_REPLICA: ReplicaState = {
  lookbooks: {},
  chats: {},
  writes: [],
  waiting: [],
  failure: null,
  reached: undefined,
  uploads: {},
  uploadFailure: null,
  unreadableWrites: 0,
};

/** What the signed-in account's replica last reported. */
export const useReplicaState = create<ReplicaState>(() => NO_REPLICA);

/** For code outside a render. Undefined for a client's lookbook that has not been opened. */
export const lookbookNow = (ownerId: string) => useReplicaState.getState().lookbooks[ownerId];
