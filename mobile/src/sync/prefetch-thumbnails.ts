import { pause } from '#/api/backoff';
import type { PhotoStore } from './engine/photo-store';
import type { SavedCopy } from './engine/saved-copy';
import { type LookView, storedPhotosOf } from './lookbook-view';
import { PHOTOS } from './records/photo';
import { PIECES } from './records/piece';

export const SCREENFUL = 12;

export const firstScreenful = (looks: readonly LookView[]) =>
  looks.filter(look => !look.archived).slice(0, SCREENFUL);

/** On a slow connection the grid then shows without them. */
const FIRST_THUMBNAILS_MS = 1000;

/** Lets a new device draw its first tiles once, with their photos. */
export async function fetchFirstThumbnails(photos: PhotoStore, looks: readonly LookView[]) {
  const arrived = new AbortController();
  const fetches = firstScreenful(looks).map(look => photos.uri(look.photo, 'thumb'));
  void Promise.allSettled(fetches).then(() => arrived.abort());
  await pause(FIRST_THUMBNAILS_MS, arrived.signal);
}

/** Each copy's `imagesGained` when its last prefetch began, unless that one fell short. */
const fetchedAt = new WeakMap<SavedCopy, number>();

/** Brings every thumbnail to the device, the grid's first. A pull with no new image costs nothing. */
export async function prefetchThumbnails(
  photos: PhotoStore,
  saved: SavedCopy,
  looks: readonly LookView[],
): Promise<void> {
  const { ownerId, imagesGained } = saved;
  if (fetchedAt.get(saved) === imagesGained) return;
  fetchedAt.set(saved, imagesGained);
  const others = [...saved.all(PIECES), ...saved.all(PHOTOS)].flatMap(({ imageKey }) =>
    imageKey ? { ownerId, imageKey } : [],
  );
  let isWhole = false;
  try {
    isWhole = await photos.prefetch(ownerId, [...storedPhotosOf(looks), ...others]);
  } finally {
    if (!isWhole) fetchedAt.delete(saved);
  }
}
