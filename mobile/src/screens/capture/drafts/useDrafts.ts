import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../../stores/account';
import { useReplicaState } from '../../../stores/replica-state';
import { session } from '../../../stores/session';
import type { AccountSpace } from '../../../sync/account-space';
import type { Draft } from './draft';
import { DraftStore } from './draft-store';

let open: { space: AccountSpace; store: DraftStore } | undefined;

/** The app can be killed between queueing a draft's Looks and dropping the draft. */
function wasSaved({ ownerId, looks }: Draft): boolean {
  const lookbook = useReplicaState.getState().lookbooks[ownerId];
  return looks.some(look => lookbook?.lookById.has(look.id));
}

function currentStore(): DraftStore {
  const { space } = session();
  if (open?.space !== space) {
    open?.store.close();
    open = { space, store: new DraftStore(space.drafts, space.draftPhotos, wasSaved) };
  }
  return open.store;
}

useAccount.subscribe(({ status }) => {
  if (status === 'signedIn') return;
  open?.store.close();
  open = undefined;
});

/** The signed-in account's drafts. They are read from the device at first use. */
export const useDraftStore = (): DraftStore => useState(currentStore)[0];

export const useDrafts = () => useStore(useDraftStore().state);
