import type { Look } from '@lookbook/core/api/looks';
import { filterLooks, NO_FILTER } from '@lookbook/core/looks/filter';
import { countChoices } from '@lookbook/core/looks/filter-counts';
import { BUILT_IN_CATEGORIES, BUILT_IN_TAGS } from '@lookbook/core/looks/tags';
import { create } from 'zustand';
import { api } from '#/api/http';
import { lookbookApi } from '#/api/lookbook';
import type { KeyValueStorage } from '#/device/types';
import type { LookbookView, LookView } from '#/sync/lookbook-view';
import { useReplicaState } from './replica-state';

/** The top of the user's own grid, shown while a large lookbook is still being read or fetched. */
export interface Glimpse {
  looks: LookView[];
  /** Unknown until the first sync has ended. */
  counts?: { all: number; byTag: Record<string, number> };
}

/** In the API's shape, which every release can read. */
interface SavedGlimpse extends Omit<Glimpse, 'looks'> {
  looks: Look[];
}

/** A tablet's screenful. */
const LOOKS_SHOWN = 36;
const KEY = 'glimpse';
const SAVE_AFTER_MS = 1000;

export const useGlimpse = create<Glimpse | null>(() => null);

function show({ looks, counts }: SavedGlimpse): Glimpse {
  const toView = ({ imageKey, ...look }: Look): LookView => ({
    ...look,
    wears: [],
    photo: { ownerId: look.ownerId, imageKey },
    syncState: 'saved',
  });
  const glimpse = { looks: looks.map(toView), counts };
  useGlimpse.setState(glimpse, true);
  return glimpse;
}

/** Null for a lookbook that is read as quickly as a glimpse of it, or whose top is not yet sent. */
function glimpseOf(lookbook: LookbookView): SavedGlimpse | null {
  const looks = filterLooks(lookbook.looks, NO_FILTER);
  const top = looks
    .slice(0, LOOKS_SHOWN)
    .flatMap(({ photo, wears, syncState, ...look }) =>
      syncState === 'saved' && 'imageKey' in photo ? { ...look, imageKey: photo.imageKey } : [],
    );
  if (looks.length <= LOOKS_SHOWN || top.length < LOOKS_SHOWN) return null;
  const { countWith } = countChoices(looks, NO_FILTER);
  const tagCounts = BUILT_IN_CATEGORIES.flatMap(category =>
    BUILT_IN_TAGS[category].map(tag => [tag, countWith(category, tag)]),
  );
  return { looks: top, counts: { all: looks.length, byTag: Object.fromEntries(tagCounts) } };
}

// A glimpse only saves time, so each failure below just means going without it.

export function showSavedGlimpse(storage: KeyValueStorage): Promise<Glimpse | null> {
  useGlimpse.setState(null, true);
  return storage
    .getMany([KEY])
    .then(({ [KEY]: text }) => (text ? show(JSON.parse(text)) : null))
    .catch(() => null);
}

/** For a first sync, during which the device cannot know the order until every wear is there. */
export const showServerGlimpse = (): Promise<Glimpse | null> =>
  lookbookApi(api())
    .firstLooks(LOOKS_SHOWN)
    .then(({ looks, nextCursor }) => (nextCursor ? show({ looks }) : null))
    .catch(() => null);

/** Saves a glimpse for the next start after each change, until the result is called. */
export function keepGlimpse(storage: KeyValueStorage, ownerId: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let seen: LookbookView | undefined;
  const save = (lookbook: LookbookView) => {
    const glimpse = glimpseOf(lookbook);
    storage.setMany({ [KEY]: glimpse ? JSON.stringify(glimpse) : '' }).catch(() => {});
  };
  const follow = () => {
    const lookbook = useReplicaState.getState().lookbooks[ownerId];
    if (lookbook === seen || lookbook?.status !== 'ready') return;
    seen = lookbook;
    clearTimeout(timer);
    timer = setTimeout(() => save(lookbook), SAVE_AFTER_MS);
  };
  follow();
  const unsubscribe = useReplicaState.subscribe(follow);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
