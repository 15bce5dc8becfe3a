import { useState } from 'react';
import { useStore } from 'zustand';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { useUser } from '#/state/session/account';
import { perSignIn, signInSignal } from '#/state/session/lifetime';
import { session } from '#/state/session/session';
import type { DraftKind, DraftPhoto, DraftValues } from './draft';
import { DraftStore } from './draft-store';
import { followLookbooks } from './follow-lookbooks';
import { handOverImports, leaveOutRepeats } from './imports';
import { saveLeftoverNotes } from './notes';
import { preparePhotos } from './prepare-photos';

function openStore(): DraftStore {
  const store = new DraftStore(session().space);
  const follow = () => {
    const { lookbooks, writes } = useReplicaState.getState();
    followLookbooks(store, lookbooks, writes);
    leaveOutRepeats(store);
  };
  store.state.subscribe(follow);
  signInSignal().addEventListener('abort', useReplicaState.subscribe(follow));
  preparePhotos(store);
  handOverImports(store);
  void saveLeftoverNotes(store);
  return store;
}

const currentStore = perSignIn(openStore, store => store.close());

/** The signed-in account's drafts. They are read from the device at first use. */
export const useDraftStore = (): DraftStore => useState(currentStore)[0];

export const useDrafts = () => useStore(useDraftStore().state);

interface DraftPlace {
  /** Tells drafts of one kind apart. The default is the Look's id; without one there is only one. */
  id?: string;
  /** The default is the user's own lookbook. */
  ownerId?: string;
  lookId?: string;
}

/** What the user has entered in one form and not yet sent, kept across screens and restarts. */
export function useDraft<Kind extends DraftKind>(kind: Kind, place: DraftPlace = {}) {
  const store = useDraftStore();
  const userId = useUser().id;
  const { ownerId = userId, lookId, id = lookId ?? kind } = place;
  const ref = { kind, id };
  const draft = useStore(store.state, () => store.find(ref));
  return {
    loaded: useStore(store.state, state => state.loaded),
    /** Undefined until something has been entered. */
    value: draft?.value,
    photos: draft?.photos ?? [],
    keep(value: DraftValues[Kind]) {
      if (store.find(ref)) store.update(ref, () => ({ value }));
      else store.add({ ...ref, ownerId, lookId, startedAt: Date.now(), value, photos: [] });
    },
    /** Needs a value to have been kept. Picked photos are prepared in the background. */
    keepPhotos: (photos: readonly DraftPhoto[]) => store.update(ref, () => ({ photos })),
    discard: () => store.discard(ref),
  };
}
