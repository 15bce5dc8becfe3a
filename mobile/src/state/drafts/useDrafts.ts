import { useState } from 'react';
import { useStore } from 'zustand';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { perSignIn } from '#/state/session/lifetime';
import { session } from '#/state/session/session';
import type { Draft } from './draft';
import { DraftStore } from './draft-store';

const lookbookOf = ({ ownerId }: Draft) => useReplicaState.getState().lookbooks[ownerId];

/** The app can be killed between queueing a draft's Looks and dropping the draft. */
const wasSaved = (draft: Draft) =>
  draft.looks.some(({ id }) => lookbookOf(draft)?.lookById.has(id));

/** An edit holds a copy of the client's Look, which must go when the stylist's access does. */
const outlivedAccess = (draft: Draft) =>
  draft.type === 'edit' && lookbookOf(draft)?.status === 'ended';

const isObsolete = (draft: Draft) => wasSaved(draft) || outlivedAccess(draft);

function openStore() {
  const { space } = session();
  const store = new DraftStore(space.drafts, space.draftPhotos, isObsolete);
  const stopWatching = useReplicaState.subscribe(() => {
    for (const { id } of store.state.getState().drafts.filter(outlivedAccess)) store.discard(id);
  });
  return { store, stopWatching };
}

const opened = perSignIn(openStore, ({ store, stopWatching }) => {
  stopWatching();
  store.close();
});

const currentStore = () => opened().store;

/** The signed-in account's drafts. They are read from the device at first use. */
export const useDraftStore = (): DraftStore => useState(currentStore)[0];

export const useDrafts = () => useStore(useDraftStore().state);
