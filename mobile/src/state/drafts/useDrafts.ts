import { useState } from 'react';
import { useStore } from 'zustand';
import type { AccountSpace } from '#/device/storage/account-space';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { useAccount } from '#/state/session/account';
import { session } from '#/state/session/session';
import type { Draft } from './draft';
import { DraftStore } from './draft-store';

let open: { space: AccountSpace; store: DraftStore } | undefined;

const lookbookOf = ({ ownerId }: Draft) => useReplicaState.getState().lookbooks[ownerId];

/** The app can be killed between queueing a draft's Looks and dropping the draft. */
const wasSaved = (draft: Draft) =>
  draft.looks.some(({ id }) => lookbookOf(draft)?.lookById.has(id));

/** An edit holds a copy of the client's Look, which must go when the stylist's access does. */
const outlivedAccess = (draft: Draft) =>
  draft.type === 'edit' && lookbookOf(draft)?.status === 'ended';

const isObsolete = (draft: Draft) => wasSaved(draft) || outlivedAccess(draft);

function currentStore(): DraftStore {
  const { space } = session();
  if (open?.space !== space) {
    open?.store.close();
    open = { space, store: new DraftStore(space.drafts, space.draftPhotos, isObsolete) };
  }
  return open.store;
}

useAccount.subscribe(({ status }) => {
  if (status === 'signedIn') return;
  open?.store.close();
  open = undefined;
});

useReplicaState.subscribe(() => {
  const outlived = open?.store.state.getState().drafts.filter(outlivedAccess) ?? [];
  for (const { id } of outlived) open?.store.discard(id);
});

/** The signed-in account's drafts. They are read from the device at first use. */
export const useDraftStore = (): DraftStore => useState(currentStore)[0];

export const useDrafts = () => useStore(useDraftStore().state);
